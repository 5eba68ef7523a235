import { computeGraticule } from '@manager/lib/graticule';
import type { LngLat, Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useState } from 'react';

import type { Coordinates } from '@/lib/coordinates/coordinates';
import { formatCoordinates } from '@/lib/coordinates/format-coordinates';

export interface MapCallout extends Coordinates {
  id: string;
  title: string;
  detail: string;
}

const calloutSize = { width: 132, height: 42, offset: 44 };
const MAX_CALLOUT_COUNT = 12;
/** A graticule label this close to a corner would run into another label or the scale. */
const labelMargin = { x: 72, y: 40 };

/** Returns the visible area, and re-renders on every camera move. */
function useMapBounds(map: MapLibreMap) {
  const [bounds, setBounds] = useState(() => map.getBounds());
  useEffect(() => map.on('move', () => setBounds(map.getBounds())).unsubscribe, [map]);
  return bounds;
}

export function GraticuleLayer({ map }: { map: MapLibreMap }) {
  const bounds = useMapBounds(map);
  const center = bounds.getCenter();
  const { meridians, parallels } = computeGraticule({
    west: bounds.getWest(),
    south: bounds.getSouth(),
    east: bounds.getEast(),
    north: bounds.getNorth(),
  });
  const { clientWidth, clientHeight } = map.getContainer();
  return (
    <svg aria-hidden className="absolute inset-0 size-full fill-muted text-[11px] tabular-nums">
      {meridians.map(({ degrees, label }) => {
        const { x } = map.project([degrees, center.lat]);
        return (
          <g key={degrees} transform={`translate(${x} 0)`}>
            <line y2="100%" className="stroke-outline/35" />
            <text x={5} y={15}>
              {x < clientWidth - labelMargin.x ? label : null}
            </text>
          </g>
        );
      })}
      {parallels.map(({ degrees, label }) => {
        const { y } = map.project([center.lng, degrees]);
        return (
          <g key={degrees} transform={`translate(0 ${y})`}>
            <line x2="100%" className="stroke-outline/35" />
            <text x={6} y={-5}>
              {y > labelMargin.y && y < clientHeight - labelMargin.y ? label : null}
            </text>
          </g>
        );
      })}
    </svg>
  );
}

/** Labels the visible `callouts` in order, each above or below its marker where there is room. */
export function CalloutLayer({ map, callouts }: { map: MapLibreMap; callouts: MapCallout[] }) {
  const bounds = useMapBounds(map);
  const placedCallouts: (MapCallout & { x: number; y: number })[] = [];
  const visibleCallouts = callouts.filter(({ lat, lon }) => bounds.contains([lon, lat]));
  // Among many markers it is not clear which one a label belongs to.
  for (const callout of visibleCallouts.length > MAX_CALLOUT_COUNT ? [] : visibleCallouts) {
    const { x, y: markerY } = map.project([callout.lon, callout.lat]);
    const y = [markerY - calloutSize.offset, markerY + calloutSize.offset].find((candidateY) =>
      placedCallouts.every(
        (other) =>
          Math.abs(other.x - x) >= calloutSize.width ||
          Math.abs(other.y - candidateY) >= calloutSize.height,
      ),
    );
    if (y !== undefined) placedCallouts.push({ ...callout, x, y });
  }
  return (
    <div aria-hidden className="pointer-events-none absolute inset-0">
      {placedCallouts.map(({ id, title, detail, x, y }) => (
        <div
          key={id}
          className="absolute -translate-x-1/2 -translate-y-1/2 rounded-lg border bg-surface px-2 py-1 text-center text-[0.75rem] leading-4 shadow-md"
          style={{
            left: x,
            top: y,
            width: 'max-content',
            maxWidth: calloutSize.width,
          }}
        >
          <p className="truncate font-bold">{title}</p>
          <p className="truncate font-semibold text-danger">{detail}</p>
        </div>
      ))}
    </div>
  );
}

/** Shows the position under the pointer, or the center's while there is no pointer. */
export function CoordinateReadout({ map }: { map: MapLibreMap }) {
  useMapBounds(map);
  const [pointerPosition, setPointerPosition] = useState<LngLat | null>(null);
  useEffect(() => {
    const subscriptions = [
      map.on('mousemove', (event: MapMouseEvent) => setPointerPosition(event.lngLat)),
      map.on('mouseout', () => setPointerPosition(null)),
      map.on('movestart', () => setPointerPosition(null)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map]);

  const { lat, lng } = (pointerPosition ?? map.getCenter()).wrap();
  return (
    <p className="pointer-events-none absolute bottom-2.5 end-2.5 rounded-md bg-surface/90 px-2 py-1 font-medium text-caption tabular-nums [:has(.maplibregl-ctrl-attrib)~&]:bottom-7">
      <span className="text-muted">{pointerPosition ? 'Pointer' : 'Center'}</span>{' '}
      {formatCoordinates({ lat, lon: lng }, 'decimal')}
    </p>
  );
}
