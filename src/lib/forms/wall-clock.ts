import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { toOffsetIsoString } from '@/lib/time';

// A picker works in the device's time zone. A time that was saved with another UTC offset is
// edited as the clock at the site showed it, and keeps that offset.

/** Returns the UTC offset of `offsetIsoString`, such as `+05:45`, unless it is the device's. */
export function getForeignOffset(offsetIsoString: string): string | null {
  const offset = /[+-]\d\d:\d\d$/.exec(offsetIsoString)?.[0];
  return offset && offset !== format(offsetIsoString, 'xxx') ? offset : null;
}

/** Returns the date whose local fields a picker shows for `offsetIsoString`. */
export function toPickerDate(offsetIsoString: string): Date {
  const isForeign = getForeignOffset(offsetIsoString) !== null;
  return parseISO(isForeign ? offsetIsoString.slice(0, 16) : offsetIsoString);
}

/** Returns the value that replaces `previousValue` after the user picked `pickerDate`. */
export function fromPickerDate(pickerDate: Date, previousValue: string | undefined): string {
  const foreignOffset = previousValue && getForeignOffset(previousValue);
  return foreignOffset
    ? format(pickerDate, "yyyy-MM-dd'T'HH:mm:ss") + foreignOffset
    : toOffsetIsoString(pickerDate);
}
