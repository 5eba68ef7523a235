import { writeFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import type { ChangePage } from '@/api/generated/schema';

import { expect, test } from '../support/fixtures';
import {
  chooseFromSheet,
  chooseOption,
  fillTriage,
  getField,
  markComplete,
  openSection,
  startForm,
  storeDraft,
  submitTriage,
  takePosition,
  typeAnswers,
  uploadForm,
} from '../support/form-steps';
import { createFormContent } from '../support/form-values';
import { fillFullForm, fullFormEntries, templateNames } from '../support/full-form-steps';
import { getAnswer } from '../support/manager-steps';
import {
  getVisibleText,
  openRoute,
  openTab,
  pressButton,
  restartApp,
  setDeviceState,
  syncPhone,
} from '../support/phone-steps';
import { getThumbnails, takeCameraPhoto } from '../support/photo-steps';

async function reconnectPhone(phone: Page) {
  await setDeviceState(phone, { isAirplaneMode: false });
  await syncPhone(phone);
}

async function fillRequiredExtricationAnswers(phone: Page) {
  await openSection(phone, 'Victim');
  await chooseOption(phone, 'condition', 'Live');
  await chooseOption(phone, 'injuries', 'Stable');
  await openSection(phone, 'Extrication');
  await chooseOption(phone, 'workNeeded', 'Assist only');
  await openSection(phone, 'Handover');
  await chooseFromSheet(phone, 'handedOverTo', 'Ambulance');
  await openSection(phone, 'Team');
  await typeAnswers(phone, { teamIdLabel: 'NZL01' });
}

async function swipeLeft(phone: Page, row: Locator) {
  await row.hover({ position: { x: 300, y: 30 } });
  const { x = 0, y = 0 } = (await row.boundingBox()) ?? {};
  await phone.mouse.down();
  await phone.mouse.move(x + 60, y + 30, { steps: 10 });
  await phone.mouse.up();
}

test(
  'a missing required answer is highlighted and the form stays a draft',
  { tag: '@check-04' },
  async ({ phone }) => {
    await fillTriage(phone, { liveCount: 0 });
    await openSection(phone, 'Victims');
    await typeAnswers(phone, { confirmedLiveCount: '2' });
    await openSection(phone, 'Building');

    await pressButton(phone, 'Mark complete');

    const error = getField(phone, 'isRescueUnder12Hours').getByRole('alert');
    await expect(error).toHaveText('Choose Yes or No. It sets the category.');
    await expect(error).toBeInViewport();
    await expect(phone.getByRole('tab', { name: 'Victims, 1 answer to fix' })).toBeVisible();
    await pressButton(phone, 'Back');
    await expect(phone.getByRole('button', { name: /NZL01-0056/ })).toContainText('Draft');
  },
);

test('Mark complete opens the row of the first error and scrolls to it', async ({ phone }) => {
  const filledRows = Array.from({ length: 12 }, (_, index) => ({ worksiteId: `B-${index}` }));
  const form = createFormContent('sector-assessment', { worksites: [...filledRows, {}] });
  await openRoute(phone, `/forms/${await storeDraft(phone, form)}/edit`);

  await pressButton(phone, 'Mark complete');

  await expect(getField(phone, 'worksites.12.worksiteId').getByRole('alert')).toBeInViewport();
});

for (const templateName of templateNames) {
  test(`a ${templateName} completed offline reaches the manager with every answer`, async ({
    phone,
    team,
    openManager,
  }) => {
    await setDeviceState(phone, { isAirplaneMode: true });
    await startForm(phone, templateName);
    await fillFullForm(phone, templateName);
    await markComplete(phone);
    const formId = await uploadForm(phone);

    await reconnectPhone(phone);

    const manager = await openManager(team.admin, `/forms/${formId}`);
    for (const [path, , input, expectedText] of Object.values(
      fullFormEntries[templateName],
    ).flat()) {
      await expect(getAnswer(manager, path)).toHaveText(expectedText ?? input);
    }
  });
}

test('a draft keeps its answers and photo when the app is killed in the camera', async ({
  phone,
}) => {
  await fillTriage(phone, { missingCount: 7 });
  await openSection(phone, 'Photos');
  await takeCameraPhoto(phone);

  await restartApp(phone);

  await pressButton(phone, /NZL01-0056/);
  await openSection(phone, 'Victims');
  await expect(getField(phone, 'missingCount').getByRole('textbox')).toHaveValue('7');
  await openSection(phone, 'Photos');
  await expect(getThumbnails(phone)).toHaveCount(1);
});

test("a second phone adds an extrication to a teammate's worksite offline", async ({
  phone,
  team,
  openPhone,
}) => {
  await submitTriage(phone);
  await syncPhone(phone);
  const secondPhone = await openPhone({
    account: await team.addMember('Aroha Ngata'),
    device: { isAirplaneMode: true },
  });

  await openTab(secondPhone, 'Forms');
  await pressButton(secondPhone, 'Worksites');
  await pressButton(secondPhone, /NZL01-0056/);
  await pressButton(secondPhone, 'Add extrication');
  await fillRequiredExtricationAnswers(secondPhone);
  await markComplete(secondPhone);
  await uploadForm(secondPhone);
  await reconnectPhone(secondPhone);

  await syncPhone(phone);
  await expect(phone.getByRole('button', { name: /NZL01-0056 · Victim 1/ })).toContainText(
    'Aroha Ngata',
  );
});

test("a victim's identity never reaches a teammate's phone", async ({ phone, team, openPhone }) => {
  await startForm(phone, 'Victim Extrication');
  await typeAnswers(phone, { worksiteId: 'NZL01-0056' });
  await takePosition(phone);
  await fillRequiredExtricationAnswers(phone);
  await openSection(phone, 'Victim');
  await chooseOption(phone, 'isIdentityRequested', 'Yes');
  await typeAnswers(phone, { victimName: 'Ayşe Demir' });
  await markComplete(phone);
  const formId = await uploadForm(phone);
  await syncPhone(phone);

  const secondPhone = await openPhone({ account: await team.addMember('Aroha Ngata') });
  await openRoute(secondPhone, `/forms/${formId}`);

  await expect(getVisibleText(secondPhone, 'identity is not sent to other phones')).toBeVisible();
  const storedForms = await secondPhone.evaluate(() =>
    window.sectormarkDev.services.repositories.forms.list(),
  );
  expect(JSON.stringify(storedForms)).not.toContain('Demir');
  await expect(getAnswer(phone, 'victimName')).toContainText('Ayşe Demir');
});

test('a correction reaches the manager only once it is finished', async ({
  phone,
  team,
  openManager,
}) => {
  const formId = await submitTriage(phone, { missingCount: 5 });
  await pressButton(phone, /NZL01-0056/);
  await pressButton(phone, 'Correct');
  await openSection(phone, 'Victims');
  await pressButton(phone, 'Increase: Reported missing');
  await pressButton(phone, 'Finish later');
  await syncPhone(phone);
  const manager = await openManager(team.admin, `/forms/${formId}`);
  await expect(getAnswer(manager, 'missingCount')).toHaveText('5');

  await pressButton(phone, 'Continue editing');
  await pressButton(phone, 'Upload correction');
  await expect(getVisibleText(phone, 'Revision 2')).toBeVisible();
  await syncPhone(phone);

  await manager.reload();
  await expect(getAnswer(manager, 'missingCount')).toHaveText('6');
});

test('an uploaded form that is deleted offline is deleted on the server', async ({
  phone,
  team,
}) => {
  const formId = await submitTriage(phone);
  await syncPhone(phone);
  await setDeviceState(phone, { isAirplaneMode: true });

  await pressButton(phone, /NZL01-0056/);
  await pressButton(phone, 'Delete form');
  await pressButton(phone, 'Delete');
  await reconnectPhone(phone);

  const { changes } = await team.admin.sendRequest<ChangePage>('GET', `/teams/${team.id}/changes`);
  expect(changes).toMatchObject([{ recordId: formId, isDeleted: true }]);
});

test('a swipe deletes a draft, and Undo brings it back', async ({ phone }) => {
  await startForm(phone, 'Structure Triage');
  await typeAnswers(phone, { worksiteId: 'NZL01-0056' });
  await pressButton(phone, 'Save draft');
  const draft = phone.getByRole('button', { name: /NZL01-0056/ });

  await swipeLeft(phone, draft);
  await expect(getVisibleText(phone, 'No forms yet')).toBeVisible();
  await pressButton(phone, 'Undo');

  await expect(draft).toBeVisible();
});

test('a time saved at UTC+05:45 is the same after three edits in New York', async ({
  member,
  openPhone,
}) => {
  const phone = await openPhone({ account: member, context: { timezoneId: 'America/New_York' } });
  const assessedAt = '2026-04-13T14:32:00+05:45';
  const id = await storeDraft(phone, createFormContent('structure-triage', { assessedAt }));

  for (const authorTitle of ['First', 'Second', 'Third']) {
    await pressButton(phone, /NZL01-0056/);
    await openSection(phone, 'Team');
    await expect(getField(phone, 'assessedAt')).toContainText('14:32');
    await typeAnswers(phone, { authorTitle });
    await pressButton(phone, 'Save draft');
  }

  const form = await phone.evaluate(
    (formId) => window.sectormarkDev.services.repositories.forms.get(formId),
    id,
  );
  expect(form?.values).toMatchObject({ assessedAt, authorTitle: 'Third' });
});

test('address lookup fills a blank address from the imported table', async ({
  phone,
  server,
}, testInfo) => {
  const csvPath = testInfo.outputPath('wellington.csv');
  await writeFile(
    csvPath,
    'LON,LAT,NUMBER,STREET,CITY\n174.7762,-41.2865,12,Willis Street,Wellington\n',
  );
  await server.runCommand('import-addresses', csvPath);
  await setDeviceState(phone, {
    gpsPosition: { lat: -41.2866, lon: 174.7762, accuracyM: 4, altitudeM: 9 },
  });
  await startForm(phone, 'Structure Triage');
  await takePosition(phone);

  await pressButton(phone, 'Look up address');

  await expect(getField(phone, 'address').getByRole('textbox')).toHaveValue(
    '12 Willis Street, Wellington',
  );
});
