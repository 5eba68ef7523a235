import { fetch } from 'expo/fetch';
import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { EncodingType, readAsStringAsync } from 'expo-file-system/legacy';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PartialPdfFile, PdfAdapter, PdfViewerProps } from '@/adapters/pdf';

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });

function getMapDirectory(): Directory {
  return new Directory(Paths.document, 'pdf-maps');
}

function getMapFile(pdfMapId: string): File {
  return new File(getMapDirectory(), `${pdfMapId}.pdf`);
}

function getPartialFile(): File {
  return new File(getMapDirectory(), 'download.partial');
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

function createPartialFile(): PartialPdfFile {
  const file = getPartialFile();
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    appendBytes: (bytes) => handle.writeBytes(bytes),
    async saveAs(pdfMapId) {
      handle.close();
      await file.move(getMapFile(pdfMapId));
    },
    discard() {
      handle.close();
      deleteIfPresent(getPartialFile());
    },
  };
}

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
  const pageFileName = Paths.basename(pageUri);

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
    createPartialFile,
    deletePartialFile: () => deleteIfPresent(getPartialFile()),
    // Only the legacy API encodes a byte range natively, off the JavaScript thread.
    readChunkAsBase64: (pdfMapId, position, length) =>
      readAsStringAsync(getMapFile(pdfMapId).uri, {
        encoding: EncodingType.Base64,
        position,
        length,
      }),
    deleteFile: async (pdfMapId) => deleteIfPresent(getMapFile(pdfMapId)),
    Viewer: PdfViewer,
  };
}
