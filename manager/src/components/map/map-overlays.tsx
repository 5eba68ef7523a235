import { calloutSize, layOutCallouts } from '@manager/lib/callout-layout';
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

const MAX_CALLOUT_COUNT = 12;
/** A graticule label this close to a corner would run into another label or the scale. */
const labelMargin = { x: 72, y: 40 };
/** A parallel this close to the top would strike through the labels of the meridians. */
const MERIDIAN_LABEL_HEIGHT = 20;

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
            {y > MERIDIAN_LABEL_HEIGHT ? <line x2="100%" className="stroke-outline/35" /> : null}
            <text x={6} y={-5}>
              {y > labelMargin.y && y < clientHeight - labelMargin.y ? label : null}
            </text>
          </g>
        );
      })}
    </svg>
  );
}

export interface CalloutLayerProps {
  map: MapLibreMap;
  /** Most urgent first. */
  callouts: MapCallout[];
  /** The positions that a callout avoids covering. */
  markers: Coordinates[];
}

export function CalloutLayer({ map, callouts, markers }: CalloutLayerProps) {
  const bounds = useMapBounds(map);
  const isVisible = ({ lat, lon }: Coordinates) => bounds.contains([lon, lat]);
  const projectPosition = ({ lat, lon }: Coordinates) => map.project([lon, lat]);
  const visibleCallouts = callouts.filter(isVisible);
  // Among many markers it is not clear which one a label belongs to.
  if (visibleCallouts.length > MAX_CALLOUT_COUNT) return null;

  const positionedCallouts = layOutCallouts(
    visibleCallouts.map((callout) => ({ ...callout, ...projectPosition(callout) })),
    markers.filter(isVisible).map(projectPosition),
  );
  return (
    <div aria-hidden className="pointer-events-none absolute inset-0">
      {positionedCallouts.map(({ id, title, detail, x, y }) => (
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
