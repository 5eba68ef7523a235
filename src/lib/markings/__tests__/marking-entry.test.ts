import { buildWorksites } from '@/lib/worksites/build-worksites';
import type { WorksiteForm } from '@/lib/worksites/types';

import {
  createClosingReport,
  createPositionEast,
  createReport,
  createSiteTime,
  createTriage,
} from '../../../../test/support/worksite-forms';
import { canStrikeCount, restoreStruckCount, strikeCount } from '../entry-content';
import { toggleHazardWord } from '../hazard-words';
import { createBlankEntry, loadMarking, type MarkingEntry } from '../marking-entry';
import {
  attachEntry,
  findMarkingSite,
  isMarkingOfWorksite,
  isMarkingOutdated,
  type MarkingSite,
  prefillEntry,
} from '../marking-site';
import { completeEntry, validateEntry } from '../validate-entry';
import { clearanceMarking, searchMarking, victimMarking, worksiteMarking } from './marking-samples';

const blankEntry = createBlankEntry('search', 'NZL01', Date.parse('2027-01-10T11:32:45Z'));
const unknownSite: MarkingSite = { worksites: [], form: null };

function createEntry(fields: Partial<MarkingEntry>): MarkingEntry {
  return { ...blankEntry, ...fields };
}

function createSite(...forms: WorksiteForm[]): MarkingSite {
  return findMarkingSite(buildWorksites(forms), null, 'NZL01-0056');
}

describe('validateEntry', () => {
  it('accepts a new search marking as it is', () => {
    expect(validateEntry(blankEntry, unknownSite)).toEqual({});
  });

  it.each<[Partial<MarkingEntry>, object]>([
    [{ timeOut: '2027-01-10T11:31:00+00:00' }, { timeOut: 'timeOutBeforeTimeIn' }],
    [{ teamIdLabel: '  ' }, { teamIdLabel: 'teamIdRequired' }],
    [{ hazards: 'x'.repeat(121) }, { hazards: 'tooLong' }],
    [{ liveCountText: '1,2' }, { liveCountText: 'invalidCount' }],
    [{ deadCountText: '-1' }, { deadCountText: 'invalidCount' }],
    [{ deadCountText: '10000' }, { deadCountText: 'invalidCount' }],
    [{ kind: 'worksite' }, { worksiteId: 'worksiteIdRequired' }],
    [
      {
        kind: 'worksite',
        worksiteId: 'C-5',
        asrRows: [{ teamIdLabel: '', asrLevel: 2, completedAt: createSiteTime('09:00') }],
      },
      { 'asrRows.0': 'teamIdRequired' },
    ],
    [
      { kind: 'victim', liveVictims: { struckCounts: [2], text: '' } },
      { liveVictims: 'remainderRequired' },
    ],
    [{ kind: 'clearance' }, { letter: 'letterRequired' }],
  ])('rejects %j with %j', (fields, expectedErrors) => {
    expect(validateEntry(createEntry(fields), unknownSite)).toEqual(expectedErrors);
  });

  it('accepts a time out in the same minute as the time in', () => {
    const entry = createEntry({ timeOut: '2027-01-10T11:32:00+00:00' });
    expect(validateEntry(entry, unknownSite)).toEqual({});
  });

  it('ignores the time out while the team is inside', () => {
    const entry = createEntry({ hasExited: false, timeOut: '2020-01-01T00:00:00+00:00' });
    expect(validateEntry(entry, unknownSite)).toEqual({});
  });

  it('ignores the fields of another kind', () => {
    expect(validateEntry(createEntry({ kind: 'victim', teamIdLabel: '' }), unknownSite)).toEqual(
      {},
    );
  });
});

describe('clearance', () => {
  const entry = createEntry({ kind: 'clearance', letter: 'C' });
  const refusal = { letter: 'clearanceRefused' };

  it.each([{ confirmedLiveCount: 1 }, { missingCount: 1 }])('is refused with %j', (values) => {
    expect(validateEntry(entry, createSite(createTriage(values)))).toEqual(refusal);
  });

  it('is refused for a draft form with missing persons', () => {
    const form = { ...createTriage({ missingCount: 3 }), state: 'draft' };
    expect(validateEntry(entry, findMarkingSite([], form, ''))).toEqual(refusal);
  });

  it('is refused when either of two worksites with the ID has victims', () => {
    const farTriage = createTriage({ missingCount: 2, position: createPositionEast(300) });
    expect(validateEntry(entry, createSite(createTriage(), farTriage))).toEqual(refusal);
  });

  it('is refused for a plain number that has victims in some sector', () => {
    const worksites = buildWorksites([
      createTriage({ worksiteId: '7', sector: 'B', missingCount: 2 }),
    ]);
    expect(validateEntry(entry, findMarkingSite(worksites, null, '7'))).toEqual(refusal);
  });

  it('is allowed once a report gives 0 for both', () => {
    const triage = createTriage({ confirmedLiveCount: 1, missingCount: 1 });
    const worksites = buildWorksites([
      triage,
      createReport({ liveContactCount: 0, missingCount: 0 }),
    ]);
    expect(validateEntry(entry, findMarkingSite(worksites, triage, 'NZL01-0056'))).toEqual({});
  });
});

describe('no-further-work line', () => {
  const entry = createEntry({ kind: 'worksite', worksiteId: 'NZL01-0056' });

  it.each([
    ['no form', false, []],
    ['further work required', false, [createClosingReport({ isFurtherWorkRequired: true })]],
    ['no further work required', true, [createClosingReport()]],
    [
      'a live victim still reported',
      false,
      [createTriage({ confirmedLiveCount: 1 }), createClosingReport()],
    ],
  ])('with %s is %s', (_, isNoFurtherWork, forms) => {
    expect(completeEntry(entry, createSite(...forms))).toMatchObject({ isNoFurtherWork });
  });
});

describe('prefillEntry', () => {
  const triage = createTriage({
    confirmedLiveCount: 2,
    deceasedCount: 1,
    triageCategory: 'A',
    hazards: ['gas', 'fallingDebris'],
  });

  it('fills the ID, hazards and category, and no count or letter', () => {
    expect(prefillEntry(blankEntry, createSite(triage))).toEqual({
      ...blankEntry,
      worksiteId: 'NZL01-0056',
      hazards: 'GAS, FALLING DEBRIS',
      triageCategory: 'A',
      asrRows: [{ teamIdLabel: 'NZL01', asrLevel: 2, completedAt: createSiteTime('09:00') }],
    });
  });

  it('adds a row for each report whose assignment is complete', () => {
    const site = createSite(triage, createReport(), createClosingReport({ asrLevel: 'asr4' }));
    expect(prefillEntry(blankEntry, site).asrRows.map(({ asrLevel }) => asrLevel)).toEqual([2, 4]);
  });

  it('fills from a draft as from the finished form', () => {
    const draftSite = findMarkingSite([], { ...triage, state: 'draft' }, '');
    expect(prefillEntry(blankEntry, draftSite)).toEqual({
      ...prefillEntry(blankEntry, createSite(triage)),
      formId: triage.id,
    });
  });

  it("drops one building's prefill when the marking moves to another's form", () => {
    const otherTriage = createTriage({ worksiteId: 'C-6', teamIdLabel: 'AUS01' });
    const otherSite = findMarkingSite(buildWorksites([otherTriage]), otherTriage, '');
    const entry = prefillEntry(blankEntry, createSite(triage));
    expect(attachEntry(entry, createSite(triage), otherSite)).toEqual(
      prefillEntry(blankEntry, otherSite),
    );
  });

  it('keeps typed hazards when a form is attached later', () => {
    const site = findMarkingSite(buildWorksites([triage]), triage, '');
    expect(attachEntry(createEntry({ hazards: 'rats' }), unknownSite, site)).toMatchObject({
      formId: triage.id,
      hazards: 'rats',
    });
  });
});

describe('isMarkingOfWorksite', () => {
  const farTriage = createTriage({ position: createPositionEast(300) });
  const listMatches = (forms: WorksiteForm[], formId: string | null) => {
    const worksites = buildWorksites(forms);
    return worksites
      .filter((site) => isMarkingOfWorksite(worksites, site, { formId, worksiteId: 'nzl01 0056' }))
      .map(({ latestTriage }) => latestTriage);
  };

  it('matches by ID without a form', () => {
    expect(listMatches([farTriage], null)).toEqual([farTriage]);
  });

  it('matches only the worksite of its form when two share the ID', () => {
    expect(listMatches([createTriage(), farTriage], farTriage.id)).toEqual([farTriage]);
  });

  it('matches neither of two worksites that share the ID without a form', () => {
    expect(listMatches([createTriage(), farTriage], null)).toEqual([]);
  });
});

describe('isMarkingOutdated', () => {
  const liveSite = createSite(createTriage({ confirmedLiveCount: 1 }));

  it.each([clearanceMarking, { ...worksiteMarking, isNoFurtherWork: true }])(
    'holds for a closing $kind marking once a live victim is reported',
    (marking) => {
      expect(isMarkingOutdated(marking, liveSite)).toBe(true);
    },
  );

  it('does not hold for a clearance while nobody is reported', () => {
    expect(isMarkingOutdated(clearanceMarking, createSite(createTriage()))).toBe(false);
  });
});

describe('editing a saved marking', () => {
  it.each([
    searchMarking,
    { ...searchMarking, timeOut: null, liveCount: null, deadCount: null, complete: false },
    worksiteMarking,
    { ...victimMarking, liveCounts: [3, 1] },
    clearanceMarking,
  ])('keeps every field of a $kind marking, with the UTC offset of its times', (marking) => {
    const entry = loadMarking(blankEntry, marking, null);
    expect(completeEntry(entry, unknownSite)).toMatchObject(marking);
  });
});

describe('removing a victim', () => {
  const twoVictims = { struckCounts: [], text: '2' };

  it('strikes the count and writes the remainder', () => {
    expect(strikeCount(twoVictims)).toEqual({ struckCounts: [2], text: '1' });
  });

  it('can be undone', () => {
    expect(restoreStruckCount(strikeCount(twoVictims))).toEqual(twoVictims);
  });

  it.each([
    ['a blank count', { struckCounts: [], text: '' }],
    ['a count of 0', { struckCounts: [], text: '0' }],
    ['a full history', { struckCounts: [9, 8, 7], text: '6' }],
  ])('is not offered for %s', (_, victims) => {
    expect(canStrikeCount(victims)).toBe(false);
  });
});

describe('toggleHazardWord', () => {
  it('adds the word after typed text', () => {
    expect(toggleHazardWord('rats', 'GAS')).toBe('rats, GAS');
  });

  it('removes the word in any case, and not a phrase that contains it', () => {
    expect(toggleHazardWord('gas, gas main', 'GAS')).toBe('gas main');
  });
});
