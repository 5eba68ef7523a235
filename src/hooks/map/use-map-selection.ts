import { useMemo, useState } from 'react';

import {
  buildSelectionData,
  buildTrackData,
  getFeatureKey,
  type MapFeatureReference,
  type MapLayerData,
  type MapMarker,
} from '@/lib/map/layer-data';
import { sortByUrgency } from '@/lib/map/resolve-press';

import type { MapRecords } from './use-map-records';

interface MapSelection {
  /** The features under the last tap, most urgent first, less any whose record has been deleted since. */
  references: MapFeatureReference[];
  /** The marker of the first reference. Null for a track. */
  marker: MapMarker | null;
  /** The sources that highlight the reference when there is only one. */
  layerData: MapLayerData;
  select: (references: MapFeatureReference[]) => void;
}

export function useMapSelection(records: MapRecords): MapSelection {
  const { markers, markersByKey, tracksById, trackLines } = records;
  const [pressedReferences, setPressedReferences] = useState<MapFeatureReference[]>([]);
  const references = pressedReferences.filter(
    (reference) => markersByKey.has(getFeatureKey(reference)) || tracksById.has(reference.id),
  );
  const [reference] = references;
  const marker = (reference && markersByKey.get(getFeatureKey(reference))) ?? null;
  const highlightedMarker = references.length === 1 ? marker : null;
  const trackId = references.length === 1 && !marker ? reference?.id : null;
  const layerData = useMemo(
    () => ({
      selection: buildSelectionData(highlightedMarker),
      selectedTrack: buildTrackData(trackLines.filter(({ id }) => id === trackId)),
    }),
    [highlightedMarker, trackLines, trackId],
  );
  const select = (newReferences: MapFeatureReference[]) =>
    setPressedReferences(sortByUrgency(newReferences, markers));
  return { references, marker, layerData, select };
}
