import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createSampleRecords } from '../../dev/sample-records';
import { samplePhotoSize } from '../../dev/samples/sample-source';
import { uploadMutations } from '../../dev/samples/upload-samples';
import { createTeam } from '../../dev/team-setup';
import {
  createFormUpsert,
  createSampleTeam,
  createUploadTarget,
  expect,
  test as base,
} from '../support/manager-fixtures';
import {
  guestPagePaths,
  listDetailPagePaths,
  listPagePaths,
  waitForPageContent,
} from '../support/manager-pages';

const MAP_DELAY_MS = 4000;
const laptopViewport = { width: 1366, height: 768 };

const test = base.extend({
  openManager: async ({ openManager }, use) =>
    use(async (account, path) => {
      const manager = await openManager(account, path);
      await manager.setViewportSize(laptopViewport);
      return manager;
    }),
});

/** Writes `screenshots/manager/{name}-light.png` and `-dark.png`. */
async function captureThemes(manager: Page, name: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await manager.emulateMedia({ colorScheme });
    await expect(manager.locator('html')).toHaveAttribute('data-theme', colorScheme);
    await manager.screenshot({ path: `screenshots/manager/${name}-${colorScheme}.png` });
  }
}

async function capturePage(manager: Page, name: string) {
  await waitForPageContent(manager);
  await manager.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || image.getBoundingClientRect().top > window.innerHeight,
    ),
  );
  if ((await manager.locator('canvas').count()) > 0) await manager.waitForTimeout(MAP_DELAY_MS);
  await captureThemes(manager, name);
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
  const { overview, worksites, tracks } = listPagePaths;

  await capturePages(await openManager(team.admin), 'large', { overview, worksites, tracks });
});

test('a typical incident on a laptop', async ({ sampleTeam, openManager }) => {
  const { overview, forms, waypoints, markings, chat, photos } = listPagePaths;
  const manager = await openManager(sampleTeam.admin);
  await capturePages(manager, 'typical', {
    ...listDetailPagePaths(sampleTeam.records),
    overview,
    forms,
    waypoints,
    markings,
    chat,
    'chat-search': `${chat}?search=gas`,
    photos,
  });

  await manager.getByRole('button', { name: 'Export' }).click();
  await capturePage(manager, 'typical-export');
  await manager.keyboard.press('Escape');
  await manager.getByRole('button', { name: /^Photo 1,/ }).click();
  await capturePage(manager, 'typical-photo-viewer');
});

test('a typical incident on a tablet and a phone', async ({ sampleTeam, openManager }) => {
  const { overview, worksites, forms, waypoints, tracks, chat, members } = listPagePaths;
  const { worksite = '', form = '' } = listDetailPagePaths(sampleTeam.records);
  const manager = await openManager(sampleTeam.admin);
  await manager.setViewportSize({ width: 1024, height: 768 });
  await capturePages(manager, 'tablet-landscape', { overview });
  await manager.setViewportSize({ width: 768, height: 1024 });
  await capturePages(manager, 'tablet', { overview, forms, members, form });
  await manager.setViewportSize({ width: 390, height: 844 });
  const phonePaths = { overview, worksites, forms, waypoints, tracks, chat, members, worksite };
  await capturePages(manager, 'phone', phonePaths);
  await manager.goto(forms);
  await manager.getByRole('button', { name: 'Export' }).click();
  await capturePage(manager, 'phone-export');
});

test('loading and failed requests', async ({ sampleTeam, openManager }) => {
  const { overview, forms, chat } = listPagePaths;
  const teamApiPattern = '**/api/v1/teams/**';
  const manager = await openManager(sampleTeam.admin, '/account');

  // A handler that never answers leaves the request pending.
  await manager.route(teamApiPattern, () => undefined);
  for (const [name, path] of Object.entries({ overview, forms })) {
    await manager.goto(path);
    await expect(manager.getByRole('navigation', { name: 'Main' })).toBeVisible();
    await captureThemes(manager, `loading-${name}`);
  }

  await manager.route(teamApiPattern, (route) => route.abort());
  await capturePages(manager, 'error', { overview, forms, chat });
});

test('long names', async ({ server, openManager }) => {
  const longName = 'Maria de los Ángeles Fernández-Wolfeschlegelsteinhausen';
  const longText = 'The apartment block behind the covered market, east entrance';
  const team = await createTeam(server, {
    name: 'ESP01 Unidad Militar de Emergencias, Segundo Batallón Sevilla',
  });
  const author = await team.addMember(longName);
  await team.addApplicant(longName);
  const triage = createFormUpsert('structure-triage', {
    worksiteId: 'ESP01-SECTOR-NORTH-0056',
    address: longText,
    hazardNotes: longText,
  });
  const { waypoints, messages } = createSampleRecords({ waypointCount: 1 });
  for (const { payload } of waypoints)
    Object.assign(payload, { name: longText, note: `${longText}. `.repeat(4) });
  for (const { payload } of messages) payload.text += ` ${longText}.`.repeat(2);
  await uploadMutations(createUploadTarget(server, team, author), [
    triage,
    ...waypoints,
    ...messages,
  ]);
  const { overview, forms, chat, members } = listPagePaths;
  const waypoint = `/waypoints/${waypoints[0]?.recordId}`;
  const manager = await openManager(team.admin);
  await manager.setViewportSize({ width: 1024, height: 768 });

  await capturePages(manager, 'long', { overview, forms, waypoint, chat, members });
  await manager.getByRole('button', { name: 'Decline' }).click();
  await capturePage(manager, 'long-dialog');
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
