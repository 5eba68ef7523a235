import { MINUTE_MS } from '@/lib/time';
import { readOutboxSections } from '@/services/outbox/outbox-entries';
import { computePhotoProgress, determineOutboxStatus } from '@/services/outbox/outbox-status';

import {
  createTestServices,
  type TestServices,
} from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  type FakeDeployment,
} from '../../../../test/support/fake-deployment';
import {
  createFormInput,
  enqueueForm,
  waypointInput,
} from '../../../../test/support/record-inputs';
import {
  answerNever,
  answerWithError,
  answerWithLoginPage,
  anyRequest,
  dropConnection,
  mutationRequests,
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

async function readStatusWithQueuedForm() {
  await enqueueForm(phone, { photoCount: 1 });
  await settlePromises();
  const { repositories, session, teamSync, settings } = phone;
  return determineOutboxStatus(
    readOutboxSections(repositories).waiting,
    session.store.getState(),
    teamSync.store.getState(),
    settings.store.getState().holdsPhotosUntilWifi,
  );
}

describe('status', () => {
  it.each([
    ['captivePortal', anyRequest, answerWithLoginPage],
    ['unreachable', anyRequest, dropConnection],
    ['signInNeeded', anyRequest, answerWithError(401, 'not_authenticated')],
    ['throttled', mutationRequests, answerWithError(429, 'too_many_attempts')],
    ['retrying', mutationRequests, answerWithError(503)],
    ['sendingRecords', mutationRequests, answerNever],
    ['sendingPhotos', photoUploads, answerNever],
  ])('is %s', async (expectedStatus, requests, fault) => {
    deployment.intercept(requests, fault);

    expect(await readStatusWithQueuedForm()).toBe(expectedStatus);
  });

  it('is offline in airplane mode', async () => {
    phone.device.setState({ isAirplaneMode: true });

    expect(await readStatusWithQueuedForm()).toBe('offline');
  });

  it('is photosHeld on a cellular link', async () => {
    phone.settings.update({ holdsPhotosUntilWifi: true });
    phone.device.setState({ networkType: 'cellular' });

    expect(await readStatusWithQueuedForm()).toBe('photosHeld');
  });

  it('does not say that answers have arrived while a form waits for a retry', async () => {
    deployment.intercept(photoUploads, answerNever);
    await readStatusWithQueuedForm();
    deployment.intercept(mutationRequests, answerWithError(503));

    expect(await readStatusWithQueuedForm()).toBe('retrying');
  });

  it('names a missing approval before a missing connection', async () => {
    phone = await createTestServices({ session: 'pending' });

    expect(await readStatusWithQueuedForm()).toBe('pending');
  });
});

describe('sections', () => {
  it('list a complete form as ready, and no draft', () => {
    const { id } = phone.repositories.forms.save(createFormInput());
    phone.repositories.forms.save({ ...createFormInput(), state: 'draft' });

    expect(readOutboxSections(phone.repositories)).toMatchObject({
      failed: [],
      ready: [{ recordId: id }],
      waiting: [],
    });
  });

  it('list a rejected record as ready once it has been corrected', async () => {
    const { id } = phone.repositories.waypoints.saveAndEnqueue({ ...waypointInput, lat: 91 });
    await settlePromises();
    expect(readOutboxSections(phone.repositories).failed).toMatchObject([{ problem: 'invalid' }]);

    phone.repositories.waypoints.update(id, { lat: 36 });

    expect(readOutboxSections(phone.repositories)).toMatchObject({
      failed: [],
      ready: [{ recordId: id }],
    });
  });

  it('list a form whose photo has failed as needing attention', async () => {
    deployment.intercept(photoUploads, answerWithError(500));
    await enqueueForm(phone, { photoCount: 1 });

    await advanceTime(7 * MINUTE_MS);

    expect(readOutboxSections(phone.repositories).failed).toMatchObject([
      { problem: 'photoFailed' },
    ]);
  });
});

it('counts the sent part of a photo in flight as progress', async () => {
  phone.device.setState({ isAirplaneMode: true });
  await enqueueForm(phone, { photoCount: 2 });
  const photos = phone.repositories.outbox
    .listPendingPhotos()
    .map((photo) => ({ ...photo, byteCount: 1000 }));
  const photoProgress = { [photos[0]?.id ?? '']: 0.5 };

  expect(computePhotoProgress(photos, { photoProgress, sentPhotoCount: 3 })).toEqual({
    sentCount: 3,
    totalCount: 5,
    remainingByteCount: 1500,
    fraction: 0.7,
  });
});
