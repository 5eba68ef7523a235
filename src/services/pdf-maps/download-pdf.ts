import type { FilesAdapter } from '@/adapters/files';
import type { PdfAdapter, PdfResponse } from '@/adapters/pdf';
import {
  hasPdfSignature,
  PDF_HEADER_BYTE_COUNT,
  PDF_SIZE_LIMIT_BYTES,
  resolveHttpsUrl,
} from '@/lib/pdf/pdf-source';
import { SECOND_MS } from '@/lib/time';

export type PdfDownloadProblem =
  | 'offline'
  | 'unreachable'
  | 'interrupted'
  | 'insecureRedirect'
  | 'tooManyRedirects'
  | 'notFound'
  | 'accessDenied'
  | 'serverError'
  | 'notPdf'
  | 'tooLarge'
  | 'storageFull';

export class PdfDownloadError extends Error {
  constructor(
    readonly problem: PdfDownloadProblem,
    cause?: unknown,
  ) {
    super(`The PDF download failed with problem=${problem}`, { cause });
  }
}

export interface PdfDownloadProgress {
  receivedByteCount: number;
  /** Null when the server sends no Content-Length. */
  totalByteCount: number | null;
}

export interface PdfDownloadOptions {
  requestUrl: PdfAdapter['requestUrl'];
  files: FilesAdapter;
  url: string;
  /** The caller deletes this file when the download rejects. */
  path: string;
  signal: AbortSignal;
  onProgress(progress: PdfDownloadProgress): void;
}

const MAX_REDIRECT_COUNT = 10;
/** The longest time without a byte. A large map on a slow link may take an hour in all. */
const STALL_TIMEOUT_MS = 30 * SECOND_MS;
const WRITE_BUFFER_BYTE_COUNT = 256 * 1024;
const redirectStatuses = [301, 302, 303, 307, 308];
const problemsByStatus: Record<number, PdfDownloadProblem> = {
  401: 'accessDenied',
  403: 'accessDenied',
  404: 'notFound',
  410: 'notFound',
};

function requireHttpsUrl(location: string, baseUrl: string): string {
  const url = resolveHttpsUrl(location, baseUrl);
  if (!url) throw new PdfDownloadError('insecureRedirect');
  return url;
}

/** Follows redirects one at a time, so that no request goes out over http. */
async function requestPdf({ requestUrl, url, signal }: PdfDownloadOptions): Promise<PdfResponse> {
  let currentUrl = url;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await requestUrl(currentUrl, signal).catch((error: unknown) => {
      throw new PdfDownloadError('unreachable', error);
    });
    // An HTTP client that follows redirects by itself reports where it ended.
    requireHttpsUrl(response.url, currentUrl);
    if (response.status === 200) return response;

    const location = response.headers.get('location');
    if (!redirectStatuses.includes(response.status) || !location) {
      throw new PdfDownloadError(problemsByStatus[response.status] ?? 'serverError');
    }
    currentUrl = requireHttpsUrl(location, currentUrl);
  }
  throw new PdfDownloadError('tooManyRedirects');
}

/** Collects chunks into larger writes, and checks the signature before the first one. */
function createPdfWriter({ files, path }: PdfDownloadOptions) {
  let chunks: Uint8Array[] = [];
  let bufferedByteCount = 0;
  let hasWritten = false;

  async function flushBuffer(): Promise<void> {
    const bytes = new Uint8Array(bufferedByteCount);
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    chunks = [];
    bufferedByteCount = 0;
    if (!hasWritten && !hasPdfSignature([...bytes.subarray(0, PDF_HEADER_BYTE_COUNT)])) {
      throw new PdfDownloadError('notPdf');
    }
    try {
      await files.writeFile(path, bytes, { append: hasWritten });
    } catch (error) {
      throw new PdfDownloadError('storageFull', error);
    }
    hasWritten = true;
  }

  async function writeChunk(chunk: Uint8Array): Promise<void> {
    chunks.push(chunk);
    bufferedByteCount += chunk.length;
    if (bufferedByteCount >= (hasWritten ? WRITE_BUFFER_BYTE_COUNT : PDF_HEADER_BYTE_COUNT)) {
      await flushBuffer();
    }
  }

  return { writeChunk, flushBuffer };
}

async function receiveBody(response: PdfResponse, options: PdfDownloadOptions): Promise<number> {
  const totalByteCount = Number(response.headers.get('content-length')) || null;
  if (totalByteCount !== null && totalByteCount >= PDF_SIZE_LIMIT_BYTES) {
    throw new PdfDownloadError('tooLarge');
  }
  if (!response.body) throw new PdfDownloadError('notPdf');

  const reader = response.body.getReader();
  const writer = createPdfWriter(options);
  let receivedByteCount = 0;
  for (;;) {
    options.onProgress({ receivedByteCount, totalByteCount });
    const { done, value } = await reader.read().catch((error: unknown) => {
      throw new PdfDownloadError('interrupted', error);
    });
    if (done) break;
    receivedByteCount += value.length;
    // The header may be absent, or give the compressed size.
    if (receivedByteCount >= PDF_SIZE_LIMIT_BYTES) throw new PdfDownloadError('tooLarge');
    await writer.writeChunk(value);
  }
  await writer.flushBuffer();
  return receivedByteCount;
}

/** Streams the PDF at `url` to `path` and returns its size. Rejects with a `PdfDownloadError`. */
export async function downloadPdf(options: PdfDownloadOptions): Promise<number> {
  const connection = new AbortController();
  const closeConnection = () => connection.abort();
  let stallTimer = setTimeout(closeConnection, STALL_TIMEOUT_MS);
  options.signal.addEventListener('abort', closeConnection);

  const timedOptions: PdfDownloadOptions = {
    ...options,
    signal: connection.signal,
    onProgress(progress) {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(closeConnection, STALL_TIMEOUT_MS);
      options.onProgress(progress);
    },
  };
  try {
    return await receiveBody(await requestPdf(timedOptions), timedOptions);
  } finally {
    clearTimeout(stallTimer);
    // After a refusal this stops the transfer, which would otherwise use data to its end.
    closeConnection();
  }
}
