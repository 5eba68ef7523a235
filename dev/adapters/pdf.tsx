import { Asset } from 'expo-asset';
import { createStore, del, get, set } from 'idb-keyval';
import { useImperativeHandle, useRef } from 'react';

import type { PartialPdfFile, PdfAdapter, PdfResponse, PdfViewerProps } from '@/adapters/pdf';

import { deviceStore } from '../device-state';

const fileStore = createStore('sectormark-pdf-maps', 'files');

/** A browser hides a redirect's target, so it follows it; the caller then checks the final URL. */
async function requestUrl(url: string, signal: AbortSignal): Promise<PdfResponse> {
  if (deviceStore.getState().isAirplaneMode) throw new TypeError('Network request failed');
  return fetch(url, { signal, credentials: 'omit' });
}

function createPartialFile(): PartialPdfFile {
  const parts: BlobPart[] = [];
  return {
    appendBytes(bytes) {
      if (deviceStore.getState().isStorageFull) throw new Error('No space left on device');
      parts.push(bytes.slice());
    },
    saveAs: (pdfMapId) => set(pdfMapId, new Blob(parts), fileStore),
    discard: () => parts.splice(0),
  };
}

async function readChunkAsBase64(pdfMapId: string, offset: number, length: number) {
  const file = await get<Blob>(pdfMapId, fileStore);
  if (!file) throw new Error(`No file for pdfMapId=${pdfMapId}`);
  const bytes = new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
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
  return {
    requestUrl,
    createPartialFile,
    // A partial file is held in memory, so a reload leaves none.
    deletePartialFile: () => {},
    readChunkAsBase64,
    deleteFile: (pdfMapId) => del(pdfMapId, fileStore),
    Viewer: PdfViewer,
  };
}
