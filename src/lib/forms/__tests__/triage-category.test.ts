import { assessTriage } from '../triage-category';

const unknown = undefined;

it.each([
  { live: 2, isUnder12: true, missing: 0, deceased: 0, suggested: 'A', reason: 'liveUnder12Hours' },
  { live: 2, isUnder12: false, missing: 9, suggested: 'B', reason: 'live12HoursOrMore' },
  { live: 2, missing: 9, suggested: unknown, reason: 'rescueTimeUnanswered' },
  { live: 0, missing: 1, deceased: 4, suggested: 'C', reason: 'missingReported' },
  { live: 0, deceased: 4, suggested: 'C', reason: 'missingUnknown' },
  { live: 0, missing: 0, deceased: 4, suggested: 'D', reason: 'deceasedOnly' },
  { live: 0, missing: 0, deceased: 0, suggested: 'none', reason: 'noVictims' },
  { live: 0, missing: 0, suggested: unknown, reason: 'deceasedUnknown' },
  { missing: 0, deceased: 0, suggested: unknown, reason: 'liveUnanswered' },
])('suggests $suggested for $reason', ({ live, isUnder12, missing, deceased, ...expected }) => {
  const assessment = assessTriage({
    confirmedLiveCount: live,
    isRescueUnder12Hours: isUnder12,
    missingCount: missing,
    deceasedCount: deceased,
  });

  expect(assessment).toMatchObject(expected);
});

it('treats an unreadable missing count as unknown, not as 0', () => {
  const values = { confirmedLiveCount: 0, missingCount: '1,2', deceasedCount: 0 };

  expect(assessTriage(values).suggested).toBe('C');
});
