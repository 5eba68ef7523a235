const exifTimePattern = /^([12]\d{3}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;
const offsetPattern = /^[+-]\d\d:\d\d$/;

/**
 * Returns the capture time in `exif` as UTC ISO 8601, or null when it has none that is valid. A time
 * without an offset is read in the device's time zone.
 */
export function readExifTime(exif: Record<string, unknown> | null | undefined): string | null {
  const match = exifTimePattern.exec(String(exif?.DateTimeOriginal));
  if (!match) return null;
  const [, year, month, day, time] = match;
  const offset = offsetPattern.exec(String(exif?.OffsetTimeOriginal))?.[0] ?? '';
  const instant = new Date(`${year}-${month}-${day}T${time}${offset}`);
  return Number.isNaN(instant.getTime()) ? null : instant.toISOString();
}
