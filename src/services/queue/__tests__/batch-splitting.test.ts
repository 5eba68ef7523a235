import { readJson } from '../../../../dev/fake-api/read-json';
import { type TestServices } from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  type FakeDeployment,
  type Interceptor,
} from '../../../../test/support/fake-deployment';
import { waypointInput } from '../../../../test/support/record-inputs';
import { answerWithError, mutationRequests } from '../../../../test/support/request-faults';
import { installSimulatedTime, settlePromises } from '../../../../test/support/simulated-time';

installSimulatedTime();

let deployment: FakeDeployment;
let phone: TestServices;

beforeEach(async () => {
  deployment = createFakeDeployment();
  phone = await deployment.addPhone();
});

function getItem(recordId: string) {
  return phone.repositories.outbox.get(recordId);
}

function failBatchesWith(recordId: string, fault: Interceptor): Interceptor {
  return async (request, next) => {
    const body = JSON.stringify(await readJson(request.clone()));
    return body.includes(recordId) ? fault(request, next) : next(request);
  };
}

function enqueueWaypoints(count: number) {
  return Array.from(
    { length: count },
    () => phone.repositories.waypoints.saveAndEnqueue(waypointInput).id,
  );
}

describe('when one item breaks its batch', () => {
  it('isolates the item after a 500, and only it uses an attempt', async () => {
    const ids = enqueueWaypoints(5);
    deployment.intercept(mutationRequests, failBatchesWith(ids[2] ?? '', answerWithError(500)));

    await settlePromises();

    expect(ids.map((id) => `${getItem(id)?.state} ${getItem(id)?.attemptCount}`)).toEqual([
      'uploaded 0',
      'uploaded 0',
      'queued 1',
      'uploaded 0',
      'uploaded 0',
    ]);
  });

  it('fails the item at once after an unlisted 4xx', async () => {
    const [goodId = '', badId = ''] = enqueueWaypoints(2);
    const refusal = answerWithError(413, 'request_too_large');
    deployment.intercept(mutationRequests, failBatchesWith(badId, refusal));

    await settlePromises();

    expect(getItem(goodId)?.state).toBe('uploaded');
    expect(getItem(badId)).toMatchObject({ state: 'failed', errorCode: 'request_too_large' });
  });

  it('fails a rejected item with its reason and accepts the others', async () => {
    const badId = phone.repositories.waypoints.saveAndEnqueue({ ...waypointInput, lat: 91 }).id;
    const [goodId = ''] = enqueueWaypoints(1);

    await settlePromises();

    expect(getItem(badId)).toMatchObject({ state: 'failed', errorCode: 'invalid_payload' });
    expect(getItem(goodId)?.state).toBe('uploaded');
  });

  it('uploads the correction of a rejected record', async () => {
    const { waypoints } = phone.repositories;
    const { id } = waypoints.saveAndEnqueue({ ...waypointInput, lat: 91 });
    await settlePromises();

    waypoints.saveAndEnqueue({ ...waypointInput, id });
    await settlePromises();

    expect(waypoints.get(id)?.state).toBe('uploaded');
  });
});
