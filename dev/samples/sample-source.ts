import type { PhotoReference } from '@/api/generated/schema';
import type { Coordinates } from '@/lib/coordinates/coordinates';
import { computeDestination } from '@/lib/coordinates/geodesic';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';

import { createSeededRandom } from '../seeded-random';

export const sampleOrigin: Coordinates = { lat: 36.2025, lon: 36.1606 };
export const samplePhotoSize = { width: 1024, height: 768 };

const SITE_UTC_OFFSET_HOURS = 3;
/** The streets of Antakya run about this far clockwise from north. */
export const STREET_BEARING = 14;

/** Repeatable choices, ids and times for one set of sample records. */
export interface SampleSource {
  /** Returns an integer from `min` to `max`, both included. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
  pickChance(probability: number): boolean;
  createId(): string;
  /** Returns the UTC instant `ageMinutes` before the reference time. */
  getInstant(ageMinutes: number): string;
  /** Returns the same instant with the site's UTC offset. */
  getSiteInstant(ageMinutes: number): string;
  createPhotos(photoCount: number, ageMinutes: number): PhotoReference[];
}

export function createSampleSource(seed: number, nowMs: number): SampleSource {
  const random = createSeededRandom(seed);
  const pickInteger = (min: number, max: number) => min + Math.floor(random() * (max - min + 1));
  const getInstant = (ageMinutes: number) => new Date(nowMs - ageMinutes * MINUTE_MS).toISOString();
  const createId = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => pickInteger(0, 15).toString(16));

  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)] ?? items[0],
    pickChance: (probability) => random() < probability,
    createId,
    getInstant,
    getSiteInstant(ageMinutes) {
      const siteClock = new Date(nowMs - ageMinutes * MINUTE_MS + SITE_UTC_OFFSET_HOURS * HOUR_MS);
      return `${siteClock.toISOString().slice(0, 19)}+0${SITE_UTC_OFFSET_HOURS}:00`;
    },
    createPhotos: (photoCount, ageMinutes) =>
      Array.from({ length: photoCount }, () => ({
        id: createId(),
        ...samplePhotoSize,
        takenAt: getInstant(ageMinutes + 1),
      })),
  };
}

/** Returns the position `eastM` and `northM` from `sampleOrigin`, measured along the streets. */
export function getStreetPosition(eastM: number, northM: number): Coordinates {
  const bearing = STREET_BEARING + (Math.atan2(eastM, northM) * 180) / Math.PI;
  const { lat, lon } = computeDestination(sampleOrigin, bearing, Math.hypot(eastM, northM));
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

/** Returns the fields that every upsert of a new record has. */
export function createEnvelope(source: SampleSource) {
  return { operation: 'upsert', recordId: source.createId(), revision: 1 } as const;
}
