import { useMemo } from 'react';
import { View } from 'react-native';

import { MapCanvas } from '@/components/map/map-canvas';
import type { AnnotatedWaypoint } from '@/db/repositories/waypoints';
import { computeBoundsAround } from '@/lib/map/camera';
import { buildMarkerData } from '@/lib/map/layer-data';
import { buildMarkers } from '@/lib/map/markers';
import { useServices } from '@/stores/use-services';

const SURROUNDINGS_RADIUS_M = 60;

/** A still map of the streets around a waypoint. Renders nothing in a build without a map. */
export function WaypointMap({ waypoint }: { waypoint: AnnotatedWaypoint }) {
  const { map } = useServices().adapters;
  const bounds = useMemo(() => computeBoundsAround(waypoint, SURROUNDINGS_RADIUS_M), [waypoint]);
  const layerData = useMemo(() => {
    const annotatedIds = new Set(waypoint.resolution ? [waypoint.id] : []);
    return buildMarkerData(
      buildMarkers({ waypoints: [waypoint], worksites: [], forms: [], annotatedIds }),
    );
  }, [waypoint]);

  if (!map.isAvailable()) return null;
  return (
    <View className="h-44 overflow-hidden rounded-card">
      <MapCanvas layerData={layerData} fitBounds={bounds} showsOwnPosition isInteractive={false} />
    </View>
  );
}
