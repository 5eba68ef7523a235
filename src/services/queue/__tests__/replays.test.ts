import { MINUTE_MS, SECOND_MS } from '@/lib/time';

import { type TestServices } from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  type FakeDeployment,
  syncFully,
} from '../../../../test/support/fake-deployment';
import { enqueueForm, waypointInput } from '../../../../test/support/record-inputs';
import {
  answerNever,
  answerWithError,
  createGate,
  limitTo,
  loseResponse,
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

it('stores one record and one copy of each photo when three responses are lost', async () => {
  deployment.intercept(mutationRequests, limitTo(3, loseResponse));
  deployment.intercept(photoUploads, limitTo(3, loseResponse));
  const { id } = await enqueueForm(phone, { photoCount: 2 });
  phone.repositories.forms.enqueue(id);

  await advanceTime(MINUTE_MS);

  expect([...deployment.team.records.values()]).toMatchObject([{ id, revision: 1 }]);
  expect(deployment.team.photoFiles.size).toBe(2);
  expect(phone.repositories.forms.get(id)?.state).toBe('uploaded');
});

describe('an edit while the earlier revision is in flight', () => {
  it('is not cleared by the earlier acknowledgement', async () => {
    const { waypoints, outbox } = phone.repositories;
    const gate = createGate();
    deployment.intercept(mutationRequests, gate.hold);
    const { id } = waypoints.saveAndEnqueue(waypointInput);
    await settlePromises();

    waypoints.saveAndEnqueue({ ...waypointInput, id, name: 'Edited' });
    gate.release();
    await settlePromises();

    expect(outbox.get(id)).toMatchObject({ state: 'queued', revision: 2 });
    expect(waypoints.get(id)?.state).toBe('queued');
  });

  it('is not shown as uploaded while it has not been queued', async () => {
    const { waypoints } = phone.repositories;
    const { id } = waypoints.saveAndEnqueue(waypointInput);

    waypoints.update(id, { name: 'Edited' });
    await syncFully(phone);

    expect(waypoints.get(id)).toMatchObject({ state: 'local', name: 'Edited' });
  });

  it('stays on the server when the earlier revision is replayed last', async () => {
    const { waypoints } = phone.repositories;
    const gate = createGate();
    deployment.intercept(mutationRequests, limitTo(1, gate.hold));
    const { id } = waypoints.saveAndEnqueue(waypointInput);
    await settlePromises();
    waypoints.saveAndEnqueue({ ...waypointInput, id, name: 'Edited' });
    await advanceTime(30 * SECOND_MS);

    gate.release();
    await settlePromises();

    expect(deployment.team.records.get(id)).toMatchObject({ payload: { name: 'Edited' } });
  });
});

it('deletes from the server a record whose create was committed but timed out', async () => {
  deployment.intercept(
    mutationRequests,
    limitTo(1, async (request, next) => {
      await next(request);
      return answerNever(request, next);
    }),
  );
  const { id } = await enqueueForm(phone);
  await advanceTime(30 * SECOND_MS);

  phone.repositories.forms.delete(id);
  await settlePromises();

  expect(deployment.team.records.get(id)?.payload).toBeNull();
});

it('does not bring a record back from the feed while its delete is waiting', async () => {
  const { id } = await enqueueForm(phone);
  await settlePromises();
  deployment.intercept(mutationRequests, answerWithError(503));

  phone.repositories.forms.delete(id);
  await phone.teamSync.sync();

  expect(phone.repositories.forms.get(id)).toBeNull();
});
