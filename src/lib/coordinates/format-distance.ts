import { localizeDecimalPoint } from '@/lib/text';
import type { Language } from '@/translations/languages';

import type { Coordinates } from './coordinates';
import { computeBearing, computeDistanceM } from './geodesic';

const compassPoints: Record<Language, string[]> = {
  en: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'],
  es: ['N', 'NE', 'E', 'SE', 'S', 'SO', 'O', 'NO'],
  fr: ['N', 'NE', 'E', 'SE', 'S', 'SO', 'O', 'NO'],
};

/** Below this distance a bearing is GPS noise. */
const MINIMUM_BEARING_DISTANCE_M = 5;

/** Returns three significant digits or whole units: `140 m`, `1.24 km`, `12.4 km`, `5853 km`. */
export function formatDistance(distanceM: number, language: Language): string {
  if (distanceM < 999.5) return `${Math.round(distanceM)} m`;
  const distanceKm = distanceM / 1000;
  const digits = distanceKm < 99.95 ? distanceKm.toPrecision(3) : distanceKm.toFixed(0);
  return `${localizeDecimalPoint(digits, language)} km`;
}

/** Returns the nearest of the eight compass points, such as `NE`. */
export function formatCompassPoint(bearing: number, language: Language): string {
  return compassPoints[language][Math.round(bearing / 45) % 8] ?? '';
}

/** Returns where `to` lies from `from`, such as `140 m NE`. */
export function formatDistanceAndBearing(
  from: Coordinates,
  to: Coordinates,
  language: Language,
): string {
  const distanceM = computeDistanceM(from, to);
  const distanceText = formatDistance(distanceM, language);
  if (distanceM < MINIMUM_BEARING_DISTANCE_M) return distanceText;
  return `${distanceText} ${formatCompassPoint(computeBearing(from, to), language)}`;
}

/** Returns an accuracy radius such as `±4 m`, rounded up so that it never claims too much. */
export function formatAccuracy(accuracyM: number, language: Language): string {
  return `±${formatDistance(Math.ceil(accuracyM), language)}`;
}
