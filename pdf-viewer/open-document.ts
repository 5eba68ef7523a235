import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { EmbeddedBinaryDataFactory, readEmbeddedText } from './embedded-resources';

function startWorker(source: string): Promise<Worker> {
  return new Promise((resolve, reject) => {
    const worker = new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
    worker.addEventListener('message', () => resolve(worker), { once: true });
    worker.addEventListener('error', reject, { once: true });
  });
}

async function startParser(): Promise<void> {
  const source = readEmbeddedText('worker');
  try {
    GlobalWorkerOptions.workerPort = await startWorker(source);
  } catch {
    // A WebView may refuse a worker to a page from a file. pdf.js then finds the same code on the
    // main thread, and parses there.
    const script = document.createElement('script');
    script.textContent = source;
    document.head.append(script);
  }
}

/** The page includes neither pdf.js's script sandbox nor its link layer: a PDF is only drawn. */
export async function openDocument(data: Uint8Array): Promise<PDFDocumentProxy> {
  await startParser();
  return getDocument({
    data,
    isEvalSupported: false,
    enableXfa: false,
    useSystemFonts: false,
    useWorkerFetch: false,
    BinaryDataFactory: EmbeddedBinaryDataFactory,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}
