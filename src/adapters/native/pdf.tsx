import { fetch } from 'expo/fetch';
import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PdfAdapter, PdfViewerProps } from '@/adapters/pdf';

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });

function PdfViewer({ ref, accessibilityLabel, onLoad, onEvent }: PdfViewerProps) {
  const webViewRef = useRef<WebView>(null);
  const [pageUri, setPageUri] = useState<string | null>(null);

  function reportFailure(): void {
    onEvent({ type: 'failed', reason: 'viewerFailed' });
  }
  const onAssetError = useEffectEvent(reportFailure);

  useEffect(() => {
    // On Android this copies the page out of the APK, where a WebView cannot read it.
    Asset.fromModule(require('@assets/pdf-viewer/index.html'))
      .downloadAsync()
      .then(({ localUri }) => setPageUri(localUri))
      .catch(() => onAssetError());
  }, []);

  useImperativeHandle(ref, () => ({
    sendCommand: (command) => webViewRef.current?.postMessage(JSON.stringify(command)),
  }));

  if (!pageUri) return null;
  const pageFileName = pageUri.split('/').at(-1);

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={accessibilityLabel}
      style={styles.webView}
      source={{ uri: pageUri }}
      allowFileAccess
      // The library hands a URL outside this list to the system browser, so the list admits
      // everything and the handler below refuses it.
      originWhitelist={['*']}
      // iOS may report the page under another spelling of its directory, such as /private/var.
      onShouldStartLoadWithRequest={({ url }) =>
        url.startsWith('file:') && url.endsWith(`/${pageFileName}`)
      }
      allowsLinkPreview={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      onLoad={() => onLoad()}
      onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data))}
      onError={reportFailure}
      onRenderProcessGone={reportFailure}
      onContentProcessDidTerminate={reportFailure}
    />
  );
}

export function createNativePdfAdapter(): PdfAdapter {
  return {
    requestUrl: (url, signal) => fetch(url, { signal, redirect: 'manual', credentials: 'omit' }),
    Viewer: PdfViewer,
  };
}
