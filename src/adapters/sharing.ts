import { exportMimeTypes } from '@/lib/export/export-document';

/** Android chooses the receiving apps by MIME type, iOS by uniform type identifier. */
export const sharedFileTypes = {
  gpx: { mimeType: exportMimeTypes.gpx, uniformTypeIdentifier: 'com.topografix.gpx' },
  kml: { mimeType: exportMimeTypes.kml, uniformTypeIdentifier: 'com.google.earth.kml' },
  png: { mimeType: 'image/png', uniformTypeIdentifier: 'public.png' },
  zip: { mimeType: 'application/zip', uniformTypeIdentifier: 'public.zip-archive' },
};

export interface SharedFileInfo {
  /** Any text; the file name is derived from it. */
  title: string;
  type: keyof typeof sharedFileTypes;
}

export interface SharedFile extends SharedFileInfo {
  content: string;
  /** How `content` encodes the file's bytes. The default is `utf8`. */
  encoding?: 'utf8' | 'base64';
}

export interface StreamedFile extends SharedFileInfo {
  /** Produces the file piece by piece, so that it never has to fit in memory. */
  writeContent(appendBytes: (bytes: Uint8Array) => void): Promise<void>;
}

/** The system's share sheet. Both methods reject when the file cannot be written. */
export interface SharingAdapter {
  shareFile(file: SharedFile): Promise<void>;
  shareStreamedFile(file: StreamedFile): Promise<void>;
}
