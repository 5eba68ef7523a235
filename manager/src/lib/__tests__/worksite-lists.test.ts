import { buildWorksites } from '@/lib/worksites/build-worksites';
import type { Worksite } from '@/lib/worksites/types';

import {
  createClosingReport,
  createReport,
  createTriage,
} from '../../../../test/support/worksite-forms';
import { filterWorksites, selectPriorityWorksites, sortWorksites } from '../worksite-lists';

const liveValues = { confirmedLiveCount: 1, triageCategory: 'B' };

function getIds(worksites: Worksite[]): string[] {
  return worksites.map(({ worksiteId }) => worksiteId);
}

describe('selectPriorityWorksites', () => {
  it('never cuts off a worksite with someone alive', () => {
    const triages = Array.from({ length: 80 }, (_, index) =>
      createTriage({ worksiteId: `S-${index}`, ...(index < 45 ? liveValues : {}) }),
    );

    expect(selectPriorityWorksites(buildWorksites(triages))).toHaveLength(45);
  });

  it('puts a worksite that was closed with a live count first', () => {
    const worksites = buildWorksites([
      createTriage({ worksiteId: 'OPEN', ...liveValues }),
      createTriage({ worksiteId: 'CLOSED', ...liveValues }),
      createClosingReport({ worksiteId: 'CLOSED' }),
    ]);

    expect(getIds(selectPriorityWorksites(worksites))).toEqual(['CLOSED', 'OPEN']);
  });

  it('leaves out a worksite that was closed with nobody alive', () => {
    const worksites = buildWorksites([createTriage(), createClosingReport()]);

    expect(selectPriorityWorksites(worksites)).toEqual([]);
  });
});

describe('filterWorksites', () => {
  it('finds a category C worksite with live contacts under category A', () => {
    const worksites = buildWorksites([createTriage(), createReport({ liveContactCount: 1 })]);

    expect(filterWorksites(worksites, { category: 'A' })).toHaveLength(1);
  });

  it('requires every filter to match', () => {
    const worksites = buildWorksites([
      createReport({ worksiteId: 'BOTH', teamIdLabel: 'AUS01', liveContactCount: 1 }),
      createReport({ worksiteId: 'TEAM', teamIdLabel: 'AUS01' }),
      createReport({ worksiteId: 'LIVE', liveContactCount: 1 }),
    ]);

    const matches = filterWorksites(worksites, { team: 'AUS01', hasLiveVictims: true });

    expect(getIds(matches)).toEqual(['BOTH']);
  });
});

describe('sortWorksites', () => {
  it('sorts an unknown count between 0 and 1', () => {
    const worksites = buildWorksites([
      createTriage({ worksiteId: 'ZERO', missingCount: 0, ...liveValues }),
      createTriage({ worksiteId: 'UNKNOWN' }),
      createTriage({ worksiteId: 'ONE', missingCount: 1 }),
    ]);

    const sortedWorksites = sortWorksites(worksites, 'missing', 'descending');

    expect(getIds(sortedWorksites)).toEqual(['ONE', 'UNKNOWN', 'ZERO']);
  });
});
