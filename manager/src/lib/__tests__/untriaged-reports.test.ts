import type { Change } from '@/api/generated/schema';

import { createPositionEast, createTriage } from '../../../../test/support/worksite-forms';
import { listUntriagedReports } from '../untriaged-reports';
import {
  createAnnotationChange,
  createFormChange,
  createSnapshot,
  createWaypointChange,
} from './changes';

function listTitles(...changes: Change[]): string[] {
  return listUntriagedReports(createSnapshot(...changes)).map(({ title }) => title);
}

describe('listUntriagedReports', () => {
  const liveTriage = createFormChange(createTriage({ confirmedLiveCount: 1, triageCategory: 'A' }));
  const victimWaypoint = createWaypointChange('sar-victim-confirmed');

  it('lists a victim waypoint far from every live count', () => {
    const farWaypoint = createWaypointChange('sar-victim-confirmed', createPositionEast(80));

    expect(listTitles(liveTriage, farWaypoint)).toEqual(['Voice heard']);
  });

  it('lists a victim waypoint at a worksite that reports nobody alive', () => {
    expect(listTitles(createFormChange(createTriage()), victimWaypoint)).toEqual(['Voice heard']);
  });

  it('leaves out a victim waypoint at a worksite with a live count', () => {
    expect(listTitles(liveTriage, victimWaypoint)).toEqual([]);
  });

  it('leaves out a resolved waypoint', () => {
    const annotation = createAnnotationChange(victimWaypoint.recordId, 'resolved');

    expect(listTitles(victimWaypoint, annotation)).toEqual([]);
  });

  it('lists only the live rows of a sector assessment that have no worksite', () => {
    const worksites = [
      { worksiteId: 'NZL01-0056', possibleVictims: 'confirmedAlive' },
      { worksiteId: 'NZL01-0057', possibleVictims: 'confirmedAlive' },
      { worksiteId: 'NZL01-0058', possibleVictims: 'unknown' },
    ];
    const assessment = createFormChange(createTriage(), {
      templateId: 'sector-assessment',
      values: { worksites },
    });

    expect(listTitles(liveTriage, assessment)).toEqual(['NZL01-0057']);
  });
});
