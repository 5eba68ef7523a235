import { impactAsync } from 'expo-haptics';
import { useIsFocused, useRouter } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLiveTrackData } from '@/hooks/map/use-live-track-data';
import { useMapLayerData } from '@/hooks/map/use-map-layer-data';
import type { MapRecords } from '@/hooks/map/use-map-records';
import { useMapSelection } from '@/hooks/map/use-map-selection';
import { computeRecordBounds, useStartBounds } from '@/hooks/map/use-start-bounds';
import { type Coordinates, roundCoordinates } from '@/lib/coordinates/coordinates';
import { type Bounds, STREET_ZOOM } from '@/lib/map/camera';
import type { FilterGroup } from '@/lib/map/filter-groups';
import { getFeatureKey } from '@/lib/map/layer-data';

import { CoordinateReadout, READOUT_HEIGHT } from './coordinate-readout';
import { DetailPanel } from './detail-panel';
import { DownloadAreaSheet } from './download-area-sheet';
import { LayersSheet } from './layers-sheet';
import { MapButton } from './map-button';
import { MapCanvas } from './map-canvas';
import type { MapCanvasHandle } from './map-canvas-context';
import { MapControls } from './map-controls';
import { MapNotice } from './map-notice';
import { MapRecordDetails } from './map-record-details';

interface LiveMapProps {
  records: MapRecords;
  focus: Coordinates | null;
  onFocusShown: () => void;
  onShowList: () => void;
  onOpenPdfMaps: () => void;
}

export function LiveMap({ records, focus, onFocusShown, onShowList, onOpenPdfMaps }: LiveMapProps) {
  const { t } = useTranslation('map');
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const canvasRef = useRef<MapCanvasHandle>(null);
  // Not stored: a filter forgotten from yesterday could hide a live victim.
  const [hiddenGroups, setHiddenGroups] = useState<readonly FilterGroup[]>([]);
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  const [downloadBounds, setDownloadBounds] = useState<Bounds | null>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const { references, marker, select, layerData: selectionData } = useMapSelection(records);
  const isPanelOpen = references.length > 0;
  if (focus && isPanelOpen) select([]);

  const recordData = useMapLayerData(records, hiddenGroups);
  const liveTrackData = useLiveTrackData();
  const startBounds = useStartBounds(records);

  const markerKey = marker && getFeatureKey(marker);
  const revealMarker = useEffectEvent(() => {
    if (marker) canvasRef.current?.showPoint(marker, { bottomInset: panelHeight });
  });
  useEffect(() => revealMarker(), [markerKey, panelHeight]);

  const reportFocusShown = useEffectEvent(onFocusShown);
  useEffect(() => {
    if (!focus) return;
    canvasRef.current?.showPoint(focus, { minimumZoom: STREET_ZOOM + 1 });
    reportFocusShown();
  }, [focus]);

  function markWaypoint(coordinates: Coordinates) {
    void impactAsync();
    router.navigate({ pathname: '/waypoints/new', params: { ...roundCoordinates(coordinates) } });
  }

  function showAllRecords() {
    const bounds = computeRecordBounds(records);
    if (bounds) canvasRef.current?.showBounds(bounds);
  }

  return (
    <>
      <MapCanvas
        ref={canvasRef}
        layerData={{ ...recordData, ...liveTrackData, ...selectionData }}
        fitBounds={startBounds}
        showsOwnPosition
        bottomInset={isPanelOpen ? panelHeight : READOUT_HEIGHT}
        onPress={select}
        onLongPress={markWaypoint}
      >
        {isPanelOpen ? null : <CoordinateReadout onMark={markWaypoint} />}
        {/* Keeps the status bar legible over satellite imagery. */}
        <View className="bg-surface/70" style={{ height: insets.top }} />
        <MapControls
          notice={
            hiddenGroups.length > 0 ? (
              <MapNotice
                icon={EyeOff}
                message={t('notices.hiddenLayers', { count: hiddenGroups.length })}
                action={{ label: t('showAll'), onPress: () => setHiddenGroups([]) }}
              />
            ) : null
          }
        >
          <MapButton icon={Layers} label={t('layers')} onPress={() => setIsLayersSheetOpen(true)} />
          <MapButton icon={FileText} label={t('pdfMaps')} onPress={onOpenPdfMaps} />
        </MapControls>
      </MapCanvas>
      {isPanelOpen && isFocused ? (
        <DetailPanel onClose={() => select([])} onHeightChange={setPanelHeight}>
          <MapRecordDetails
            records={records}
            references={references}
            onChoose={(reference) => select([reference])}
          />
        </DetailPanel>
      ) : null}
      <LayersSheet
        isOpen={isLayersSheetOpen}
        onClose={() => setIsLayersSheetOpen(false)}
        records={records}
        hiddenGroups={hiddenGroups}
        onChangeHiddenGroups={setHiddenGroups}
        onShowAllRecords={showAllRecords}
        onShowList={onShowList}
        onDownloadArea={() => setDownloadBounds(canvasRef.current?.viewport?.bounds ?? null)}
      />
      <DownloadAreaSheet bounds={downloadBounds} onClose={() => setDownloadBounds(null)} />
    </>
  );
}
