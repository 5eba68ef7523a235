const monthAbbreviations = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
const localTimePattern = /^\d{4}-(\d{2})-(\d{2})T(\d{2}:\d{2})/;

// A marking shows the local time at the site to every reader, so both functions read the digits
// of `time` and never convert it. The text is the same in every language.

/** `05 OCT` */
export function formatPaintedDate(time: string): string {
  const [, month, day] = localTimePattern.exec(time) ?? [];
  const monthAbbreviation = monthAbbreviations[Number(month) - 1];
  return monthAbbreviation ? `${day} ${monthAbbreviation}` : '';
}

/** `14:20` */
export function formatPaintedTime(time: string): string {
  return localTimePattern.exec(time)?.[3] ?? '';
}
