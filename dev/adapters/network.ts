import { gzipSync, strToU8 } from 'fflate';

import type { FilesAdapter } from '@/adapters/files';
import type { NetworkAdapter, TransferOptions } from '@/adapters/network';

import type { DeviceStore } from './device-store';

export type FetchHandler = (request: Request) => Promise<Response>;

interface FakeNetworkOptions {
  serverUrl: string;
  /** Carries a request: the global `fetch`, the fake API, or either with faults. */
  fetch: FetchHandler;
  files: FilesAdapter;
  device: DeviceStore;
}

type ResponseReader<Result> = (response: Response) => Promise<Result>;

async function readText(response: Response) {
  const headers = Object.fromEntries(response.headers);
  return { status: response.status, headers, body: await response.text(), url: response.url };
}

export function createFakeNetworkAdapter(options: FakeNetworkOptions): NetworkAdapter {
  const { files, device } = options;

  /** Airplane mode refuses a new request and cuts one in flight. */
  async function exchange<Result>(
    { url, headers, signal }: TransferOptions,
    init: RequestInit,
    readResponse: ResponseReader<Result>,
  ) {
    if (device.getState().isAirplaneMode || signal?.aborted) throw new Error('No connection');
    const controller = new AbortController();
    const interruption = new Promise<never>((_resolve, reject) =>
      controller.signal.addEventListener('abort', () => reject(new Error('Connection closed'))),
    );
    signal?.addEventListener('abort', () => controller.abort());
    const unsubscribe = device.subscribe(({ isAirplaneMode }) => {
      if (isAirplaneMode) controller.abort();
    });
    try {
      const request = new Request(url, {
        ...init,
        headers,
        credentials: 'omit',
        signal: controller.signal,
      });
      return await Promise.race([options.fetch(request).then(readResponse), interruption]);
    } finally {
      unsubscribe();
    }
  }

  async function readStream(response: Response, onProgress: TransferOptions['onProgress']) {
    if (!response.ok || !response.body) throw new Error(`Download returned ${response.status}`);
    const totalBytes = Number(response.headers.get('content-length')) || null;
    const reader = response.body.getReader();
    const chunks: BlobPart[] = [];
    let transferredBytes = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      chunks.push(chunk.value);
      transferredBytes += chunk.value.length;
      onProgress?.({ transferredBytes, totalBytes });
    }
    return new Uint8Array(await new Blob(chunks).arrayBuffer());
  }

  return {
    defaultServerUrl: options.serverUrl,
    allowsHttp: true,
    sendRequest(request) {
      const { method, headers, body } = request;
      const isCompressed = body !== undefined && headers?.['content-encoding'] === 'gzip';
      const content = isCompressed ? new Uint8Array(gzipSync(strToU8(body))) : body;
      return exchange(request, { method, body: content }, readText);
    },
    async uploadFile(transfer) {
      const bytes = new Uint8Array(await files.readBytes(transfer.path));
      const body = new FormData();
      body.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
      // `fetch` reports no upload progress, so a photo counts as started until it is answered.
      if (!device.getState().isAirplaneMode) {
        transfer.onProgress?.({ transferredBytes: 0, totalBytes: bytes.length });
      }
      return exchange(transfer, { method: 'PUT', body }, readText);
    },
    async downloadFile(transfer) {
      const bytes = await exchange(transfer, {}, (response) =>
        readStream(response, transfer.onProgress),
      );
      await files.writeFile(transfer.path, bytes);
    },
  };
}
