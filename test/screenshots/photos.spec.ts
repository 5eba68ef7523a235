import { randomInt } from 'node:crypto';

import { createSampleRecords } from '../../dev/sample-records';
import { uploadMutations } from '../../dev/samples/upload-samples';
import { expect, test } from '../support/fixtures';
import { openSection, storeDraft } from '../support/form-steps';
import { createFormContent } from '../support/form-values';
import { openRoute, pressButton, setDeviceState, syncPhone } from '../support/phone-steps';
import { attachPhotos, getThumbnails, takeCameraPhoto } from '../support/photo-steps';
import { captureScreen } from '../support/screenshots';
import { uploadSampleWorksites } from '../support/worksite-steps';

test('the photo strip, camera and viewer', async ({ phone }) => {
  const formId = await storeDraft(phone, createFormContent('structure-triage'));
  await openRoute(phone, `/forms/${formId}/edit`);
  await openSection(phone, 'Photos');
  await setDeviceState(phone, { cameraPermission: 'denied' });
  await pressButton(phone, 'Camera');
  await captureScreen(phone, 'photos/camera-denied');

  await setDeviceState(phone, { cameraPermission: 'granted' });
  await takeCameraPhoto(phone);
  await pressButton(phone, 'Turn torch on');
  await captureScreen(phone, 'photos/camera');
  await pressButton(phone, 'Done');
  await attachPhotos(phone, 4);
  await captureScreen(phone, 'photos/strip');
  await getThumbnails(phone).first().click();
  await captureScreen(phone, 'photos/viewer');
  await pressButton(phone, 'Remove photo');
  await captureScreen(phone, 'photos/remove');
  await pressButton(phone, 'Close');

  await attachPhotos(phone, 5);
  await phone.evaluate((id) => {
    const { repositories, adapters } = window.sectormarkDev.services;
    adapters.files.deleteFile(`photos/${repositories.forms.get(id)?.photos[1]?.id}.jpg`);
  }, formId);
  await captureScreen(phone, 'photos/full-and-missing');
});

test("a teammate's photo without a signal", async ({ server, team, phone }) => {
  await uploadSampleWorksites(server, team);
  await syncPhone(phone);
  await setDeviceState(phone, { isAirplaneMode: true });
  await openRoute(phone, '/worksites/nzl01-0056');
  await expect(getThumbnails(phone).first()).toHaveText('Needs a signal');
  await getThumbnails(phone).first().scrollIntoViewIfNeeded();
  await captureScreen(phone, 'photos/offline');
  await getThumbnails(phone).first().click();
  await captureScreen(phone, 'photos/viewer-offline');
});

test("a teammate's photo that has not been sent", async ({ server, team, phone }) => {
  const target = { serverUrl: server.url, teamId: team.id, accessToken: team.admin.accessToken };
  await uploadMutations(target, createSampleRecords({ seed: randomInt(2 ** 31) }).forms);
  await syncPhone(phone);
  await openRoute(phone, '/worksites/nzl01-0056');
  await expect(getThumbnails(phone).first()).toHaveText('Not sent yet');
  await getThumbnails(phone).first().scrollIntoViewIfNeeded();
  await captureScreen(phone, 'photos/pending');
});
