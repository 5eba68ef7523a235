/** Returns text such as `42 s` or `5 min`; both units are the same in every language we have. */
export function formatWait(seconds: number): string {
  return seconds <= 60 ? `${seconds} s` : `${Math.ceil(seconds / 60)} min`;
}
