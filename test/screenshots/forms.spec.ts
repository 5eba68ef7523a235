import { randomUUID } from 'node:crypto';

import { createSampleRecords } from '../../dev/sample-records';
import { uploadSampleRecords } from '../../dev/samples/upload-samples';
import { test } from '../support/fixtures';
import {
  chooseOption,
  fillTriage,
  getField,
  markComplete,
  openSection,
  startForm,
  submitTriage,
  takePosition,
  typeAnswers,
  uploadForm,
} from '../support/form-steps';
import { createFormContent } from '../support/form-values';
import { fillSection, fullFormEntries, templateNames } from '../support/full-form-steps';
import { openRoute, openTab, pressButton, setDeviceState, syncPhone } from '../support/phone-steps';
import { captureScreen } from '../support/screenshots';

const toFileName = (name: string) => name.toLowerCase().replaceAll(' ', '-');

for (const templateName of templateNames) {
  test(templateName, async ({ phone }) => {
    const prefix = `forms/${toFileName(templateName)}`;
    await startForm(phone, templateName);
    await captureScreen(phone, `${prefix}-new`);
    await pressButton(phone, 'Mark complete');
    await captureScreen(phone, `${prefix}-errors`);

    for (const [title, entries] of Object.entries(fullFormEntries[templateName])) {
      await fillSection(phone, title, entries);
      await openSection(phone, title);
      await captureScreen(phone, `${prefix}-${toFileName(title)}`);
    }
    await markComplete(phone);
    await captureScreen(phone, `${prefix}-read`);
  });
}

test('editor states', async ({ phone }) => {
  await startForm(phone, 'Structure Triage');
  await pressButton(phone, 'Set Team ID and numbers');
  await captureScreen(phone, 'forms/editor-team-id-prompt');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');

  await fillTriage(phone, { liveCount: 0, photoCount: 3 });
  await captureScreen(phone, 'forms/editor-photos');
  await openSection(phone, 'Victims');
  await typeAnswers(phone, { confirmedLiveCount: '2' });
  await pressButton(phone, 'Mark complete');
  await captureScreen(phone, 'forms/editor-rescue-time-error');

  await typeAnswers(phone, { confirmedLiveCount: '0', missingCount: '' });
  await chooseOption(phone, 'triageCategory', 'D');
  await captureScreen(phone, 'forms/editor-category-choice');
  await pressButton(phone, 'Mark complete');
  await captureScreen(phone, 'forms/editor-confirmation');
  await pressButton(phone, 'Check again');

  await setDeviceState(phone, { isStorageFull: true });
  await typeAnswers(phone, { deceasedCount: '1,5' });
  await phone.getByRole('button', { name: 'Retry' }).waitFor();
  // The capture stores the language setting.
  await setDeviceState(phone, { isStorageFull: false });
  await captureScreen(phone, 'forms/editor-storage-full');
});

test('list and read states', async ({ phone, team, server }) => {
  await openTab(phone, 'Forms');
  await captureScreen(phone, 'forms/list-empty');
  await pressButton(phone, 'New form');
  await captureScreen(phone, 'forms/chooser');
  await pressButton(phone, 'Back');

  const records = createSampleRecords({ seed: 85 });
  const target = { serverUrl: server.url, teamId: team.id, accessToken: team.admin.accessToken };
  await uploadSampleRecords([target], records);
  await syncPhone(phone);
  await setDeviceState(phone, { isAirplaneMode: true });
  await fillTriage(phone, { worksiteId: 'NZL01-0061', liveCount: 0 });
  await markComplete(phone);
  await uploadForm(phone);
  await pressButton(phone, 'Correct');
  await typeAnswers(phone, { sector: 'C' });
  await captureScreen(phone, 'forms/editor-correction');
  await pressButton(phone, 'Finish later');
  await captureScreen(phone, 'forms/read-correction');
  await pressButton(phone, 'Delete form');
  await captureScreen(phone, 'forms/read-delete');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Back');
  await submitTriage(phone, { worksiteId: 'NZL01-0062' });

  await startForm(phone, 'Worksite Report');
  await pressButton(phone, 'Choose a worksite');
  await captureScreen(phone, 'forms/editor-worksite-sheet');
  await phone.getByRole('dialog').getByText('NZL01-0051').click();
  await getField(phone, 'position').getByRole('button', { name: 'Clear position' }).click();
  await takePosition(phone);
  await captureScreen(phone, 'forms/editor-far-position');
  await pressButton(phone, 'Back');
  await captureScreen(phone, 'forms/list');
  await pressButton(phone, 'Filter forms');
  await phone.getByRole('radio', { name: 'Victim Extrication' }).click();
  await captureScreen(phone, 'forms/list-filter');
  await pressButton(phone, 'Done');
  await captureScreen(phone, 'forms/list-filtered');

  await openRoute(phone, `/forms/${records.forms[0]?.recordId}`);
  await captureScreen(phone, 'forms/read-teammate');
});

test('a void form of a newer version', async ({ phone, team }) => {
  const recordId = randomUUID();
  const createdAt = new Date().toISOString();
  const { templateId, values } = createFormContent('structure-triage', { craneCount: 2 });
  const form = {
    templateId,
    templateVersion: 2,
    values,
    photos: [],
    createdAt,
    updatedAt: createdAt,
  };
  const annotation = {
    targetRecordId: recordId,
    status: 'void',
    note: 'Wrong building',
    createdAt,
  };
  const upsert = { revision: 1, operation: 'upsert' };
  await team.admin.sendRequest('POST', `/teams/${team.id}/mutations`, {
    mutations: [
      { ...upsert, recordType: 'form', recordId, payload: form },
      { ...upsert, recordType: 'annotation', recordId: randomUUID(), payload: annotation },
    ],
  });
  await syncPhone(phone);

  await openTab(phone, 'Forms');
  await captureScreen(phone, 'forms/list-void');
  await pressButton(phone, /NZL01-0056/);
  await captureScreen(phone, 'forms/read-void');
});
