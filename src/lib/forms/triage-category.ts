import type { TriageCategory } from '@/lib/worksites/types';

import { isNumber, isPositive } from './answer-checks';
import type { FormValues } from './template';

export type TriageReason =
  | 'liveUnanswered'
  | 'rescueTimeUnanswered'
  | 'liveUnder12Hours'
  | 'live12HoursOrMore'
  | 'missingReported'
  | 'missingUnknown'
  | 'deceasedOnly'
  | 'noVictims'
  | 'deceasedUnknown';

export interface TriageAssessment {
  reason: TriageReason;
  /** Undefined while the answers decide nothing. */
  suggested: TriageCategory | undefined;
  allowed: readonly TriageCategory[];
  /** The category waits for a required answer, which carries the validation error instead. */
  isPending: boolean;
}

/** The keys of the answers that `assessTriage` reads. */
export const triageInputKeys = [
  'confirmedLiveCount',
  'isRescueUnder12Hours',
  'missingCount',
  'deceasedCount',
];

const categoriesWithoutLiveVictims = ['C', 'D', 'none'] as const;

function findTriageRule(values: FormValues): Omit<TriageAssessment, 'isPending'> {
  const { confirmedLiveCount, isRescueUnder12Hours, missingCount, deceasedCount } = values;
  if (isPositive(confirmedLiveCount)) {
    if (typeof isRescueUnder12Hours !== 'boolean') {
      return { reason: 'rescueTimeUnanswered', suggested: undefined, allowed: ['A', 'B'] };
    }
    return isRescueUnder12Hours
      ? { reason: 'liveUnder12Hours', suggested: 'A', allowed: ['A'] }
      : { reason: 'live12HoursOrMore', suggested: 'B', allowed: ['B'] };
  }
  if (isPositive(missingCount))
    return { reason: 'missingReported', suggested: 'C', allowed: ['C'] };

  const allowed = categoriesWithoutLiveVictims;
  if (missingCount !== 0) return { reason: 'missingUnknown', suggested: 'C', allowed };
  if (isPositive(deceasedCount)) return { reason: 'deceasedOnly', suggested: 'D', allowed };
  if (deceasedCount === 0) return { reason: 'noVictims', suggested: 'none', allowed };
  return { reason: 'deceasedUnknown', suggested: undefined, allowed };
}

/** Applies the INSARAG triage rules to the victim counts in `values`. */
export function assessTriage(values: FormValues): TriageAssessment {
  const rule = findTriageRule(values);
  if (!isNumber(values.confirmedLiveCount)) {
    return { ...rule, reason: 'liveUnanswered', suggested: undefined, isPending: true };
  }
  return { ...rule, isPending: rule.reason === 'rescueTimeUnanswered' };
}
