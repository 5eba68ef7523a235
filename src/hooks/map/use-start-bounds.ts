import { useMemo, useState } from 'react';

import type { Coordinates } from '@/lib/coordinates/coordinates';
import { type Bounds, computeBounds, computeBoundsAround } from '@/lib/map/camera';
import { usePositionStore } from '@/stores/position-store';

import type { MapRecords } from './use-map-records';
import { useTilePacks } from './use-tile-packs';

const FOCUS_RADIUS_M = 80;
const OWN_POSITION_RADIUS_M = 120;

/** Returns the box around every marker and track, or null when there are none. */
export function computeRecordBounds({ markers, trackLines }: MapRecords): Bounds | null {
  const trackPoints = trackLines.flatMap(({ segments }) =>
    segments.flat().map(([lon = 0, lat = 0]) => ({ lat, lon })),
  );
  return computeBounds([...markers, ...trackPoints]);
}

/** Returns what a map opens on: `focus`, else the first fix, else the records, else a saved area. */
export function useStartBounds(records: MapRecords, focus?: Coordinates): Bounds | null {
  const packs = useTilePacks();
  const [firstPosition, setFirstPosition] = useState<Coordinates | null>(null);
  const position = usePositionStore((state) => firstPosition ?? state.steadyPosition);
  if (position !== firstPosition) setFirstPosition(position);

  return useMemo(() => {
    if (focus) return computeBoundsAround(focus, FOCUS_RADIUS_M);
    if (position) return computeBoundsAround(position, OWN_POSITION_RADIUS_M);
    return computeRecordBounds(records) ?? packs[0]?.bounds ?? null;
  }, [focus, position, records, packs]);
}
