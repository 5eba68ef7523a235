import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ByteRange } from '@/adapters/files';
import { getPdfMapPath } from '@/db/repositories/pdf-maps';
import type { PdfMap } from '@/db/schema/pdf-maps';
import { derivePdfTitle, parsePdfAddress } from '@/lib/pdf/pdf-source';
import type { CoreServices } from '@/services/core-services';

import {
  downloadPdf,
  PdfDownloadError,
  type PdfDownloadProblem,
  type PdfDownloadProgress,
} from './download-pdf';

/** One download runs at a time, so a killed one leaves at most this file. */
const partialFilePath = 'pdf-maps/download.partial';
/** Well under the number of arguments that a function call may have. */
const CHARACTER_BATCH_SIZE = 8192;

export type PdfMapProblem = PdfDownloadProblem | 'invalidAddress' | 'notHttps';

export interface PdfDownloadState {
  /** The typed address. It is kept until its map has been shown, so that a retry needs no typing. */
  address: string;
  /** Null unless a download is running. */
  progress: PdfDownloadProgress | null;
  problem: PdfMapProblem | null;
}

export type PdfDownloadResult =
  | { status: 'saved'; pdfMap: PdfMap }
  | { status: 'failed'; problem: PdfMapProblem }
  | { status: 'cancelled' };

export interface PdfMapLibrary {
  store: StoreApi<PdfDownloadState>;
  /** Deletes what a killed download left behind. */
  start(): void;
  setAddress(address: string): void;
  /** Never rejects, and leaves no file unless the map is saved. */
  downloadMap(address: string): Promise<PdfDownloadResult>;
  cancelDownload(): void;
  readChunkAsBase64(pdfMapId: string, range: ByteRange): Promise<string>;
  /** Only the viewer can tell whether a file is readable, so it reports its first result. */
  markReadable(pdfMapId: string, pageCount: number): void;
  /** Deletes the map unless one of its pages has been shown before. */
  markUnreadable(pdfMapId: string): void;
}

function encodeBase64(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHARACTER_BATCH_SIZE) {
    // Spreading would step through an iterator, which is slow without a JIT.
    binaryText += Reflect.apply(
      String.fromCharCode,
      null,
      bytes.subarray(offset, offset + CHARACTER_BATCH_SIZE),
    );
  }
  return btoa(binaryText);
}

export function createPdfMapLibrary({ adapters, repositories }: CoreServices): PdfMapLibrary {
  const { files, ids, connectivity } = adapters;
  const store = createStore<PdfDownloadState>(() => ({
    address: '',
    progress: null,
    problem: null,
  }));
  let download: AbortController | null = null;

  async function saveMap(url: string, signal: AbortSignal): Promise<PdfMap> {
    const byteCount = await downloadPdf({
      requestUrl: adapters.pdf.requestUrl,
      files,
      url,
      path: partialFilePath,
      signal,
      onProgress: (progress) => store.setState({ progress }),
    });
    // The row comes first: a row without a file is shown and can be deleted, the reverse is not.
    const pdfMap = repositories.pdfMaps.add({
      id: ids.createId(),
      sourceUrl: url,
      title: derivePdfTitle(url),
      byteCount,
    });
    try {
      await files.importFile(files.getUri(partialFilePath), getPdfMapPath(pdfMap.id));
    } catch (error) {
      repositories.pdfMaps.delete(pdfMap.id);
      throw error;
    }
    return pdfMap;
  }

  function reportProblem(problem: PdfMapProblem): PdfDownloadResult {
    store.setState({ problem });
    return { status: 'failed', problem };
  }

  async function runDownload(url: string, signal: AbortSignal): Promise<PdfDownloadResult> {
    let isOffline = false;
    const unsubscribe = connectivity.subscribe((type) => (isOffline = type === 'none'));
    try {
      return { status: 'saved', pdfMap: await saveMap(url, signal) };
    } catch (error) {
      if (signal.aborted) return { status: 'cancelled' };
      const problem = error instanceof PdfDownloadError ? error.problem : 'storageFull';
      return reportProblem(problem === 'unreachable' && isOffline ? 'offline' : problem);
    } finally {
      unsubscribe();
      files.deleteFile(partialFilePath);
    }
  }

  return {
    store,
    start: () => void (download || files.deleteFile(partialFilePath)),
    setAddress: (address) => store.setState({ address, problem: null }),

    async downloadMap(address) {
      if (download) return { status: 'cancelled' };
      const parsedAddress = parsePdfAddress(address);
      if ('problem' in parsedAddress) return reportProblem(parsedAddress.problem);

      download = new AbortController();
      store.setState({ problem: null, progress: { receivedByteCount: 0, totalByteCount: null } });
      try {
        return await runDownload(parsedAddress.url, download.signal);
      } finally {
        download = null;
        store.setState({ progress: null });
      }
    },

    cancelDownload: () => download?.abort(),

    readChunkAsBase64: async (pdfMapId, range) =>
      encodeBase64(await files.readBytes(getPdfMapPath(pdfMapId), range)),

    markReadable(pdfMapId, pageCount) {
      if (repositories.pdfMaps.get(pdfMapId)?.pageCount !== null) return;
      if (!download) store.setState({ address: '' });
      try {
        repositories.pdfMaps.update(pdfMapId, { pageCount });
      } catch {
        // Full storage must not close a map that is on the screen. The next page tries again.
      }
    },

    markUnreadable(pdfMapId) {
      if (repositories.pdfMaps.get(pdfMapId)?.pageCount === null)
        repositories.pdfMaps.delete(pdfMapId);
    },
  };
}
