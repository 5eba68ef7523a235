import { useMemo } from 'react';

import { type FilterGroup, getMarkerGroup, getTrackGroup } from '@/lib/map/filter-groups';
import { buildMarkerData, buildTrackData, type MapLayerData } from '@/lib/map/layer-data';

import type { MapRecords } from './use-map-records';

const noGroups: readonly FilterGroup[] = [];

/** Builds the record sources. Each keeps its identity until its own records or the filter change. */
export function useMapLayerData(
  { markers, trackLines }: MapRecords,
  hiddenGroups = noGroups,
): MapLayerData {
  const markerData = useMemo(
    () =>
      buildMarkerData(markers.filter((marker) => !hiddenGroups.includes(getMarkerGroup(marker)))),
    [markers, hiddenGroups],
  );
  const tracks = useMemo(
    () =>
      buildTrackData(trackLines.filter((track) => !hiddenGroups.includes(getTrackGroup(track)))),
    [trackLines, hiddenGroups],
  );
  return { ...markerData, tracks };
}
