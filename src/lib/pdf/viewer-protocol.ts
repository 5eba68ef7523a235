/** The JSON messages between the app and the page in pdf-viewer/. */

export type PdfViewerCommand =
  | { type: 'open'; byteCount: number }
  /** The answer to `chunkRequested`. */
  | { type: 'appendChunk'; base64: string }
  | { type: 'showPage'; pageNumber: number }
  | { type: 'zoomBy'; factor: number }
  | { type: 'fitPage' };

export type PdfViewerFailure = 'encrypted' | 'damaged' | 'viewerFailed';

export type PdfViewerEvent =
  /** The page pulls the file piece by piece, so that only one piece is ever held as base64. */
  | { type: 'chunkRequested'; offset: number; length: number }
  | { type: 'pageShown'; pageNumber: number; pageCount: number }
  | { type: 'failed'; reason: PdfViewerFailure };
