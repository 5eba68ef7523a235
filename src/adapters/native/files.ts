import { File, FileMode, Paths } from 'expo-file-system';

import type { ByteRange, FilesAdapter } from '@/adapters/files';

export function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

export function prepareDestination(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function readRange(file: File, { offset, length }: ByteRange): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

// On iOS, `file.write` with `append` raises an Objective-C exception when the disk is full, which
// ends the process. A handle throws an ordinary error.
function appendBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export function createNativeFilesAdapter(): FilesAdapter {
  return {
    getUri: (path) => resolveFile(path).uri,
    exists: (path) => resolveFile(path).exists,
    getByteCount(path) {
      const file = resolveFile(path);
      return file.exists ? file.size : 0;
    },
    async readBytes(path, range) {
      const file = resolveFile(path);
      return range ? readRange(file, range) : file.bytes();
    },
    async writeFile(path, content, options = { append: false }) {
      const file = prepareDestination(path);
      if (!file.exists) file.create();
      if (!options.append) return file.write(content);
      appendBytes(file, typeof content === 'string' ? new TextEncoder().encode(content) : content);
    },
    async importFile(sourceUri, path) {
      await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
    },
    deleteFile(path) {
      const file = resolveFile(path);
      if (file.exists) file.delete();
    },
  };
}
