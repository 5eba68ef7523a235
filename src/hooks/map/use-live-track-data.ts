import { useMemo } from 'react';

import { buildTrackData, type MapLayerData } from '@/lib/map/layer-data';
import { useTrackRecorderStore } from '@/stores/track-recorder-store';

/** Builds the source of the track that is being recorded, apart from the saved tracks. */
export function useLiveTrackData(): MapLayerData {
  const line = useTrackRecorderStore((state) => state.recording?.line);
  return useMemo(
    () =>
      line ? { liveTrack: buildTrackData([{ id: 'live', segments: line, isOwn: true }]) } : {},
    [line],
  );
}
