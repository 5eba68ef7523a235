import { Asset } from 'expo-asset';
import { useImperativeHandle, useRef } from 'react';

import type { PdfAdapter, PdfResponse, PdfViewerProps } from '@/adapters/pdf';

import { deviceStore } from '../device-state';

/** A browser hides a redirect's target, so it follows it; the caller then checks the final URL. */
async function requestUrl(url: string, signal: AbortSignal): Promise<PdfResponse> {
  if (deviceStore.getState().isAirplaneMode) throw new TypeError('Network request failed');
  return fetch(url, { signal, credentials: 'omit' });
}

/** Loads the phone's viewer page in an iframe and gives it the WebView's message bridge. */
function PdfViewer({ ref, accessibilityLabel, onLoad, onEvent }: PdfViewerProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    sendCommand: (command) => frameRef.current?.contentWindow?.postMessage(JSON.stringify(command)),
  }));

  function connectBridge(): void {
    const bridge = { postMessage: (message: string) => onEvent(JSON.parse(message)) };
    Object.assign(frameRef.current?.contentWindow ?? {}, { ReactNativeWebView: bridge });
    onLoad();
  }

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      src={Asset.fromModule(require('@assets/pdf-viewer/index.html')).uri}
      // An iframe is transparent only while its color scheme is that of its page.
      style={{ flex: 1, border: 0, colorScheme: 'light' }}
      onLoad={connectBridge}
    />
  );
}

export function createFakePdfAdapter(): PdfAdapter {
  return { requestUrl, Viewer: PdfViewer };
}
