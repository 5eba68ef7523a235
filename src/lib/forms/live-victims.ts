import { isPositive, readRows } from './answer-checks';
import type { FormValues } from './template';

/** Whether a form reports someone alive. It reads keys, so it needs no template version. */
export function hasLiveVictims(values: FormValues): boolean {
  return (
    isPositive(values.confirmedLiveCount) ||
    isPositive(values.liveContactCount) ||
    values.condition === 'live' ||
    readRows(values.worksites).some((row) => row.possibleVictims === 'confirmedAlive')
  );
}
