import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { type SharedFileInfo, sharedFileTypes, type SharingAdapter } from '@/adapters/sharing';
import { createSafeFileName } from '@/lib/export/file-name';
import { DAY_MS } from '@/lib/time';

/** A receiving app may read a file long after the share sheet has closed. */
const RETENTION_MS = DAY_MS;

function deleteExpiredFiles(directory: Directory): void {
  for (const entry of directory.list()) {
    if (entry instanceof File && Date.now() - (entry.lastModified ?? 0) > RETENTION_MS) {
      entry.delete();
    }
  }
}

async function writeAndShareFile(
  { title, type }: SharedFileInfo,
  writeFile: (file: File) => void | Promise<void>,
): Promise<void> {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  deleteExpiredFiles(directory);

  const file = new File(directory, createSafeFileName(title, type));
  file.create({ overwrite: true });
  try {
    await writeFile(file);
  } catch (error) {
    file.delete();
    throw error;
  }

  const { mimeType, uniformTypeIdentifier } = sharedFileTypes[type];
  await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier, dialogTitle: title });
}

export function createNativeSharingAdapter(): SharingAdapter {
  return {
    shareFile: ({ content, encoding = 'utf8', ...fileInfo }) =>
      writeAndShareFile(fileInfo, (file) => file.write(content, { encoding })),

    shareStreamedFile: ({ writeContent, ...fileInfo }) =>
      writeAndShareFile(fileInfo, async (file) => {
        const handle = file.open(FileMode.WriteOnly);
        try {
          await writeContent((bytes) => handle.writeBytes(bytes));
        } finally {
          handle.close();
        }
      }),
  };
}
