import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getField, openSection } from '../support/form-steps';
import { getMarkingPicture } from '../support/marking-steps';
import {
  getVisibleText,
  openRoute,
  pressButton,
  restartApp,
  setDeviceState,
  syncPhone,
} from '../support/phone-steps';
import { getThumbnails } from '../support/photo-steps';
import { uploadSampleWorksites } from '../support/worksite-steps';

function getListedIds(phone: Page) {
  return getVisibleText(phone, /^NZL01-\d{4}$/);
}

test("a teammate's worksites are ranked and totalled offline", async ({ server, team, phone }) => {
  await uploadSampleWorksites(server, team);
  await syncPhone(phone);
  await setDeviceState(phone, { isAirplaneMode: true });
  await restartApp(phone);
  await phone.setViewportSize({ width: 390, height: 2000 });
  await openRoute(phone, '/worksites');

  await expect(getListedIds(phone)).toHaveText(
    [56, 49, 51, 53, 55, 44, 41].map((number) => `NZL01-00${number}`),
  );
  await expect(phone.getByRole('group', { name: 'Totals' })).toContainText(
    '17Reported missingand 1 site unknown',
  );
});

test.describe('with the sample worksites', () => {
  test.beforeEach(async ({ server, team, phone }) => {
    await uploadSampleWorksites(server, team);
    await syncPhone(phone);
  });

  test('a worksite found by search leads with hazards, then counts with age and source', async ({
    phone,
  }) => {
    await openRoute(phone, '/worksites');
    await phone.getByRole('searchbox').fill('0049');
    await expect(getListedIds(phone)).toHaveCount(1);
    await getListedIds(phone).click();

    const hazards = phone.getByRole('note', { name: /^Hazards: Unstable structure/ });
    const liveCount = phone.getByTestId('count-live');
    await expect(liveCount).toHaveText(/^1Live2\d min agoReport · .* · NZL01 · Observed$/);
    const [hazardsBox, liveBox] = [await hazards.boundingBox(), await liveCount.boundingBox()];
    expect(hazardsBox?.y).toBeLessThan(liveBox?.y ?? 0);
  });

  test('one tap starts an extrication with the next victim number', async ({ phone }) => {
    await openRoute(phone, '/worksites/nzl01-0049');
    await pressButton(phone, 'Add extrication');

    await expect(getField(phone, 'worksiteId').getByRole('textbox')).toHaveValue('NZL01-0049');
    await openSection(phone, 'Victim');
    await expect(getField(phone, 'victimNumber').getByRole('textbox')).toHaveValue('3');
  });

  test('a worksite marking is prefilled, and joins the timeline once saved', async ({ phone }) => {
    await openRoute(phone, '/worksites/nzl01-0053');
    await pressButton(phone, 'Marking');
    await phone.getByRole('tab', { name: 'Worksite' }).click();
    await expect(getMarkingPicture(phone, 'Worksite marking').locator('text')).toHaveText([
      'ASBESTOS',
      'NZL01-0053',
      'NZL01',
      'ASR 2',
      /^\d\d [A-Z]{3}$/,
      'C',
    ]);
    await pressButton(phone, 'Save to form');

    await expect(phone.getByRole('button', { name: /^Worksite marking Category C/ })).toBeVisible();
  });

  test("a teammate's photo says that it needs a signal, and loads when one returns", async ({
    phone,
  }) => {
    await setDeviceState(phone, { isAirplaneMode: true });
    await openRoute(phone, '/worksites/nzl01-0056');
    await expect(getThumbnails(phone).first()).toHaveText('Needs a signal');

    await setDeviceState(phone, { isAirplaneMode: false });

    await expect(getThumbnails(phone).first().locator('img')).toBeVisible();
  });
});

test('a report that an admin voids leaves the counts and stays in the timeline', async ({
  server,
  team,
  phone,
}) => {
  const { forms } = await uploadSampleWorksites(server, team);
  const report = forms.find(
    ({ payload }) =>
      payload.templateId === 'worksite-report' && payload.values.worksiteId === 'NZL01-0049',
  );
  const payload = {
    targetRecordId: report?.recordId,
    status: 'void',
    note: 'Wrong worksite',
    createdAt: new Date().toISOString(),
  };
  await team.admin.sendRequest('POST', `/teams/${team.id}/mutations`, {
    mutations: [
      {
        recordType: 'annotation',
        recordId: randomUUID(),
        revision: 1,
        operation: 'upsert',
        payload,
      },
    ],
  });
  await syncPhone(phone);
  await openRoute(phone, '/worksites/nzl01-0049');

  await expect(phone.getByTestId('count-live')).toHaveText(/^3Live.*Triage/);
  await expect(getVisibleText(phone, /^Mere Tahana · .* · Wrong worksite$/)).toBeVisible();
});
