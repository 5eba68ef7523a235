import type { PdfAdapter, PdfResponse } from '@/adapters/pdf';

import {
  createTestServices,
  type TestServices,
} from '../../../../test/support/create-test-services';
import { createPdfMapLibrary, type PdfMapLibrary } from '../pdf-map-library';

const url = 'https://maps.test/Sector_B.pdf';
const pdfBytes = Buffer.alloc(2000, '%PDF-1.7\n');
const requestUrl = jest.fn<Promise<PdfResponse>, [string, AbortSignal]>();

let services: TestServices;
let library: PdfMapLibrary;

/** Sends `chunks`, then ends, or stays open until the request is aborted. */
function respondWithChunks(chunks: Uint8Array[], { staysOpen = false, headers = {} } = {}) {
  requestUrl.mockImplementation(async (_url, signal) => {
    const body = new ReadableStream({
      start(controller) {
        chunks.forEach((chunk) => controller.enqueue(chunk));
        if (!staysOpen) controller.close();
        signal.addEventListener('abort', () => controller.error(signal.reason));
      },
    });
    return new Response(body, { headers });
  });
}

function createRedirect(location: string): Response {
  return new Response(null, { status: 302, headers: { location } });
}

function waitForBytes(): Promise<void> {
  return new Promise((resolve) =>
    library.store.subscribe(({ progress }) => progress?.receivedByteCount && resolve()),
  );
}

async function expectRefusal(problem: string, address = url) {
  expect(await library.downloadMap(address)).toEqual({ status: 'failed', problem });
  expect([...services.storage.files.keys()]).toEqual([]);
}

async function saveMap() {
  const result = await library.downloadMap(url);
  if (result.status !== 'saved') throw new Error(`The download ended with status=${result.status}`);
  return result.pdfMap;
}

beforeEach(async () => {
  requestUrl.mockReset();
  respondWithChunks([pdfBytes]);
  const pdf: PdfAdapter = { requestUrl, Viewer: () => null };
  services = await createTestServices({ adapters: { pdf } });
  library = createPdfMapLibrary(services);
});

afterEach(() => jest.useRealTimers());

describe('a download', () => {
  it('is listed under the name of its file', async () => {
    await saveMap();

    expect(services.repositories.pdfMaps.list()).toMatchObject([
      { title: 'Sector B', sourceUrl: url, byteCount: 2000 },
    ]);
  });

  it('keeps every byte, even when the signature arrives in pieces', async () => {
    const bytes = Buffer.alloc(600_000, '%PDF-1.7\n\xe2\xe3', 'latin1');
    respondWithChunks([bytes.subarray(0, 2), bytes.subarray(2, 300_000), bytes.subarray(300_000)]);
    const { id } = await saveMap();

    const base64 = await library.readChunkAsBase64(id, { offset: 0, length: bytes.length });

    expect(base64).toBe(bytes.toString('base64'));
  });

  it('follows a redirect to another https address', async () => {
    requestUrl.mockResolvedValueOnce(createRedirect('/files/1'));

    await saveMap();

    expect(requestUrl).toHaveBeenLastCalledWith('https://maps.test/files/1', expect.anything());
  });

  it('reports its progress', async () => {
    respondWithChunks([pdfBytes], { staysOpen: true, headers: { 'content-length': '8000' } });
    const result = library.downloadMap(url);

    await waitForBytes();

    expect(library.store.getState().progress).toEqual({
      receivedByteCount: 2000,
      totalByteCount: 8000,
    });
    library.cancelDownload();
    await result;
  });

  it('leaves no file when it is cancelled', async () => {
    respondWithChunks([pdfBytes], { staysOpen: true });
    void waitForBytes().then(library.cancelDownload);

    expect(await library.downloadMap(url)).toEqual({ status: 'cancelled' });
    expect(services.storage.files.size).toBe(0);
  });

  it('leaves no file when the process is killed', async () => {
    respondWithChunks([pdfBytes], { staysOpen: true });
    const result = library.downloadMap(url);
    await waitForBytes();

    createPdfMapLibrary(await services.restart()).start();

    expect(services.storage.files.size).toBe(0);
    library.cancelDownload();
    await result;
  });
});

describe('a refusal leaves no file', () => {
  it('for an http address, which is never requested', async () => {
    await expectRefusal('notHttps', 'http://maps.test/b.pdf');
    expect(requestUrl).not.toHaveBeenCalled();
  });

  it('for a redirect to http, which is never requested', async () => {
    requestUrl.mockResolvedValue(createRedirect('http://maps.test/b.pdf'));

    await expectRefusal('insecureRedirect');
    expect(requestUrl).toHaveBeenCalledTimes(1);
  });

  it('for a redirect loop', async () => {
    requestUrl.mockResolvedValue(createRedirect(url));

    await expectRefusal('tooManyRedirects');
  });

  it.each([
    [403, 'accessDenied'],
    [404, 'notFound'],
    [503, 'serverError'],
  ])('for status %d', async (status, problem) => {
    requestUrl.mockResolvedValue(new Response('', { status }));

    await expectRefusal(problem);
  });

  it('for an HTML page named .pdf', async () => {
    respondWithChunks([Buffer.from('<!doctype html>')], {
      headers: { 'content-type': 'application/pdf' },
    });

    await expectRefusal('notPdf');
  });

  it('for an empty response', async () => {
    respondWithChunks([]);

    await expectRefusal('notPdf');
  });

  it('for a Content-Length of 50 MB, before any of it has arrived', async () => {
    respondWithChunks([], { staysOpen: true, headers: { 'content-length': '50000000' } });

    await expectRefusal('tooLarge');
  });

  it('for 51 MB without a Content-Length', async () => {
    respondWithChunks([pdfBytes, ...Array(3).fill(Buffer.alloc(17_000_000))]);

    await expectRefusal('tooLarge');
  });

  it('for a connection that is silent for 30 s', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    respondWithChunks([pdfBytes], { staysOpen: true });
    void waitForBytes().then(() => jest.advanceTimersByTime(30_000));

    await expectRefusal('interrupted');
  });

  it.each([
    [true, 'offline'],
    [false, 'unreachable'],
  ])('for a failed request while airplane mode is %s', async (isAirplaneMode, problem) => {
    services.device.setState({ isAirplaneMode });
    requestUrl.mockRejectedValue(new TypeError('Network request failed'));

    await expectRefusal(problem);
  });

  it('for full storage', async () => {
    services.device.setState({ isStorageFull: true });

    await expectRefusal('storageFull');
  });
});

it('closes the connection after a refusal', async () => {
  respondWithChunks([Buffer.alloc(2000)], { staysOpen: true });

  await library.downloadMap(url);

  expect(requestUrl.mock.lastCall?.[1].aborted).toBe(true);
});

describe('an unreadable map', () => {
  it('is deleted with its file if it has never been shown', async () => {
    library.markUnreadable((await saveMap()).id);

    expect(services.repositories.pdfMaps.list()).toEqual([]);
    expect(services.storage.files.size).toBe(0);
  });

  it('is kept if it has been shown before', async () => {
    const { id } = await saveMap();
    library.markReadable(id, 2);

    library.markUnreadable(id);

    expect(services.repositories.pdfMaps.list()).toHaveLength(1);
  });
});
