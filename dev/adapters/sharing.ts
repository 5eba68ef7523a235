import { type SharedFileInfo, sharedFileTypes, type SharingAdapter } from '@/adapters/sharing';
import { createSafeFileName } from '@/lib/export/file-name';

import { deviceStore } from '../device-state';

function downloadFile({ title, type }: SharedFileInfo, parts: BlobPart[]): void {
  if (deviceStore.getState().isStorageFull) throw new Error('No space left on device');
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: sharedFileTypes[type].mimeType }));
  link.download = createSafeFileName(title, type);
  link.click();
  URL.revokeObjectURL(link.href);
}

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

/** Stands in for the share sheet with a browser download. */
export function createFakeSharingAdapter(): SharingAdapter {
  return {
    async shareFile({ content, encoding, ...fileInfo }) {
      downloadFile(fileInfo, [encoding === 'base64' ? decodeBase64(content) : content]);
    },

    async shareStreamedFile({ writeContent, ...fileInfo }) {
      const parts: BlobPart[] = [];
      await writeContent((bytes) => parts.push(bytes.slice()));
      downloadFile(fileInfo, parts);
    },
  };
}
