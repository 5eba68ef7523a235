import type { FilesAdapter } from '@/adapters/files';

import type { DeviceStore } from './device-store';

export type FileContents = Map<string, Uint8Array<ArrayBuffer>>;

const mimeTypes: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
};

/** Files in memory. Their `blob:` addresses change with every start, as an app's directory may. */
export function createFakeFilesAdapter(contents: FileContents, device: DeviceStore): FilesAdapter {
  const uris = new WeakMap<Uint8Array, string>();

  function requireFile(path: string) {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`No file at ${path}`);
    return bytes;
  }

  async function storeFile(path: string, parts: BlobPart[]) {
    if (device.getState().isStorageFull) throw new Error('ENOSPC: no space left on device');
    contents.set(path, new Uint8Array(await new Blob(parts).arrayBuffer()));
  }

  return {
    getUri(path) {
      const bytes = contents.get(path);
      if (!bytes) return `file:///missing/${path}`;
      const type = mimeTypes[path.split('.').at(-1) ?? ''];
      const uri = uris.get(bytes) ?? URL.createObjectURL(new Blob([bytes], { type }));
      uris.set(bytes, uri);
      return uri;
    },
    exists: (path) => contents.has(path),
    getByteCount: (path) => contents.get(path)?.length ?? 0,
    readBytes: async (path, range) =>
      requireFile(path).slice(range?.offset, range && range.offset + range.length),
    writeFile(path, content, options) {
      const earlierContent = options?.append ? (contents.get(path) ?? '') : '';
      return storeFile(path, [earlierContent, content as BlobPart]);
    },
    async importFile(sourceUri, path) {
      await storeFile(path, [await (await fetch(sourceUri)).arrayBuffer()]);
    },
    deleteFile(path) {
      contents.delete(path);
    },
  };
}
