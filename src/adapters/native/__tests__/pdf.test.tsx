import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { createRef } from 'react';
import { View as MockView } from 'react-native';

import type { PdfViewerHandle } from '@/adapters/pdf';

import { createNativePdfAdapter } from '../pdf';

const pageUri = 'file:///cache/ExponentAsset-1f.html';
const mockDownloadAsset = jest.fn();
const mockPostMessage = jest.fn();

jest.mock('@assets/pdf-viewer/index.html', () => 1);
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsset }) },
}));
jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }: { ref: { current: unknown } }) {
    ref.current = { postMessage: mockPostMessage };
    return <MockView {...props} />;
  },
}));

const { Viewer, requestUrl } = createNativePdfAdapter();

function renderViewer() {
  const ref = createRef<PdfViewerHandle>();
  const onEvent = jest.fn();
  render(<Viewer ref={ref} accessibilityLabel="PDF map" onLoad={jest.fn()} onEvent={onEvent} />);
  return { ref, onEvent };
}

function findWebView() {
  return screen.findByLabelText('PDF map');
}

beforeEach(() => mockDownloadAsset.mockResolvedValue({ localUri: pageUri }));

it('requests a PDF without cookies and without following redirects', async () => {
  const { signal } = new AbortController();

  await requestUrl('https://maps.test/b.pdf', signal);

  expect(fetch).toHaveBeenCalledWith('https://maps.test/b.pdf', {
    signal,
    redirect: 'manual',
    credentials: 'omit',
  });
});

it('loads the bundled page and not the PDF, which Android cannot show', async () => {
  renderViewer();

  expect((await findWebView()).props).toMatchObject({
    source: { uri: pageUri },
    allowFileAccess: true,
  });
});

it.each([
  [pageUri, true],
  ['https://maps.test/ExponentAsset-1f.html', false],
  ['file:///documents/other.html', false],
])('answers a navigation to %s with %s', async (url, isAllowed) => {
  renderViewer();

  expect((await findWebView()).props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it('lets the library hand no URL to the system browser', async () => {
  renderViewer();

  expect((await findWebView()).props.originWhitelist).toEqual(['*']);
});

it('sends a command to the page as JSON', async () => {
  const { ref } = renderViewer();
  await findWebView();

  ref.current?.sendCommand({ type: 'showPage', pageNumber: 2 });

  expect(mockPostMessage).toHaveBeenCalledWith('{"type":"showPage","pageNumber":2}');
});

it("reports the page's events", async () => {
  const { onEvent } = renderViewer();
  const event = { type: 'failed', reason: 'encrypted' };

  fireEvent(await findWebView(), 'message', { nativeEvent: { data: JSON.stringify(event) } });

  expect(onEvent).toHaveBeenCalledWith(event);
});

it.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'reports %s as a failure',
  async (name) => {
    const { onEvent } = renderViewer();

    fireEvent(await findWebView(), name);

    expect(onEvent).toHaveBeenCalledWith({ type: 'failed', reason: 'viewerFailed' });
  },
);

it('reports a failure when the page cannot be copied out of the app', async () => {
  mockDownloadAsset.mockRejectedValue(new Error('No space left on device'));

  const { onEvent } = renderViewer();

  await waitFor(() =>
    expect(onEvent).toHaveBeenCalledWith({ type: 'failed', reason: 'viewerFailed' }),
  );
});
