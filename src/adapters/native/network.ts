import { File, UploadType } from 'expo-file-system';

import type { FileTransfer, HttpRequest, HttpResponse, NetworkAdapter } from '@/adapters/network';

import { prepareDestination, resolveFile } from './files';

function normalizeHeaders(entries: [string, string][]): Record<string, string> {
  return Object.fromEntries(entries.map(([name, value]) => [name.toLowerCase(), value.trim()]));
}

function parseHeaderBlock(block: string): Record<string, string> {
  const matches = [...block.matchAll(/^([^:\r\n]+):(.*)$/gm)];
  return normalizeHeaders(matches.map(([, name = '', value = '']) => [name, value]));
}

/**
 * Uses XMLHttpRequest because `fetch` reports no upload progress, without which a slow link cannot
 * be told from a dead one. React Native compresses a text body for `content-encoding: gzip`.
 */
function sendRequest(request: HttpRequest): Promise<HttpResponse & { url: string }> {
  const { method, url, headers = {}, body, signal, onProgress } = request;
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    const reportProgress = ({ loaded, total, lengthComputable }: ProgressEvent) =>
      onProgress?.({ transferredBytes: loaded, totalBytes: lengthComputable ? total : null });
    const rejectAsAborted = () => reject(new Error(`${method} request was aborted`));
    if (signal?.aborted) return rejectAsAborted();

    xhr.upload.addEventListener('progress', reportProgress);
    xhr.addEventListener('progress', reportProgress);
    xhr.addEventListener('abort', rejectAsAborted);
    xhr.addEventListener('error', () => reject(new Error(`${method} request got no response`)));
    xhr.addEventListener('timeout', () => reject(new Error(`${method} request got no response`)));
    xhr.addEventListener('load', () =>
      resolve({
        status: xhr.status,
        headers: parseHeaderBlock(xhr.getAllResponseHeaders() ?? ''),
        body: xhr.responseText,
        url: xhr.responseURL || url,
      }),
    );
    signal?.addEventListener('abort', () => xhr.abort(), { once: true });

    xhr.open(method, url);
    xhr.withCredentials = false;
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.send(body);
  });
}

async function uploadFile(transfer: FileTransfer): Promise<HttpResponse> {
  const { url, path, headers, signal, onProgress } = transfer;
  const response = await resolveFile(path).upload(url, {
    httpMethod: 'PUT',
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'image/jpeg',
    // An iOS background session waits for a connection without reporting that there is none.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress?.({ transferredBytes: bytesSent, totalBytes }),
  });
  return { ...response, headers: normalizeHeaders(Object.entries(response.headers)) };
}

async function downloadFile(transfer: FileTransfer): Promise<void> {
  const { url, path, headers, signal, onProgress } = transfer;
  // Android streams into its target, so a killed process would leave half a file at `path`.
  const partialFile = prepareDestination(`${path}.part`);
  try {
    await File.downloadFileAsync(url, partialFile, {
      idempotent: true,
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.({
          transferredBytes: bytesWritten,
          totalBytes: totalBytes < 0 ? null : totalBytes,
        }),
    });
    await partialFile.move(resolveFile(path), { overwrite: true });
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
}

export function createNativeNetworkAdapter(): NetworkAdapter {
  return {
    defaultServerUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
    allowsHttp: __DEV__,
    sendRequest,
    uploadFile,
    downloadFile,
  };
}
