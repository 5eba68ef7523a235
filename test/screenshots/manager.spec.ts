import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { samplePhotoSize } from '../../dev/samples/sample-source';
import { uploadMutations } from '../../dev/samples/upload-samples';
import {
  createFormUpsert,
  createSampleTeam,
  createUploadTarget,
  expect,
  test,
} from '../support/manager-fixtures';
import {
  guestPagePaths,
  listDetailPagePaths,
  listPagePaths,
  waitForPageContent,
} from '../support/manager-pages';

const MAP_DELAY_MS = 4000;

/** Writes `screenshots/manager/{name}-light.png` and `-dark.png`. */
async function capturePage(manager: Page, name: string) {
  await waitForPageContent(manager);
  await manager.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || image.getBoundingClientRect().top > window.innerHeight,
    ),
  );
  if ((await manager.locator('canvas').count()) > 0) await manager.waitForTimeout(MAP_DELAY_MS);
  for (const colorScheme of ['light', 'dark'] as const) {
    await manager.emulateMedia({ colorScheme });
    await expect(manager.locator('html')).toHaveAttribute('data-theme', colorScheme);
    await manager.screenshot({ path: `screenshots/manager/${name}-${colorScheme}.png` });
  }
}

async function capturePages(manager: Page, prefix: string, paths: Record<string, string>) {
  for (const [name, path] of Object.entries(paths)) {
    await manager.goto(path);
    await capturePage(manager, `${prefix}-${name}`);
  }
}

test('guest pages and Join Team', async ({ team, openManager }) => {
  await capturePages(await openManager(), 'guest', guestPagePaths);

  const applicant = await team.addApplicant('Luis Ortega');
  const manager = await openManager(applicant);
  await capturePage(manager, 'guest-pending');
  await team.updateMembership(applicant, {
    state: 'declined',
    declineReason: 'You are with NED01.',
  });
  await manager.reload();
  await capturePage(manager, 'guest-declined');
});

test('an empty incident', async ({ team, openManager }) => {
  await capturePages(await openManager(team.admin), 'empty', listPagePaths);
});

test('5,000 records', async ({ server, openManager }) => {
  const sizes = { minFormCount: 4400, waypointCount: 550, trackCount: 50 };
  const team = await createSampleTeam(server, sizes);
  await team.addApplicant('Luis Ortega');
  const paths = { ...listPagePaths, ...listDetailPagePaths(team.records) };

  await capturePages(await openManager(team.admin), 'large', paths);
});

test('a typical incident on a desktop and a tablet', async ({ sampleTeam, openManager }) => {
  const manager = await openManager(sampleTeam.admin);
  await capturePage(manager, 'typical-overview');
  await manager.getByRole('button', { name: 'Export' }).click();
  await capturePage(manager, 'typical-export');
  await manager.goto(listPagePaths.photos);
  await manager.getByRole('button', { name: /^Photo 1,/ }).click();
  await capturePage(manager, 'typical-photo-viewer');

  const { overview, worksites, forms, members } = listPagePaths;
  const { worksite = '', form = '' } = listDetailPagePaths(sampleTeam.records);
  await manager.setViewportSize({ width: 1024, height: 768 });
  await capturePages(manager, 'tablet-landscape', { overview });
  await manager.setViewportSize({ width: 768, height: 1024 });
  await capturePages(manager, 'tablet', { overview, worksites, forms, members, worksite, form });
});

test('flags, the exercise label and a lost connection', async ({ server, team, openManager }) => {
  const incident = { name: 'Spring drill', isExercise: true };
  await team.admin.sendRequest('POST', `/teams/${team.id}/incidents`, incident);
  const triage = createFormUpsert('structure-triage', {
    triageCategory: 'C',
    address: 'The long apartment block behind the covered market, second entrance. '.repeat(4),
  });
  const { position = '', worksiteId = '' } = triage.payload.values;
  triage.payload.photos = [
    { id: randomUUID(), ...samplePhotoSize, takenAt: triage.payload.createdAt },
  ];
  const extrications = [1, 2].map(() =>
    createFormUpsert('victim-extrication', { position, worksiteId }),
  );
  await uploadMutations(createUploadTarget(server, team, team.admin), [triage, ...extrications]);
  const { overview, forms } = listPagePaths;
  const manager = await openManager(team.admin);

  await capturePages(manager, 'flagged', { forms, form: `/forms/${triage.recordId}`, overview });
  await manager.context().setOffline(true);
  await expect(manager.getByText('Connection lost.')).toBeVisible();
  await capturePage(manager, 'connection-lost');
});
