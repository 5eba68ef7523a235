import { MINUTE_MS, SECOND_MS } from '@/lib/time';

import { type TestServices } from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  type FakeDeployment,
} from '../../../../test/support/fake-deployment';
import { createFormInput, enqueueForm } from '../../../../test/support/record-inputs';
import {
  answerWithError,
  createGate,
  dropConnection,
  limitTo,
  photoUploads,
} from '../../../../test/support/request-faults';
import {
  advanceTime,
  installSimulatedTime,
  settlePromises,
} from '../../../../test/support/simulated-time';

installSimulatedTime();

let deployment: FakeDeployment;
let phone: TestServices;

beforeEach(async () => {
  deployment = createFakeDeployment();
  phone = await deployment.addPhone();
});

const allRetriesMs = 10 * SECOND_MS + 6 * MINUTE_MS;

function listPhotoRequests() {
  return deployment.requests.filter((request) => photoUploads.test(request));
}

it('shows a form as uploaded only when its photos are up too', async () => {
  const gate = createGate();
  deployment.intercept(photoUploads, gate.hold);
  const { id } = await enqueueForm(phone, { photoCount: 1 });
  await settlePromises();
  expect(deployment.team.records.has(id)).toBe(true);
  expect(phone.repositories.forms.get(id)?.state).toBe('queued');

  gate.release();
  await settlePromises();

  expect(phone.repositories.forms.get(id)?.state).toBe('uploaded');
});

it('resends only the photo that got a 500 after a restart', async () => {
  const form = await enqueueForm(phone, { photoCount: 3 });
  const secondId = form.photos[1]?.id ?? '';
  deployment.intercept(new RegExp(secondId), limitTo(1, answerWithError(500)));
  await settlePromises();
  expect(phone.repositories.outbox.listPending()).toMatchObject([{ recordId: form.id }]);
  deployment.requests.length = 0;

  const { repositories } = await phone.restart();
  await settlePromises();

  expect(listPhotoRequests()).toEqual([expect.stringContaining(secondId)]);
  expect(repositories.forms.get(form.id)?.state).toBe('uploaded');
});

it('leaves the form queued when a photo has failed', async () => {
  deployment.intercept(photoUploads, answerWithError(507, 'storage_full'));
  const form = await enqueueForm(phone, { photoCount: 1 });

  await advanceTime(allRetriesMs);

  expect(phone.repositories.outbox.listPendingPhotos()).toMatchObject([
    { state: 'failed', errorCode: 'storage_full' },
  ]);
  expect(phone.repositories.forms.get(form.id)?.state).toBe('queued');
});

it('sends a failed photo again on a manual retry', async () => {
  const stopFault = deployment.intercept(photoUploads, answerWithError(500));
  const { id } = await enqueueForm(phone, { photoCount: 1 });
  await advanceTime(allRetriesMs);
  stopFault();

  phone.uploadQueue.retryRecord(id);
  await settlePromises();

  expect(phone.repositories.forms.get(id)?.state).toBe('uploaded');
});

it('sends the other photos while the connection of one keeps breaking', async () => {
  const form = await enqueueForm(phone, { photoCount: 3 });
  deployment.intercept(new RegExp(form.photos[0]?.id ?? ''), dropConnection);

  await settlePromises();

  expect(deployment.team.photoFiles.size).toBe(2);
});

it('does not resend a photo that the feed shows to have arrived', async () => {
  deployment.intercept(photoUploads, async (request, next) => {
    await next(request);
    return answerWithError(504)(request, next);
  });
  const { id } = await enqueueForm(phone, { photoCount: 1 });
  await settlePromises();

  await phone.teamSync.sync();

  expect(phone.repositories.forms.get(id)?.state).toBe('uploaded');
  expect(listPhotoRequests()).toHaveLength(1);
});

it('does not resend the photos of a corrected form', async () => {
  const { id, photos } = await enqueueForm(phone, { photoCount: 2 });
  await settlePromises();

  phone.repositories.forms.saveAndEnqueue({ ...createFormInput({ sector: 'B' }), id, photos });
  await settlePromises();

  expect(listPhotoRequests()).toHaveLength(2);
  expect(phone.repositories.forms.get(id)).toMatchObject({ state: 'uploaded', revision: 2 });
});

it('reports a photo whose file is missing, and sends the rest', async () => {
  const { photos } = await enqueueForm(phone, { photoCount: 2 });
  const missingId = photos[0]?.id ?? '';
  phone.adapters.files.deleteFile(`photos/${missingId}.jpg`);

  await settlePromises();

  expect(phone.repositories.photos.get(missingId)).toMatchObject({
    state: 'failed',
    errorCode: 'file_missing',
  });
  expect(deployment.team.photoFiles.size).toBe(1);
});

it('shows and uploads a photo after the documents directory has moved', async () => {
  phone.device.setState({ isAirplaneMode: true });
  const { photos } = await enqueueForm(phone, { photoCount: 1 });
  const resolveUri = ({ adapters, repositories, teamSync }: TestServices) => {
    const photo = repositories.photos.get(photos[0]?.id ?? '');
    const path = photo && teamSync.findPhotoPath(photo, 'full');
    return path && adapters.files.getUri(path);
  };
  const uriBeforeUpdate = resolveUri(phone);

  const updatedPhone = await phone.restart();
  phone.device.setState({ isAirplaneMode: false });
  await settlePromises();

  expect(resolveUri(updatedPhone)).toMatch(/^blob:/);
  expect(resolveUri(updatedPhone)).not.toBe(uriBeforeUpdate);
  expect(deployment.team.photoFiles.size).toBe(1);
});

describe('holding photos until Wi-Fi', () => {
  beforeEach(async () => {
    phone.settings.update({ holdsPhotosUntilWifi: true });
    phone.device.setState({ networkType: 'cellular' });
    await enqueueForm(phone, { photoCount: 1 });
    await settlePromises();
  });

  it('sends the answers and not the photo', () => {
    expect(deployment.team.records.size).toBe(1);
    expect(deployment.team.photoFiles.size).toBe(0);
  });

  it('sends the photo on Wi-Fi', async () => {
    phone.device.setState({ networkType: 'wifi' });
    await settlePromises();

    expect(deployment.team.photoFiles.size).toBe(1);
  });

  it('sends the waiting photo when the user lifts the hold, and holds the next one', async () => {
    phone.uploadQueue.liftPhotoHold();
    await settlePromises();
    await enqueueForm(phone, { photoCount: 1 });
    await settlePromises();

    expect(deployment.team.photoFiles.size).toBe(1);
  });
});
