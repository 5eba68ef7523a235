import {
  type PDFDocumentProxy,
  RenderingCancelledException,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PdfViewerCommand, PdfViewerEvent, PdfViewerFailure } from '@/lib/pdf/viewer-protocol';

import { decodeBase64 } from './embedded-resources';
import { listenToGestures } from './gestures';
import { openDocument } from './open-document';
import { createPageView, type PageView } from './page-view';

declare const ReactNativeWebView: { postMessage(message: string): void };

const CHUNK_BYTE_COUNT = 512 * 1024;

/** pdf.js wraps every parse error from its worker in one of these. */
const failuresByErrorName: Record<string, PdfViewerFailure> = {
  PasswordException: 'encrypted',
  InvalidPDFException: 'damaged',
  UnknownErrorException: 'damaged',
};

let pdfDocument: Promise<PDFDocumentProxy> | null = null;
let pageView: PageView | null = null;
let requestedPageNumber = 1;
let resolveChunk: ((base64: string) => void) | null = null;

function sendEvent(event: PdfViewerEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function reportFailure(error: unknown): void {
  if (error instanceof RenderingCancelledException) return;
  const reason = error instanceof Error ? failuresByErrorName[error.name] : undefined;
  sendEvent({ type: 'failed', reason: reason ?? 'viewerFailed' });
}

function requestChunk(offset: number, length: number): Promise<string> {
  return new Promise((resolve) => {
    resolveChunk = resolve;
    sendEvent({ type: 'chunkRequested', offset, length });
  });
}

async function receiveFile(byteCount: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  while (offset < byteCount) {
    const length = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
    const chunk = decodeBase64(await requestChunk(offset, length));
    if (chunk.length === 0) throw new Error(`The file ends at offset=${offset} of ${byteCount}`);
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function showPage(pageNumber: number): Promise<void> {
  if (!pdfDocument) return;
  requestedPageNumber = pageNumber;
  const openedDocument = await pdfDocument;
  const page = await openedDocument.getPage(pageNumber);
  if (pageNumber !== requestedPageNumber) return;
  pageView?.dispose();
  pageView = createPageView(page, reportFailure);
  await pageView.show();
  sendEvent({ type: 'pageShown', pageNumber, pageCount: openedDocument.numPages });
}

async function runCommand(command: PdfViewerCommand): Promise<void> {
  switch (command.type) {
    case 'open':
      // Android may report the end of one page load twice.
      if (pdfDocument) return;
      pdfDocument = receiveFile(command.byteCount).then(openDocument);
      return showPage(1);
    case 'appendChunk':
      return resolveChunk?.(command.base64);
    case 'showPage':
      return showPage(command.pageNumber);
    case 'zoomBy': {
      const center = { x: innerWidth / 2, y: innerHeight / 2 };
      return pageView?.applyGesture({ from: center, to: center, zoomFactor: command.factor });
    }
    case 'fitPage':
      return pageView?.fitToViewport();
  }
}

// react-native-webview dispatches a message on `window` on iOS and on `document` on Android. A
// capturing listener on `window` receives both.
addEventListener('message', (event) => runCommand(JSON.parse(event.data)).catch(reportFailure), {
  capture: true,
});
addEventListener('resize', () => pageView?.adaptToViewport());
listenToGestures((gesture) => pageView?.applyGesture(gesture));
