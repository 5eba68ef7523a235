import { useMemo, useState } from 'react';

import {
  buildSelectionData,
  buildTrackData,
  getFeatureKey,
  type MapFeatureReference,
  type MapLayerData,
  type MapMarker,
} from '@/lib/map/layer-data';

import type { MapRecords } from './use-map-records';

interface MapSelection {
  /** The features under the last tap, less any whose record has been deleted since. */
  references: MapFeatureReference[];
  /** The marker of the first reference. Null for a track. */
  marker: MapMarker | null;
  /** The sources that highlight the first reference. */
  layerData: MapLayerData;
  select: (references: MapFeatureReference[]) => void;
}

export function useMapSelection({
  markersByKey,
  tracksById,
  trackLines,
}: MapRecords): MapSelection {
  const [pressedReferences, select] = useState<MapFeatureReference[]>([]);
  const references = pressedReferences.filter(
    (reference) => markersByKey.has(getFeatureKey(reference)) || tracksById.has(reference.id),
  );
  const [reference] = references;
  const marker = (reference && markersByKey.get(getFeatureKey(reference))) ?? null;
  const trackId = reference?.kind === 'track' ? reference.id : null;
  const layerData = useMemo(
    () => ({
      selection: buildSelectionData(marker),
      selectedTrack: buildTrackData(trackLines.filter(({ id }) => id === trackId)),
    }),
    [marker, trackLines, trackId],
  );
  return { references, marker, layerData, select };
}
