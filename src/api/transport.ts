import createClient, { type Client } from 'openapi-fetch';

import type { NetworkAdapter, TransferOptions, TransferProgress } from '@/adapters/network';
import { SECOND_MS } from '@/lib/time';

import { ApiError } from './api-error';
import { checkResponse } from './check-response';
import type { paths, PhotoUploadResult } from './generated/schema';

/** A request times out after this long without progress, whatever its total duration. */
export const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

export type ApiClient = Client<paths>;

/** One request, written against the typed client. A failure rejects, so `data` is the only result. */
export type ApiCall<Data> = (client: ApiClient) => Promise<{ data?: Data }>;

export interface TransportOptions {
  network: NetworkAdapter;
  serverUrl: string;
  accessToken?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface PhotoTransfer {
  teamId: string;
  photoId: string;
  /** A path of the files adapter. */
  path: string;
  onProgress?: (progress: TransferProgress) => void;
}

type TransferControls = Required<Pick<TransferOptions, 'signal' | 'onProgress'>>;

/** Runs one adapter call under the idle timeout, and turns its rejection into an `ApiError`. */
async function runTransfer<Result>(
  { signal, timeoutMs = IDLE_TIMEOUT_MS }: TransportOptions,
  transfer: (controls: TransferControls) => Promise<Result>,
  onProgress?: TransferOptions['onProgress'],
): Promise<Result> {
  if (signal?.aborted) throw new ApiError('cancelled');
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer: ReturnType<typeof setTimeout> | null = setTimeout(abortTransfer, timeoutMs);
  signal?.addEventListener('abort', abortTransfer);

  function reportProgress(progress: TransferProgress) {
    if (timer === null) return;
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, timeoutMs);
    onProgress?.(progress);
  }

  try {
    return await transfer({ signal: controller.signal, onProgress: reportProgress });
  } catch (cause) {
    if (signal?.aborted) throw new ApiError('cancelled', { cause });
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'no_connection', { cause });
  } finally {
    clearTimeout(timer);
    timer = null;
    signal?.removeEventListener('abort', abortTransfer);
  }
}

function buildAuthorization({ accessToken }: TransportOptions): Record<string, string> {
  return accessToken ? { authorization: `Bearer ${accessToken}` } : {};
}

function parseJson<Data>(body: string): Data {
  try {
    return JSON.parse(body) as Data;
  } catch (cause) {
    throw new ApiError('captive_portal', { cause });
  }
}

export async function sendApiCall<Data>(
  options: TransportOptions,
  call: ApiCall<Data>,
): Promise<Data> {
  async function fetchThroughAdapter(request: Request) {
    const headers = buildAuthorization(options);
    request.headers.forEach((value, name) => (headers[name] = value));
    const body = request.method === 'GET' ? undefined : await request.text();
    const response = await runTransfer(options, (controls) =>
      options.network.sendRequest({
        method: request.method,
        url: request.url,
        headers,
        body: body || undefined,
        ...controls,
      }),
    );
    checkResponse(response);
    return new Response(response.status === 204 ? null : response.body, {
      status: response.status,
    });
  }

  try {
    const client = createClient<paths>({ baseUrl: options.serverUrl, fetch: fetchThroughAdapter });
    return (await call(client)).data as Data;
  } catch (error) {
    const isInvalidJson = (error as Error).name === 'SyntaxError';
    throw isInvalidJson ? new ApiError('captive_portal', { cause: error }) : error;
  }
}

function buildPhotoUrl({ serverUrl }: TransportOptions, { teamId, photoId }: PhotoTransfer) {
  return `${serverUrl}/api/v1/teams/${teamId}/photos/${photoId}`;
}

/** Returns the photo's `remotePath`. */
export async function uploadPhoto(
  options: TransportOptions,
  photo: PhotoTransfer,
): Promise<string> {
  const url = buildPhotoUrl(options, photo);
  const headers = buildAuthorization(options);
  const response = await runTransfer(
    options,
    (controls) => options.network.uploadFile({ url, path: photo.path, headers, ...controls }),
    photo.onProgress,
  );
  checkResponse(response);
  const { remotePath } = parseJson<Partial<PhotoUploadResult>>(response.body);
  if (typeof remotePath !== 'string') throw new ApiError('captive_portal');
  return remotePath;
}

export function downloadPhoto(
  options: TransportOptions,
  photo: PhotoTransfer,
  isThumbnail: boolean,
): Promise<void> {
  const url = buildPhotoUrl(options, photo) + (isThumbnail ? '?size=thumbnail' : '');
  const headers = buildAuthorization(options);
  return runTransfer(options, (controls) =>
    options.network.downloadFile({ url, path: photo.path, headers, ...controls }),
  );
}
