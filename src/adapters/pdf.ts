import type { ComponentType, Ref } from 'react';

import type { PdfViewerCommand, PdfViewerEvent } from '@/lib/pdf/viewer-protocol';

export type PdfResponse = Pick<Response, 'status' | 'url' | 'headers' | 'body'>;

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
  /** Fills its parent with the page that is built from pdf-viewer/. */
  Viewer: ComponentType<PdfViewerProps>;
}
