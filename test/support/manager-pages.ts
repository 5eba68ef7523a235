import { expect, type Page } from '@playwright/test';

import type { SampleRecords } from '../../dev/sample-records';

export const listPagePaths = {
  overview: '/',
  worksites: '/worksites',
  forms: '/forms',
  waypoints: '/waypoints',
  tracks: '/tracks',
  markings: '/markings',
  photos: '/photos',
  chat: '/chat',
  members: '/members',
  incidents: '/incidents',
  account: '/account',
  'not-found': '/no-such-page',
};

export const guestPagePaths = {
  'sign-in': '/sign-in',
  'sign-up': '/sign-up',
  'forgot-password': '/forgot-password',
};

/** Returns the id of the first sample form of `templateId` at `worksiteId`. */
export function findFormId(records: SampleRecords, templateId: string, worksiteId: string): string {
  const form = records.forms.find(
    ({ payload }) => payload.templateId === templateId && payload.values.worksiteId === worksiteId,
  );
  if (!form) throw new Error(`No sample ${templateId} has worksiteId ${worksiteId}`);
  return form.recordId;
}

export function listDetailPagePaths(records: SampleRecords): Record<string, string> {
  const triagePath = `/forms/${findFormId(records, 'structure-triage', 'NZL01-0056')}`;
  return {
    worksite: '/worksites/nzl01-0049',
    'worksite-print': '/worksites/nzl01-0049/print',
    form: triagePath,
    'form-print': `${triagePath}/print`,
    waypoint: `/waypoints/${records.waypoints[0]?.recordId}`,
    track: `/tracks/${records.tracks[0]?.recordId}`,
    marking: `/markings/${records.markings.at(-1)?.recordId}`,
  };
}

export async function waitForPageContent(manager: Page): Promise<void> {
  await expect(manager.getByRole('heading', { level: 1 })).not.toHaveText('Sectormark');
  await expect(manager.getByRole('status').filter({ hasText: 'Loading' })).toHaveCount(0);
}
