import { Card } from '@manager/components/ui/card';
import { CopyButton } from '@manager/components/ui/copy-button';
import { useMemo } from 'react';

import { formatCoordinates, formatGridReference } from '@/lib/coordinates/format-coordinates';
import { computeBounds } from '@/lib/map/camera';
import { buildMarkerData, type MapMarker } from '@/lib/map/layer-data';

import { MapView } from './map-view';

interface LocationCardProps extends Pick<MapMarker, 'kind' | 'lat' | 'lon' | 'symbolId'> {
  mapClassName?: string;
}

function CoordinateRow({ name, text }: { name: string; text: string }) {
  return (
    <div className="flex items-center gap-3 border-t pe-1 ps-4">
      <span className="w-16 text-muted">{name}</span>
      <span className="flex-1 font-medium tabular-nums">{text}</span>
      <CopyButton text={text} name={`${name} position`} />
    </div>
  );
}

/** One record on a map, with its position as coordinates to copy. */
export function LocationCard({
  kind,
  lat,
  lon,
  symbolId,
  mapClassName = 'h-64',
}: LocationCardProps) {
  const mapProps = useMemo(() => {
    const marker = { kind, id: kind, lat, lon, symbolId, hasLiveVictims: false, isDimmed: false };
    return { layerData: buildMarkerData([marker]), bounds: computeBounds([marker]) };
  }, [kind, lat, lon, symbolId]);
  const gridReference = formatGridReference({ lat, lon }, 'mgrs');

  return (
    <Card isFlush>
      <MapView className={`rounded-b-none border-0 ${mapClassName}`} {...mapProps} />
      <CoordinateRow name="WGS84" text={formatCoordinates({ lat, lon }, 'decimal')} />
      {gridReference ? <CoordinateRow name="MGRS" text={gridReference} /> : null}
    </Card>
  );
}
