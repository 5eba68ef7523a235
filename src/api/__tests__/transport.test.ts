import type { FileTransfer, HttpResponse, NetworkAdapter } from '@/adapters/network';
import { IDLE_TIMEOUT_MS, uploadPhoto } from '@/api/transport';

import { installSimulatedTime } from '../../../test/support/simulated-time';

installSimulatedTime();

const photo = { teamId: 'team', photoId: 'photo', path: 'photos/photo.jpg' };
const headers = { 'content-type': 'application/json' };

/** Starts an upload that the test drives by hand. */
function startUpload(signal?: AbortSignal) {
  const controls = { reportProgress: () => {}, finish: () => {} };
  const uploadFile = (transfer: FileTransfer) =>
    new Promise<HttpResponse>((resolve, reject) => {
      controls.reportProgress = () => transfer.onProgress?.({ transferredBytes: 1, totalBytes: 9 });
      controls.finish = () => resolve({ status: 200, headers, body: '{"remotePath":"/photo"}' });
      transfer.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  const network = { uploadFile } as NetworkAdapter;
  const result = uploadPhoto({ network, serverUrl: 'https://sectormark.test', signal }, photo);
  return { result, ...controls };
}

it('lets an upload take minutes while it makes progress', async () => {
  const { result, reportProgress, finish } = startUpload();

  for (let step = 0; step < 20; step += 1) {
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
    reportProgress();
  }
  finish();

  await expect(result).resolves.toBe('/photo');
});

it('times out 30 s after the last progress', async () => {
  const { result, reportProgress } = startUpload();

  reportProgress();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

it('tells a cancellation from a timeout', async () => {
  const controller = new AbortController();
  const { result } = startUpload(controller.signal);

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});
