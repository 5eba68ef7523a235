/** Returns null where geodesy rejects a position, a zone, a square or a northing. */
export function catchRangeError<Result>(compute: () => Result): Result | null {
  try {
    return compute();
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
