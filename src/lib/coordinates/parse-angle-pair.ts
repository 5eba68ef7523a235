import { areCoordinatesInRange, type Coordinates } from './coordinates';

interface Angle {
  degrees: number;
  /** Null when no hemisphere letter or label names the axis. */
  axis: 'lat' | 'lon' | null;
  /** 1 for decimal degrees, 2 with minutes, 3 with seconds. */
  componentCount: number;
  hasDegreeMark: boolean;
}

const numberSource = String.raw`(\d+(?:\.\d+)?)`;
const anglePattern = new RegExp(
  String.raw`^(?:(LAT|LON)[ :=]*)?([NSEW])? ?([+-])? ?` +
    String.raw`${numberSource}(?: ?°)?` +
    String.raw`(?:(?: ?[°:] ?|[ -])${numberSource}(?: ?')?` +
    String.raw`(?:(?: ?[':] ?|[ -])${numberSource}(?: ?")?)?)?` +
    String.raw`[ ,]?([NSEW])?$`,
);
const separatorPattern = /^[,;/|] ?|^ [,;/|] ?/;

/** Rewrites words and letters as the labels, hemisphere letters and marks of `anglePattern`. */
function normalizeWords(text: string): string {
  return text
    .replace(/"?\bLAT(?:ITUDE?)?(?![A-Z])[".]?/g, 'LAT')
    .replace(/"?\b(?:LON(?:G(?:ITUDE?)?)?|LNG)(?![A-Z])[".]?/g, 'LON')
    .replace(/NORTH|NORTE|NORD/g, 'N')
    .replace(/SOUTH|SUR|SUD/g, 'S')
    .replace(/WEST|OESTE|OUEST/g, 'W')
    .replace(/EAST|ESTE?/g, 'E')
    .replace(/(\d) ?(?:DEG(?:REES?)?|D|\*)/g, '$1°')
    .replace(/(\d) ?M ?([\d.,]+) ?S/g, '$1\'$2"')
    .replace(/(\d) ?(?:MIN(?:UTES?)?|M)/g, "$1'")
    .replace(/(\d) ?SEC(?:ONDS?)?/g, '$1"');
}

/** Splits the aviation and NMEA forms, `DDMM.M` and `DDMMSS`, with `DDD` for a longitude. */
function splitPackedAngle(digits: string, axis: 'lat' | 'lon'): string[] {
  const pattern =
    axis === 'lat' ? /^(\d\d)(\d\d)(\d\d)?(\.\d+)?$/ : /^(\d{3})(\d\d)(\d\d)?(\.\d+)?$/;
  const [, degrees, minutes, seconds, fraction = ''] = pattern.exec(digits) ?? [];
  if (!degrees || !minutes) return [digits];
  return seconds ? [degrees, minutes, seconds + fraction] : [degrees, minutes + fraction];
}

function parseAngle(text: string): Angle | null {
  const match = anglePattern.exec(text);
  if (!match) return null;
  const [, label, prefix, sign, degreesText = '', minutesText, secondsText, suffix] = match;
  const hemisphere = prefix ?? suffix;
  // "-33 S" may be south or a double negative.
  if ((prefix && suffix) || (sign && hemisphere)) return null;

  const hemisphereAxis = hemisphere ? ('NS'.includes(hemisphere) ? 'lat' : 'lon') : null;
  const labelAxis = label ? (label === 'LAT' ? 'lat' : 'lon') : null;
  if (hemisphereAxis && labelAxis && hemisphereAxis !== labelAxis) return null;

  const components =
    hemisphereAxis && !minutesText
      ? splitPackedAngle(degreesText, hemisphereAxis)
      : [degreesText, minutesText, secondsText].filter((component) => component !== undefined);
  if (components.slice(0, -1).some((component) => component.includes('.'))) return null;
  const [degrees = 0, minutes = 0, seconds = 0] = components.map(Number);
  if (minutes >= 60 || seconds >= 60) return null;

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return {
    degrees: isNegative && magnitude > 0 ? -magnitude : magnitude,
    axis: hemisphereAxis ?? labelAxis,
    componentCount: components.length,
    hasDegreeMark: text.includes('°'),
  };
}

function combineAngles(first: Angle, second: Angle): Coordinates | null {
  const isLatitudeFirst = first.axis === 'lat' && second.axis === 'lon';
  const isLongitudeFirst = first.axis === 'lon' && second.axis === 'lat';
  // Without letters both angles must share a notation, or "36° 12" would be read as a pair.
  const isUnlabeledPair =
    !first.axis &&
    !second.axis &&
    first.componentCount === second.componentCount &&
    first.hasDegreeMark === second.hasDegreeMark;
  if (!isLatitudeFirst && !isLongitudeFirst && !isUnlabeledPair) return null;
  const [latitude, longitude] = isLongitudeFirst ? [second, first] : [first, second];
  const coordinates = { lat: latitude.degrees, lon: longitude.degrees };
  return areCoordinatesInRange(coordinates) ? coordinates : null;
}

/** Returns the result of every way to cut `text` into two valid angles. */
function listReadings(text: string): Coordinates[] {
  const readings: Coordinates[] = [];
  for (let index = 1; index < text.length; index++) {
    // A hyphen between digits joins components, as in 38-53-51.
    if (/^\d[\d-]$/.test(text.slice(index - 1, index + 1))) continue;
    const first = parseAngle(text.slice(0, index));
    const second = first && parseAngle(text.slice(index).replace(separatorPattern, '').trim());
    const coordinates = first && second && combineAngles(first, second);
    if (coordinates) readings.push(coordinates);
  }
  return readings;
}

/**
 * Parses an upper-case latitude and longitude in decimal degrees, DDM or DMS. Returns null unless
 * every reading of the text, with decimal points or decimal commas, gives the same position.
 */
export function parseAnglePair(text: string): Coordinates | null {
  // "36,20" may be one angle with a decimal comma, and "36 20" one angle with minutes.
  if (/^[+-]?\d+[, ]\d+$/.test(text)) return null;
  const normalizedText = normalizeWords(text);
  const readings = listReadings(normalizedText);
  if (!normalizedText.includes('.') && /\d,\d/.test(normalizedText)) {
    readings.push(...listReadings(normalizedText.replace(/(\d),(?=\d)/g, '$1.')));
  }
  const [first] = readings;
  if (!first) return null;
  return readings.every(({ lat, lon }) => lat === first.lat && lon === first.lon) ? first : null;
}
