import { IconButton } from '@manager/components/ui/button';
import { clsx } from 'clsx';
import { Maximize, Minus, Plus } from 'lucide-react';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';

import { type BaseMap, baseMaps } from '@/lib/map/base-maps';

const baseMapLabels: Record<BaseMap, string> = { street: 'Street', satellite: 'Satellite' };
const panelClasses = 'absolute flex rounded-[10px] border bg-surface shadow-md';

export function ZoomControls({ map, onFit }: { map: MapLibreMap; onFit: () => void }) {
  return (
    <div className={clsx(panelClasses, 'end-2.5 top-6 flex-col')}>
      <IconButton
        icon={Plus}
        label="Zoom in"
        onClick={(event) => map.zoomIn({}, { originalEvent: event.nativeEvent })}
      />
      <IconButton
        icon={Minus}
        label="Zoom out"
        onClick={(event) => map.zoomOut({}, { originalEvent: event.nativeEvent })}
      />
      <IconButton icon={Maximize} label="Show everything" onClick={onFit} />
    </div>
  );
}

/** For a map with a Mapbox token. It also reports tiles that fail to load. */
export function BaseMapControl({ map }: { map: MapLibreMap }) {
  const [selectedBaseMap, setSelectedBaseMap] = useState<BaseMap>('street');
  const [failedBaseMap, setFailedBaseMap] = useState<BaseMap | null>(null);

  useEffect(() => {
    for (const baseMap of baseMaps) {
      const visibility = baseMap === selectedBaseMap ? 'visible' : 'none';
      map.setLayoutProperty(baseMap, 'visibility', visibility);
    }
    const subscriptions = [
      map.on('error', (event) => {
        if ('sourceId' in event && event.sourceId === selectedBaseMap)
          setFailedBaseMap(selectedBaseMap);
      }),
      map.on('sourcedata', ({ sourceId, tile }) => {
        if (sourceId === selectedBaseMap && tile) setFailedBaseMap(null);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map, selectedBaseMap]);

  return (
    <div className={clsx(panelClasses, 'bottom-16 start-2.5 items-center p-1')}>
      {baseMaps.map((baseMap) => (
        <button
          key={baseMap}
          type="button"
          aria-pressed={baseMap === selectedBaseMap}
          className="h-10 rounded-lg px-3.5 font-semibold text-muted aria-pressed:bg-selected aria-pressed:text-on-selected"
          onClick={() => setSelectedBaseMap(baseMap)}
        >
          {baseMapLabels[baseMap]}
        </button>
      ))}
      {failedBaseMap === selectedBaseMap ? (
        <p role="status" className="px-2 font-medium text-caption text-warning">
          The base map did not load. Check the internet.
        </p>
      ) : null}
    </div>
  );
}
