import Mgrs, { Utm } from 'geodesy/mgrs.js';

import { catchRangeError } from './catch-range-error';
import { type Coordinates, wrapLongitude } from './coordinates';

const latitudeBands = 'CDEFGHJKLMNPQRSTUVWX';
const METERS_PER_DEGREE_OF_LATITUDE = 110_000;
/** MGRS row letters repeat at this interval of northing. */
const ROW_CYCLE_M = 2_000_000;

const mgrsPattern =
  /^(\d{1,2}) ?([C-HJ-NP-X]) ?([A-HJ-NP-Z]) ?([A-HJ-NP-V]) ?(\d+)(?:[ ,]+(\d+))?$/;
const utmPrefixPattern = /^(?:ZONE:? ?)?(\d{1,2}) ?(NORTH|SOUTH|[C-HJ-NP-X])[ ,;]*(.+)$/;
const utmNumberPatterns = [
  /^(0?\d{6}(?:\.\d+)?) ?M? ?E?[ ,;/]+(\d{1,8}(?:\.\d+)?) ?M? ?N?$/,
  /^E[: ]*(0?\d{6}(?:\.\d+)?)[ ,;/]+N[: ]*(\d{1,8}(?:\.\d+)?)$/,
];

function convertUtm(
  zone: number,
  hemisphere: 'N' | 'S',
  easting: number,
  northing: number,
): Coordinates | null {
  if (easting < 100_000 || easting > 900_000) return null;
  const point = catchRangeError(() => new Utm(zone, hemisphere, easting, northing).toLatLon());
  return point && { lat: point.lat, lon: wrapLongitude(point.lon) };
}

/** Converts a UTM reference, and returns null if it lies more than `toleranceM` outside `band`. */
function convertBandedUtm(
  reference: { zone: number; band: string; easting: number; northing: number },
  toleranceM: number,
): Coordinates | null {
  const { zone, band, easting, northing } = reference;
  const point = convertUtm(zone, band >= 'N' ? 'N' : 'S', easting, northing);
  if (!point) return null;
  const southLat = latitudeBands.indexOf(band) * 8 - 80;
  const northLat = southLat + (band === 'X' ? 12 : 8);
  const tolerance = toleranceM / METERS_PER_DEGREE_OF_LATITUDE;
  return point.lat >= southLat - tolerance && point.lat <= northLat + tolerance ? point : null;
}

/** Parses upper-case MGRS or USNG of 4 to 10 digits, and returns the center of its square. */
export function parseMgrs(text: string): Coordinates | null {
  const match = mgrsPattern.exec(text);
  if (!match) return null;
  const [, zone = '', band = '', column = '', row = '', firstGroup = '', secondGroup = ''] = match;
  if (secondGroup && secondGroup.length !== firstGroup.length) return null;
  const digits = firstGroup + secondGroup;
  const precision = digits.length / 2;
  if (![2, 3, 4, 5].includes(precision)) return null;

  const squareSizeM = 10 ** (5 - precision);
  const easting = (Number(digits.slice(0, precision)) + 0.5) * squareSizeM;
  const northing = (Number(digits.slice(precision)) + 0.5) * squareSizeM;
  const utm = catchRangeError(() =>
    new Mgrs(Number(zone), band, column, row, easting, northing).toUtm(),
  );
  if (!utm) return null;

  const reference = { zone: utm.zone, band, easting: utm.easting };
  // geodesy picks the row cycle on the central meridian, which is one cycle too far north for
  // squares at the southern corners of band E.
  return (
    convertBandedUtm({ ...reference, northing: utm.northing }, squareSizeM) ??
    convertBandedUtm({ ...reference, northing: utm.northing - ROW_CYCLE_M }, squareSizeM)
  );
}

/** Patagonia and the Falkland Islands: the only towns between 50° and 59° south. */
function isOnSouthernMainland({ lon }: Coordinates): boolean {
  return lon >= -76 && lon <= -57;
}

/**
 * Parses upper-case UTM with a latitude band or a hemisphere. `S` names both band S (32° to 40°
 * north) and the southern hemisphere. A northing that fits band S puts the southern reading in the
 * Southern Ocean, so the band applies; where that reading could be on land, the text is refused.
 */
export function parseUtm(text: string): Coordinates | null {
  const [, zoneText, designator, numbersText = ''] = utmPrefixPattern.exec(text) ?? [];
  const numbers = utmNumberPatterns.map((pattern) => pattern.exec(numbersText)).find(Boolean);
  if (!designator || !numbers) return null;
  const [zone, easting, northing] = [Number(zoneText), Number(numbers[1]), Number(numbers[2])];

  if (designator === 'N' || designator === 'NORTH') return convertUtm(zone, 'N', easting, northing);
  if (designator === 'SOUTH') return convertUtm(zone, 'S', easting, northing);
  const bandReading = convertBandedUtm({ zone, band: designator, easting, northing }, 100);
  if (designator !== 'S') return bandReading;

  const southernReading = convertUtm(zone, 'S', easting, northing);
  if (!bandReading) return southernReading;
  return southernReading && isOnSouthernMainland(southernReading) ? null : bandReading;
}
