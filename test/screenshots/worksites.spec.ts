import type { Page } from '@playwright/test';

import type { FormContent } from '@/lib/forms/template';

import { test } from '../support/fixtures';
import { createFormContent } from '../support/form-values';
import { getVisibleText, openRoute, setDeviceState, syncPhone } from '../support/phone-steps';
import { captureScreen } from '../support/screenshots';
import { uploadSampleWorksites } from '../support/worksite-steps';

async function storeCompleteForm(phone: Page, content: FormContent) {
  await phone.evaluate(
    (form) => window.sectormarkDev.services.repositories.forms.save({ ...form, state: 'complete' }),
    content,
  );
}

async function scrollDown(phone: Page, distance: number) {
  await phone.mouse.move(200, 400);
  await phone.mouse.wheel(0, distance);
}

test('worksites', async ({ server, team, phone }) => {
  await openRoute(phone, '/worksites');
  await captureScreen(phone, 'worksites/empty');
  await uploadSampleWorksites(server, team);
  await syncPhone(phone);
  await captureScreen(phone, 'worksites/list');
  await scrollDown(phone, 3000);
  await captureScreen(phone, 'worksites/list-closed');
  await phone.getByRole('searchbox').fill('hospital road');
  await captureScreen(phone, 'worksites/no-match');

  await openRoute(phone, '/worksites/nzl01-0049');
  await captureScreen(phone, 'worksites/page');
  await getVisibleText(phone, 'Timeline, newest first').evaluate((heading) =>
    heading.scrollIntoView(),
  );
  await captureScreen(phone, 'worksites/timeline');

  await setDeviceState(phone, { isAirplaneMode: true });
  const worksiteId = 'NZL01-0053';
  const now = new Date().toISOString();
  const ongoingHazards = 'North wall is leaning over the entry; aftershock at 13:10 moved the slab';
  await storeCompleteForm(
    phone,
    createFormContent('worksite-report', {
      worksiteId,
      reportedAt: now,
      liveContactCount: 1,
      ongoingHazards,
      source: 'radio',
    }),
  );
  for (const condition of ['live', 'deceased']) {
    await storeCompleteForm(
      phone,
      createFormContent('victim-extrication', { worksiteId, extricatedAt: now, condition }),
    );
  }
  await openRoute(phone, '/worksites/nzl01-0053');
  await captureScreen(phone, 'worksites/flags');
  await getVisibleText(phone, 'Timeline, newest first').evaluate((heading) =>
    heading.scrollIntoView(),
  );
  await captureScreen(phone, 'worksites/timeline-flags');
  await openRoute(phone, '/worksites/unknown');
  await captureScreen(phone, 'worksites/not-found');
});
