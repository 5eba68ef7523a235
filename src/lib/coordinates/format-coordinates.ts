import { LatLon } from 'geodesy/mgrs.js';

import { catchRangeError } from './catch-range-error';
import type { Coordinates } from './coordinates';

export const coordinateFormats = ['decimal', 'dms', 'ddm', 'utm', 'mgrs'] as const;

export type CoordinateFormat = (typeof coordinateFormats)[number];
export type AngleFormat = Exclude<CoordinateFormat, 'utm' | 'mgrs'>;

/** The count of last displayed digits in one degree. Each digit is about 1 to 3 m. */
const unitsPerDegree: Record<AngleFormat, number> = { decimal: 100_000, ddm: 60_000, dms: 36_000 };

function padNumber(value: number, fractionDigits: number): string {
  return `${value < 10 ? '0' : ''}${value.toFixed(fractionDigits)}`;
}

// The angle is rounded once, to whole units, so that a carry never yields 60 minutes or seconds.
function formatAngle(angle: number, format: AngleFormat, hemispheres: 'NS' | 'EW'): string {
  const totalUnits = Math.round(Math.abs(angle) * unitsPerDegree[format]);
  const hemisphere = hemispheres.charAt(angle < 0 && totalUnits > 0 ? 1 : 0);
  const degrees = Math.floor(totalUnits / unitsPerDegree[format]);
  const units = totalUnits % unitsPerDegree[format];
  switch (format) {
    case 'decimal':
      return `${degrees}.${String(units).padStart(5, '0')}° ${hemisphere}`;
    case 'ddm':
      return `${degrees}°${padNumber(units / 1000, 3)}′${hemisphere}`;
    case 'dms':
      return `${degrees}°${padNumber(Math.floor(units / 600), 0)}′${padNumber((units % 600) / 10, 1)}″${hemisphere}`;
  }
}

/** Returns `36.20250° N`, `36°12′09.0″N` or `36°12.150′N`. */
export function formatLatitude(lat: number, format: AngleFormat): string {
  return formatAngle(lat, format, 'NS');
}

/** Returns `0.29330° W`, `0°17′35.9″W` or `0°17.598′W`. */
export function formatLongitude(lon: number, format: AngleFormat): string {
  return formatAngle(lon, format, 'EW');
}

function formatSignedDegrees(angle: number): string {
  // Number() turns "-0.00000" into a zero that prints without a sign.
  return Number(angle.toFixed(5)).toFixed(5);
}

/** Returns the UTM or MGRS reference, or null in the polar regions and at longitude 180. */
export function formatGridReference(
  { lat, lon }: Coordinates,
  format: 'utm' | 'mgrs',
): string | null {
  return catchRangeError(() => {
    const utm = new LatLon(lat, lon).toUtm();
    const mgrs = utm.toMgrs();
    if (format === 'mgrs') return mgrs.toString();
    // Band S is in the northern hemisphere, and many programs read the letter as south.
    const letter = mgrs.band === 'S' ? 'N' : mgrs.band;
    return `${utm.zone}${letter} ${Math.floor(utm.easting)} ${Math.floor(utm.northing)}`;
  });
}

/**
 * Returns text that `parseCoordinates` reads back, the same in every language. Where the grid is
 * undefined, `utm` and `mgrs` fall back to decimal degrees.
 */
export function formatCoordinates(coordinates: Coordinates, format: CoordinateFormat): string {
  const { lat, lon } = coordinates;
  switch (format) {
    case 'decimal':
      return `${formatSignedDegrees(lat)}, ${formatSignedDegrees(lon)}`;
    case 'dms':
    case 'ddm':
      return `${formatLatitude(lat, format)} ${formatLongitude(lon, format)}`;
    case 'utm':
    case 'mgrs':
      return formatGridReference(coordinates, format) ?? formatCoordinates(coordinates, 'decimal');
  }
}
