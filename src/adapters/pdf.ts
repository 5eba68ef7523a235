import type { ComponentType, Ref } from 'react';

import type { PdfViewerCommand, PdfViewerEvent } from '@/lib/pdf/viewer-protocol';

export type PdfResponse = Pick<Response, 'status' | 'url' | 'headers' | 'body'>;

/** The file of the one download in progress. It becomes a map's file only when it is complete. */
export interface PartialPdfFile {
  appendBytes(bytes: Uint8Array): void;
  saveAs(pdfMapId: string): Promise<void>;
  discard(): void;
}

export interface PdfViewerHandle {
  sendCommand(command: PdfViewerCommand): void;
}

export interface PdfViewerProps {
  ref: Ref<PdfViewerHandle>;
  accessibilityLabel: string;
  /** The page is ready for commands. */
  onLoad(): void;
  onEvent(event: PdfViewerEvent): void;
}

export interface PdfAdapter {
  /** Sends a GET without cookies. A redirect is returned, not followed, where the platform can. */
  requestUrl(url: string, signal: AbortSignal): Promise<PdfResponse>;
  createPartialFile(): PartialPdfFile;
  /** Deletes what a download left behind when the process was killed. */
  deletePartialFile(): void;
  /** Rejects when the file is missing. */
  readChunkAsBase64(pdfMapId: string, offset: number, length: number): Promise<string>;
  deleteFile(pdfMapId: string): Promise<void>;
  /** Fills its parent with the page that is built from pdf-viewer/. */
  Viewer: ComponentType<PdfViewerProps>;
}
