import { computeDestination } from '@/lib/coordinates/geodesic';
import type { WorksiteForm, WorksitePosition } from '@/lib/worksites/types';

type Values = Record<string, unknown>;

export const sitePosition: WorksitePosition = { lat: 36.2025, lon: 36.1606 };

let formCount = 0;

/** A time on 10 January at the site, from `HH:mm`. */
export function createSiteTime(time: string, day = '2027-01-10'): string {
  return `${day}T${time}:00+03:00`;
}

export function createPositionEast(distanceM: number): WorksitePosition {
  return computeDestination(sitePosition, 90, distanceM);
}

function createForm(templateId: string, values: Values): WorksiteForm {
  formCount += 1;
  return {
    id: `form-${formCount}`,
    templateId,
    createdAt: '2027-01-10T00:00:00.000Z',
    values: { worksiteId: 'NZL01-0056', position: sitePosition, teamIdLabel: 'NZL01', ...values },
  };
}

export function createTriage(values: Values = {}): WorksiteForm {
  return createForm('structure-triage', {
    assessedAt: createSiteTime('09:00'),
    confirmedLiveCount: 0,
    triageCategory: 'C',
    ...values,
  });
}

export function createReport(values: Values = {}): WorksiteForm {
  return createForm('worksite-report', {
    reportedAt: createSiteTime('12:00'),
    asrLevel: 'asr3',
    isAssignmentComplete: false,
    ...values,
  });
}

export function createClosingReport(values: Values = {}): WorksiteForm {
  return createReport({ isAssignmentComplete: true, isFurtherWorkRequired: false, ...values });
}

export function createExtrication(values: Values = {}): WorksiteForm {
  return createForm('victim-extrication', {
    extricatedAt: createSiteTime('11:00'),
    victimNumber: 1,
    condition: 'live',
    ...values,
  });
}
