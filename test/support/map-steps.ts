import { expect, type Locator, type Page } from '@playwright/test';

import type { Coordinates } from '@/lib/coordinates/coordinates';
import type { MapFeatureKind } from '@/lib/map/layer-data';

import type { MapElement } from '../../dev/map/maplibre-view';

export interface RenderedMarker extends Coordinates {
  kind: MapFeatureKind;
  id: string;
  /** A waypoint's icon id, `triage-a` to `triage-d`, or `form`. */
  symbolId: string;
  isDimmed: boolean;
}

const longPressMs = 700;

/** Finds the map in front. Maps of the screens under it stay in the page. */
export function getMap(phone: Page): Locator {
  return phone.getByTestId('map').filter({ visible: true }).last();
}

/** Waits until the map stands still and has drawn its current data. */
export async function waitForMap(phone: Page): Promise<void> {
  function isIdle(element: MapElement): boolean {
    const { map } = element;
    return Boolean(
      map?.loaded() && !map.isMoving() && !element.querySelector('[data-pending-source]'),
    );
  }
  await expect.poll(() => getMap(phone).evaluate(isIdle), { intervals: [100] }).toBe(true);
}

function queryLayers(phone: Page, layerIds: string[]) {
  return getMap(phone).evaluate(
    ({ map }: MapElement, layers) =>
      (map?.queryRenderedFeatures({ layers }) ?? []).map(({ geometry, properties }) => ({
        properties,
        position: geometry.type === 'Point' ? geometry.coordinates : [],
      })),
    layerIds,
  );
}

/** Returns the markers in view whose image is drawn. Use it with `expect.poll`. */
export async function listRenderedMarkers(phone: Page): Promise<RenderedMarker[]> {
  const features = await queryLayers(phone, ['markersSymbol', 'liveVictimMarkersSymbol']);
  return features.map(({ properties, position: [lon = NaN, lat = NaN] }) => {
    const { kind, id, symbolId, isDimmed } = properties;
    return { kind, id, symbolId, isDimmed, lat, lon };
  });
}

/** Returns the marker count of each cluster in view. Use it with `expect.poll`. */
export async function listRenderedClusterSizes(phone: Page): Promise<number[]> {
  const features = await queryLayers(phone, ['markersCluster']);
  return features.map(({ properties }) => properties.point_count);
}

/** Moves the camera as a drag and a pinch would. */
export async function moveMap(phone: Page, center: Coordinates, zoom: number): Promise<void> {
  await waitForMap(phone);
  await getMap(phone).evaluate(
    ({ map }: MapElement, camera) => void map?.fire('wheel').jumpTo(camera),
    { center, zoom },
  );
  await waitForMap(phone);
}

/** Taps the map at `point`, which must be in view and clear of the controls. */
export async function tapMap(phone: Page, point: Coordinates, holdMs = 0): Promise<void> {
  await waitForMap(phone);
  const position = await getMap(phone).evaluate(
    ({ map }: MapElement, { lat, lon }) => {
      const { x = NaN, y = NaN } = map?.project([lon, lat]) ?? {};
      return { x, y };
    },
    { lat: point.lat, lon: point.lon },
  );
  await getMap(phone).click({ position, delay: holdMs });
}

export async function longPressMap(phone: Page, point: Coordinates): Promise<void> {
  await tapMap(phone, point, longPressMs);
}
