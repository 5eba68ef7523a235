import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PdfViewerHandle } from '@/adapters/pdf';
import { floatingClass } from '@/components/map/map-button';
import { IconButton } from '@/components/ui/icon-button';
import { LoadingState } from '@/components/ui/loading-state';
import { Text } from '@/components/ui/text';
import type { PdfMap } from '@/db/schema/pdf-maps';
import type { PdfViewerCommand, PdfViewerEvent, PdfViewerFailure } from '@/lib/pdf/viewer-protocol';
import { SECOND_MS } from '@/lib/time';
import { useServices } from '@/stores/use-services';

/** A WebView that is too old for pdf.js loads the page, but the page never answers. */
const FIRST_EVENT_TIMEOUT_MS = 45 * SECOND_MS;

export type PdfMapFailure = PdfViewerFailure | 'missing';

interface PagePosition {
  pageNumber: number;
  pageCount: number;
}

interface PageControlsProps extends PagePosition {
  onShowPage: (pageNumber: number) => void;
}

function PageControls({ pageNumber, pageCount, onShowPage }: PageControlsProps) {
  const { t } = useTranslation('pdfMaps');
  return (
    <View className="grow flex-row items-center justify-between">
      <IconButton
        icon={ChevronLeft}
        label={t('viewer.previousPage')}
        isDisabled={pageNumber <= 1}
        onPress={() => onShowPage(pageNumber - 1)}
      />
      <Text variant="label" isNumeric aria-live="polite" className="shrink text-center">
        {t('viewer.page', { pageNumber, pageCount })}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('viewer.nextPage')}
        isDisabled={pageNumber >= pageCount}
        onPress={() => onShowPage(pageNumber + 1)}
      />
    </View>
  );
}

/** Buttons for what a pinch does, since gloves often prevent one. */
function ZoomControls({ onCommand }: { onCommand: (command: PdfViewerCommand) => void }) {
  const { t } = useTranslation('pdfMaps');
  return (
    <View className={`absolute bottom-4 end-4 flex-row ${floatingClass}`}>
      <IconButton
        icon={Plus}
        label={t('viewer.zoomIn')}
        onPress={() => onCommand({ type: 'zoomBy', factor: 2 })}
      />
      <IconButton
        icon={Minus}
        label={t('viewer.zoomOut')}
        onPress={() => onCommand({ type: 'zoomBy', factor: 0.5 })}
      />
      <IconButton
        icon={Maximize}
        label={t('viewer.fitPage')}
        onPress={() => onCommand({ type: 'fitPage' })}
      />
    </View>
  );
}

interface PdfPageViewProps {
  pdfMap: PdfMap;
  onFailure: (failure: PdfMapFailure) => void;
}

/** Hosts the viewer page, feeds it the file, and draws the zoom and page controls. */
export function PdfPageView({ pdfMap, onFailure }: PdfPageViewProps) {
  const { t } = useTranslation('pdfMaps');
  const { adapters, pdfMapLibrary } = useServices();
  const viewerRef = useRef<PdfViewerHandle>(null);
  const [position, setPosition] = useState<PagePosition | null>(null);
  const [hasAnswered, setHasAnswered] = useState(false);
  const onTimeout = useEffectEvent(() => onFailure('viewerFailed'));

  useEffect(() => {
    if (hasAnswered) return;
    const timer = setTimeout(() => onTimeout(), FIRST_EVENT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasAnswered]);

  function sendCommand(command: PdfViewerCommand) {
    viewerRef.current?.sendCommand(command);
  }

  function handleEvent(event: PdfViewerEvent) {
    setHasAnswered(true);
    if (event.type === 'chunkRequested') {
      pdfMapLibrary.readChunkAsBase64(pdfMap.id, event).then(
        (base64) => sendCommand({ type: 'appendChunk', base64 }),
        () => onFailure('missing'),
      );
    } else if (event.type === 'pageShown') {
      setPosition(event);
      pdfMapLibrary.markReadable(pdfMap.id, event.pageCount);
    } else {
      onFailure(event.reason);
    }
  }

  function showPage(pageNumber: number) {
    setPosition((current) => current && { ...current, pageNumber });
    sendCommand({ type: 'showPage', pageNumber });
  }

  return (
    <>
      <View className="flex-1 bg-border">
        <adapters.pdf.Viewer
          ref={viewerRef}
          accessibilityLabel={t('pdfMap')}
          onLoad={() => sendCommand({ type: 'open', byteCount: pdfMap.byteCount })}
          onEvent={handleEvent}
        />
        {position ? (
          <ZoomControls onCommand={sendCommand} />
        ) : (
          <View className="absolute inset-0 bg-background">
            <LoadingState message={t('viewer.opening')} />
          </View>
        )}
      </View>
      {position && position.pageCount > 1 ? (
        <View className="border-t border-border bg-surface px-2 py-1">
          <PageControls {...position} onShowPage={showPage} />
        </View>
      ) : null}
    </>
  );
}
