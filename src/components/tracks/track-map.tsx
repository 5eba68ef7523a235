import Maximize from 'lucide-react-native/icons/maximize';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapButton } from '@/components/map/map-button';
import { MapCanvas } from '@/components/map/map-canvas';
import { Sheet } from '@/components/ui/sheet';
import type { Waypoint } from '@/db/schema/waypoints';
import { computeBounds } from '@/lib/map/camera';
import { buildMarkerData, buildTrackData } from '@/lib/map/layer-data';
import { buildMarkers } from '@/lib/map/markers';
import type { TrackLine } from '@/lib/tracks/track-points';
import { useServices } from '@/stores/use-services';

import { TrackPlot } from './track-plot';

const noWaypoints: Waypoint[] = [];

interface TrackMapProps {
  /** The simplified line. */
  line: TrackLine;
  /** Every point, once known, which the enlarged map draws in place of `line`. */
  fullLine?: TrackLine;
  waypoints?: Waypoint[];
  isLive?: boolean;
}

function TrackCanvas({
  line,
  waypoints = noWaypoints,
  isLive = false,
  isInteractive,
}: TrackMapProps & { isInteractive: boolean }) {
  const trackData = useMemo(
    () => buildTrackData([{ id: 'track', segments: line, isOwn: true }]),
    [line],
  );
  const markerData = useMemo(
    () =>
      buildMarkerData(
        buildMarkers({ waypoints, worksites: [], forms: [], annotatedIds: new Set() }),
      ),
    [waypoints],
  );
  const bounds = useMemo(
    () => computeBounds(line.flat().map(([lon, lat]) => ({ lat, lon }))),
    [line],
  );
  return (
    <MapCanvas
      layerData={{ [isLive ? 'liveTrack' : 'tracks']: trackData, ...markerData }}
      fitBounds={bounds}
      showsOwnPosition={isLive}
      isInteractive={isInteractive}
    />
  );
}

/** A card that grows into the free height. It takes no gestures, so the screen still scrolls. */
export function TrackMap(props: TrackMapProps) {
  const { t } = useTranslation('tracks');
  const isMapAvailable = useServices().adapters.map.isAvailable();
  const [isEnlarged, setIsEnlarged] = useState(false);

  return (
    <View className="min-h-60 grow overflow-hidden rounded-card border border-border">
      {isMapAvailable ? (
        <>
          <TrackCanvas {...props} isInteractive={false} />
          <View className="absolute end-3 top-3">
            <MapButton
              icon={Maximize}
              label={t('map.expand')}
              onPress={() => setIsEnlarged(true)}
            />
          </View>
          <Sheet
            isFullHeight
            isOpen={isEnlarged}
            onClose={() => setIsEnlarged(false)}
            title={t('map.title')}
          >
            <TrackCanvas {...props} line={props.fullLine ?? props.line} isInteractive />
          </Sheet>
        </>
      ) : (
        <TrackPlot line={props.line} />
      )}
    </View>
  );
}
