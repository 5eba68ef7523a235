import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { setWaypointStatus } from '@/services/waypoints/waypoint-actions';

import { type TestServices } from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  type FakeDeployment,
} from '../../../../test/support/fake-deployment';
import {
  createFormInput,
  enqueueForm,
  enqueueMessage,
  enqueueTrack,
  waypointInput,
} from '../../../../test/support/record-inputs';
import {
  answerNever,
  answerWithError,
  createGate,
  limitTo,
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

async function enqueueOffline(enqueueRecords: () => Promise<unknown> | unknown) {
  phone.device.setState({ isAirplaneMode: true });
  await enqueueRecords();
  await settlePromises();
  deployment.requests.length = 0;
  phone.device.setState({ isAirplaneMode: false });
  await settlePromises();
}

function listUploads() {
  return deployment.requests
    .filter((request) => mutationRequests.test(request) || photoUploads.test(request))
    .map((request) => (photoUploads.test(request) ? 'photo' : 'records'));
}

it('sends chat and forms with live victims before the other records', async () => {
  const waypoint = phone.repositories.waypoints.saveAndEnqueue(waypointInput);
  const plainForm = phone.repositories.forms.saveAndEnqueue(createFormInput());
  const liveForm = phone.repositories.forms.saveAndEnqueue(
    createFormInput({ confirmedLiveCount: 2 }),
  );
  const message = enqueueMessage(phone, 'Need a crane');

  await settlePromises();

  expect(deployment.batches).toEqual([[liveForm.id, message.id, waypoint.id, plainForm.id]]);
});

it('keeps a batch under 64 kB', async () => {
  const values = { notes: 'é'.repeat(10_000) };

  await enqueueOffline(async () => {
    for (let index = 0; index < 7; index += 1) await enqueueForm(phone, { values });
  });

  expect(deployment.batches.map((batch) => batch.length)).toEqual([3, 3, 1]);
});

it('sends all answers, then tracks, then photos', async () => {
  await enqueueOffline(async () => {
    await enqueueForm(phone, { photoCount: 1 });
    enqueueTrack(phone);
    await enqueueForm(phone, { photoCount: 1 });
  });

  expect(listUploads()).toEqual(['records', 'records', 'photo', 'photo']);
  expect(deployment.batches.map((batch) => batch.length)).toEqual([2, 1]);
});

it('sends a track with its points', async () => {
  const { id } = enqueueTrack(phone, 3);

  await settlePromises();

  expect(deployment.team.records.get(id)?.payload?.points?.map(({ seq }) => seq)).toEqual([
    0, 1, 2,
  ]);
});

it('sends before it reads', async () => {
  await enqueueOffline(() => enqueueForm(phone));

  expect(deployment.requests[0]).toMatch(mutationRequests);
});

it('starts a second photo one second after the first, and no third', async () => {
  const gate = createGate();
  deployment.intercept(photoUploads, gate.hold);
  await enqueueForm(phone, { photoCount: 4 });
  const transferCounts = [];

  for (const durationMs of [999, 1, 5000]) {
    await advanceTime(durationMs);
    transferCounts.push(gate.countHeld());
  }

  expect(transferCounts).toEqual([1, 2, 2]);
});

it('sends a new form while photos are in flight', async () => {
  deployment.intercept(photoUploads, answerNever);
  await enqueueForm(phone, { photoCount: 2 });
  await advanceTime(SECOND_MS);

  const { id } = await enqueueForm(phone, { values: { confirmedLiveCount: 1 } });
  await settlePromises();

  expect(deployment.team.records.has(id)).toBe(true);
});

it('starts no photo while records are being sent', async () => {
  const photoGate = createGate();
  deployment.intercept(photoUploads, photoGate.hold);
  await enqueueForm(phone, { photoCount: 2 });
  await settlePromises();
  deployment.intercept(mutationRequests, answerNever);
  await enqueueForm(phone);
  await settlePromises();

  photoGate.release();
  await advanceTime(5 * SECOND_MS);

  expect(photoGate.countHeld()).toBe(0);
});

it('does not let a new message overtake one that waits for a retry', async () => {
  deployment.intercept(mutationRequests, limitTo(1, answerWithError(503)));
  const first = enqueueMessage(phone, 'First');
  await settlePromises();

  const second = enqueueMessage(phone, 'Second');
  await settlePromises();

  expect([...deployment.team.records.keys()]).toEqual([first.id, second.id]);
});

describe('a waypoint that is resolved and then reopened', () => {
  let waypointId: string;

  beforeEach(async () => {
    waypointId = phone.repositories.waypoints.saveAndEnqueue(waypointInput).id;
    await settlePromises();
  });

  it.each([
    ['waits for a retry', 1, SECOND_MS],
    ['has failed', 4, 7 * MINUTE_MS],
  ])('stays open although its resolution %s', async (_description, failureCount, elapsedMs) => {
    deployment.intercept(mutationRequests, limitTo(failureCount, answerWithError(503)));
    setWaypointStatus(phone.repositories, waypointId, 'resolved');
    await advanceTime(elapsedMs);

    setWaypointStatus(phone.repositories, waypointId, 'active');
    await advanceTime(SECOND_MS);
    await phone.teamSync.syncNow();

    expect(phone.repositories.waypoints.getAnnotated(waypointId)?.resolution).toBeNull();
  });
});
