import { randomUUID } from 'node:crypto';

import { createSampleRecords } from '../../dev/sample-records';
import { samplePhotoSize } from '../../dev/samples/sample-source';
import { uploadMutations, uploadSamplePhoto } from '../../dev/samples/upload-samples';
import {
  createClearanceUpsert,
  createFormUpsert,
  createMessageUpsert,
  createUploadTarget,
  expect,
  getTotal,
  test as base,
} from '../support/manager-fixtures';
import { findFormId } from '../support/manager-pages';
import {
  confirmDialog,
  expectLoadedPhotos,
  getAnswer,
  getDialog,
  getTableRows,
  openManagerForm,
  openManagerPage,
} from '../support/manager-steps';

type Upload = (...mutations: Parameters<typeof uploadMutations>[1]) => Promise<void>;

const test = base.extend<{ upload: Upload }>({
  upload: async ({ server, team }, use) =>
    use((...mutations) => uploadMutations(createUploadTarget(server, team, team.admin), mutations)),
});

test('search and filters survive a reload and a visit to a form', async ({
  sampleTeam,
  openManager,
}) => {
  const manager = await openManager(sampleTeam.member, '/forms');
  const rows = getTableRows(manager, 'Forms');
  await manager.getByLabel('Type').selectOption({ label: 'Victim Extrication' });
  await manager.getByRole('searchbox').fill('kurtulus 0049');
  await expect(rows).toHaveCount(2);

  await manager.reload();
  await rows.first().getByRole('link').click();
  await manager.getByRole('link', { name: 'Back to Forms' }).click();

  await expect(manager.getByRole('searchbox')).toHaveValue('kurtulus 0049');
  await expect(rows).toHaveText([/NZL01-0049 · Victim 2/, /NZL01-0049 · Victim 1/]);
});

test('a sorted list continues on its next page', async ({ team, upload, openManager }) => {
  const triage = createFormUpsert('structure-triage', {});
  const forms = Array.from({ length: 52 }, (_, index) => ({
    ...triage,
    recordId: randomUUID(),
    payload: { ...triage.payload, values: { worksiteId: `W${100 + index}` } },
  }));
  await upload(...forms);
  const manager = await openManager(team.admin, '/forms');

  await manager.getByRole('button', { name: 'Worksite' }).click();
  await expect(getTableRows(manager, 'Forms').nth(49)).toContainText('W149');
  await expect(manager.locator('[aria-busy=true]')).toHaveCount(0);
  await manager.getByRole('button', { name: 'Next' }).click();

  await expect(getTableRows(manager, 'Forms')).toHaveText([/W150/, /W151/]);
});

test('a pending photo is replaced when it arrives', async ({
  server,
  team,
  upload,
  openManager,
}) => {
  const triage = createFormUpsert('structure-triage', {});
  const photoId = randomUUID();
  triage.payload.photos = [{ id: photoId, ...samplePhotoSize, takenAt: triage.payload.createdAt }];
  await upload(triage);
  const manager = await openManager(team.admin, `/forms/${triage.recordId}`);
  await expect(manager.getByText('Photo pending')).toBeVisible();

  await uploadSamplePhoto(createUploadTarget(server, team, team.admin), photoId);

  await expectLoadedPhotos(manager, 1);
});

test('only an admin reads a victim’s name', async ({ sampleTeam, openManager }) => {
  const formId = findFormId(sampleTeam.records, 'victim-extrication', 'NZL01-0041');

  const adminManager = await openManager(sampleTeam.admin, `/forms/${formId}`);
  const memberManager = await openManager(sampleTeam.member, `/forms/${formId}`);

  await expect(getAnswer(adminManager, 'victimName')).toHaveText(/Elif|Mehmet|Zeynep/);
  await expect(getAnswer(memberManager, 'victimName')).toHaveText('Admins only');
});

test('a broken rule and a wrong clock are explained', async ({ server, team, openManager }) => {
  const triage = createFormUpsert('structure-triage', { floorCount: 900 });
  await fetch(`${server.url}/api/v1/teams/${team.id}/mutations`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${team.admin.accessToken}`,
      'Content-Type': 'application/json',
      'X-Device-Time': '2000-01-01T00:00:00Z',
    },
    body: JSON.stringify({ mutations: [triage] }),
  });
  const manager = await openManager(team.admin, '/forms?flagged=true');

  await manager.getByRole('link', { name: 'NZL01-0056' }).click();

  await expect(getAnswer(manager, 'floorCount')).toHaveText(/900.*200/);
  await expect(manager.getByText(/clock was \d+ d behind/)).toBeVisible();
});

test('a form marked as a duplicate leaves the totals', async ({ team, upload, openManager }) => {
  const answers = { worksiteId: 'C-6', victimNumber: 1 };
  await upload(...[1, 2].map(() => createFormUpsert('victim-extrication', answers)));
  const manager = await openManager(team.admin);
  await expect(getTotal(manager, 'Rescued alive')).toHaveText('2 with 1 possible duplicate');

  await openManagerForm(manager, 'C-6 · Victim 1');
  await expect(manager.getByText('Possible duplicate')).toBeVisible();
  await manager.getByRole('button', { name: 'Mark duplicate' }).click();
  await confirmDialog(manager, 'Mark duplicate');
  await expect(manager.getByText('Marked duplicate by Mere Tahana')).toBeVisible();
  await openManagerPage(manager, 'Overview');

  await expect(getTotal(manager, 'Rescued alive')).toHaveText('1');
});

test('a clearance marking has a warning once its worksite reports live victims', async ({
  team,
  upload,
  openManager,
}) => {
  const marking = createClearanceUpsert({ worksiteId: 'C-6' });
  await upload(marking);
  await upload(createFormUpsert('structure-triage', { worksiteId: 'C-6', confirmedLiveCount: 1 }));
  const manager = await openManager(team.admin, '/account');

  for (const path of ['/markings', `/markings/${marking.recordId}`, '/worksites/c-6/print']) {
    await manager.goto(path);

    await expect(manager.getByText('Do not rely on this marking')).toBeVisible();
  }
});

test('a form with a marking cannot be printed until the marking has been checked', async ({
  team,
  upload,
  openManager,
}) => {
  const form = createFormUpsert('structure-triage', { worksiteId: 'C-6', confirmedLiveCount: 1 });
  await upload(form);
  await upload(createClearanceUpsert({ formId: form.recordId }));
  const manager = await openManager(team.admin, '/account');
  await manager.route('**/incidents/*/changes*', (route) => route.abort());
  await manager.goto(`/forms/${form.recordId}/print`);

  await expect(manager.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(manager.getByRole('button', { name: 'Print or save as PDF' })).toBeHidden();

  await manager.unrouteAll();

  await expect(manager.getByText('Do not rely on this marking')).toBeVisible();
});

test('a deleted waypoint leaves its list', async ({ team, upload, openManager }) => {
  const { waypoints } = createSampleRecords({ waypointCount: 1 });
  await upload(...waypoints);
  const manager = await openManager(team.admin, `/waypoints/${waypoints[0]?.recordId}`);

  await manager.getByRole('button', { name: 'Delete' }).click();
  await confirmDialog(manager, 'Delete waypoint');

  await expect(manager.getByText('No waypoints yet')).toBeVisible();
});

test('the next incident starts empty and labelled, and a form moves into it', async ({
  team,
  upload,
  openManager,
}) => {
  const triage = createFormUpsert('structure-triage', {});
  await upload(triage);
  const manager = await openManager(team.admin, '/incidents');
  const exerciseLabel = manager.getByText('These records are not from a real incident');

  await manager.getByRole('button', { name: 'Start next incident' }).click();
  await getDialog(manager).getByLabel('Incident name').fill('Spring drill');
  await getDialog(manager).getByLabel('This is an exercise').check();
  await confirmDialog(manager, 'Start incident');
  await openManagerPage(manager, 'Forms');
  await expect(manager.getByText('No forms yet')).toBeVisible();
  await expect(exerciseLabel).toBeVisible();

  await manager.goto(`/forms/${triage.recordId}`);
  await expect(manager.getByText('Past incident: Hatay earthquake')).toBeVisible();
  await manager.getByRole('button', { name: 'Move' }).click();
  await confirmDialog(manager, 'Move form');
  await expect(exerciseLabel).toBeVisible();
  await openManagerPage(manager, 'Worksites');

  await expect(getTableRows(manager, 'Worksites')).toHaveText([/NZL01-0056/]);
});

test('markup in a user’s text stays text', async ({ team, upload, openManager }) => {
  const markup = '<img src=x><b>A&amp;B</b>';
  await upload(createFormUpsert('structure-triage', { worksiteId: markup, hazardNotes: markup }));
  const manager = await openManager(team.admin);

  await manager.getByRole('link', { name: markup }).click();

  await expect(manager.getByRole('heading', { level: 1 })).toHaveText(markup);
  await expect(manager.getByText(`Gas, falling debris · ${markup}`)).toBeVisible();
});

test('a chat message whose response was lost arrives once', async ({ team, openManager }) => {
  const manager = await openManager(team.admin, '/chat');
  const composer = manager.getByRole('textbox', { name: 'Message' });
  await manager.route(
    '**/mutations',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await composer.fill('Shut off the <gas> at 0056');
  await composer.press('Enter');
  await expect(manager.getByRole('alert')).toContainText('Not sent');
  await composer.press('Enter');
  await expect(composer).toBeEmpty();

  await expect(manager.getByRole('article')).toHaveText([/Shut off the <gas> at 0056/]);
});

test('chat loads earlier messages on request', async ({ team, upload, openManager }) => {
  const texts = Array.from({ length: 105 }, (_, index) => `Message ${index}.`);
  await upload(...texts.map(createMessageUpsert));
  const manager = await openManager(team.admin, '/chat');

  await manager.getByRole('button', { name: 'Load earlier messages' }).click();

  await expect(manager.getByRole('article')).toContainText(texts);
});

test('chat search finds a message that has not been loaded', async ({
  team,
  upload,
  openManager,
}) => {
  const laterTexts = Array.from({ length: 105 }, (_, index) => `Message ${index}.`);
  await upload(...['Gas on Kurtuluş Street', ...laterTexts].map(createMessageUpsert));
  const manager = await openManager(team.admin, '/chat');

  await manager.getByRole('searchbox').fill('kurtulus');

  await expect(manager.getByRole('article')).toHaveText([/Gas on Kurtuluş Street/]);
});

test('a message sent during a chat search is shown', async ({ team, openManager }) => {
  const manager = await openManager(team.admin, '/chat?search=gas');
  const composer = manager.getByRole('textbox', { name: 'Message' });

  await composer.fill('Report to the base');
  await composer.press('Enter');

  await expect(manager.getByRole('article')).toHaveText([/Report to the base/]);
});
