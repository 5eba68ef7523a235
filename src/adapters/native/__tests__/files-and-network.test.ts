import { File, FileMode, Paths, UploadType } from 'expo-file-system';

import { createNativeFilesAdapter } from '@/adapters/native/files';
import { createNativeNetworkAdapter } from '@/adapters/native/network';

const mockContents = new Map<string, string>();
const mockUpload = jest.fn();
const mockHandle = { writeBytes: jest.fn(), close: jest.fn() };
const mockOpen = jest.fn((_mode: string) => mockHandle);

jest.mock('expo-file-system', () => {
  class MockFile {
    static downloadFileAsync = jest.fn();
    uri: string;
    parentDirectory = { create: jest.fn() };
    open = mockOpen;

    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }

    get exists() {
      return mockContents.has(this.uri);
    }

    upload(url: string, options: object) {
      return mockUpload(this.uri, url, options);
    }

    async move(destination: { uri: string }) {
      mockContents.set(destination.uri, mockContents.get(this.uri) ?? '');
      this.delete();
    }

    delete() {
      if (!mockContents.delete(this.uri)) throw new Error('The file does not exist');
    }
  }
  const Paths = { document: '' };
  return { File: MockFile, FileMode: { Append: 'wa' }, Paths, UploadType: { MULTIPART: 1 } };
});

/** The part of XMLHttpRequest that the adapter uses. The test fires its events. */
function mockXmlHttpRequest() {
  const listeners = new Map<string, (event?: object) => void>();
  const createTarget = (prefix: string) => ({
    addEventListener: (type: string, listener: () => void) =>
      listeners.set(prefix + type, listener),
  });
  const xhr = {
    ...createTarget(''),
    upload: createTarget('upload.'),
    open: jest.fn(),
    send: jest.fn(),
    setRequestHeader: jest.fn(),
    abort: () => listeners.get('abort')?.(),
    getAllResponseHeaders: () => 'Retry-After: 45\r\nDate: Sun, 10 Jan 2027 12:00:00 GMT\r\n',
    status: 429,
    responseText: '{}',
  };
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => xhr) });
  return { xhr, fireEvent: (type: string, event?: object) => listeners.get(type)?.(event) };
}

const files = createNativeFilesAdapter();
const network = createNativeNetworkAdapter();
const url = 'https://sectormark.test/file';

beforeEach(() => {
  mockContents.clear();
  Object.assign(Paths, { document: 'file:///documents' });
});

describe('files', () => {
  it('finds a stored path after an update has moved the documents directory', () => {
    files.getUri('photos/a.jpg');

    Object.assign(Paths, { document: 'file:///moved' });

    expect(files.getUri('photos/a.jpg')).toBe('file:///moved/photos/a.jpg');
  });

  it('moves an imported file into the documents directory', async () => {
    mockContents.set('file:///cache/camera.jpg', 'pixels');

    await files.importFile('file:///cache/camera.jpg', 'photos/a.jpg');

    expect([...mockContents]).toEqual([['file:///documents/photos/a.jpg', 'pixels']]);
  });

  it('appends through a file handle', async () => {
    const bytes = new Uint8Array([1, 2]);
    mockContents.set('file:///documents/map.pdf', '%PDF-');

    await files.writeFile('map.pdf', bytes, { append: true });

    expect(mockOpen).toHaveBeenLastCalledWith(FileMode.Append);
    expect(mockHandle.writeBytes).toHaveBeenLastCalledWith(bytes);
  });

  it('rejects an append when the disk is full', async () => {
    mockContents.set('file:///documents/map.pdf', '%PDF-');
    mockHandle.writeBytes.mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await expect(files.writeFile('map.pdf', 'text', { append: true })).rejects.toThrow('ENOSPC');
  });

  it('ignores the deletion of a missing file', () => {
    expect(() => files.deleteFile('photos/a.jpg')).not.toThrow();
  });
});

describe('sendRequest', () => {
  it('resolves for an error status, with header names in lower case', async () => {
    const { fireEvent } = mockXmlHttpRequest();
    const response = network.sendRequest({ method: 'GET', url });

    fireEvent('load');

    await expect(response).resolves.toMatchObject({
      status: 429,
      headers: { 'retry-after': '45', date: 'Sun, 10 Jan 2027 12:00:00 GMT' },
    });
  });

  it('leaves a body as text, which is what React Native compresses', () => {
    const { xhr } = mockXmlHttpRequest();
    const headers = { 'content-encoding': 'gzip' };

    void network.sendRequest({ method: 'POST', url, headers, body: '{}' });

    expect(xhr.setRequestHeader).toHaveBeenCalledWith('content-encoding', 'gzip');
    expect(xhr.send).toHaveBeenCalledWith('{}');
  });

  it('reports upload progress', () => {
    const { fireEvent } = mockXmlHttpRequest();
    const onProgress = jest.fn();
    void network.sendRequest({ method: 'POST', url, body: '{}', onProgress });

    fireEvent('upload.progress', { loaded: 1, total: 2, lengthComputable: true });

    expect(onProgress).toHaveBeenCalledWith({ transferredBytes: 1, totalBytes: 2 });
  });

  it('rejects when its signal aborts', async () => {
    mockXmlHttpRequest();
    const controller = new AbortController();
    const response = network.sendRequest({ method: 'GET', url, signal: controller.signal });

    controller.abort();

    await expect(response).rejects.toThrow('aborted');
  });
});

describe('uploadFile', () => {
  it('sends the file from the current documents directory as a multipart PUT', async () => {
    mockUpload.mockResolvedValue({ status: 200, body: '{}', headers: { 'Content-Type': 'a/b' } });
    Object.assign(Paths, { document: 'file:///moved' });

    const response = await network.uploadFile({ url, path: 'photos/a.jpg' });

    expect(mockUpload).toHaveBeenCalledWith(
      'file:///moved/photos/a.jpg',
      url,
      expect.objectContaining({
        httpMethod: 'PUT',
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
      }),
    );
    expect(response.headers).toEqual({ 'content-type': 'a/b' });
  });
});

describe('downloadFile', () => {
  function mockDownload(error?: Error) {
    (File.downloadFileAsync as jest.Mock).mockImplementation(async (_url, target: File) => {
      mockContents.set(target.uri, 'bytes');
      if (error) throw error;
    });
  }

  it('puts a complete file at its path', async () => {
    mockDownload();

    await network.downloadFile({ url, path: 'a.pdf' });

    expect([...mockContents.keys()]).toEqual(['file:///documents/a.pdf']);
  });

  it('leaves no file when the connection breaks', async () => {
    mockDownload(new Error('Connection reset'));

    await expect(network.downloadFile({ url, path: 'a.pdf' })).rejects.toThrow('reset');
    expect(mockContents.size).toBe(0);
  });
});
