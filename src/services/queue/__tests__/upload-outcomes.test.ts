import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';

import { type TestServices } from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  type FakeDeployment,
} from '../../../../test/support/fake-deployment';
import { enqueueForm } from '../../../../test/support/record-inputs';
import {
  answerNever,
  answerWithError,
  answerWithLoginPage,
  anyRequest,
  dropConnection,
  limitTo,
  mutationRequests,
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

function getItem(recordId: string) {
  return phone.repositories.outbox.get(recordId);
}

describe('without a connection', () => {
  it('keeps the item queued and uses no attempt', async () => {
    phone.device.setState({ isAirplaneMode: true });
    const { id } = await enqueueForm(phone);

    await advanceTime(allRetriesMs);

    expect(getItem(id)).toMatchObject({ state: 'queued', attemptCount: 0 });
  });

  it('keeps the item queued behind a login page, and says why', async () => {
    deployment.intercept(anyRequest, answerWithLoginPage);
    const { id } = await enqueueForm(phone);

    await advanceTime(allRetriesMs);

    expect(getItem(id)).toMatchObject({ state: 'queued', attemptCount: 0 });
    expect(phone.teamSync.store.getState().serverStatus).toBe('captivePortal');
  });

  it('does not take JSON from another service for an acknowledgement', async () => {
    deployment.intercept(mutationRequests, () => Response.json({ results: [] }));
    const { id } = await enqueueForm(phone);

    await settlePromises();

    expect(getItem(id)?.state).toBe('queued');
  });

  it('sends an item again at once when its connection broke although the server answers', async () => {
    deployment.intercept(mutationRequests, limitTo(1, dropConnection));
    const { id } = await enqueueForm(phone);

    await settlePromises();

    expect(getItem(id)?.state).toBe('uploaded');
  });

  it('waits 5 s between tries of an item whose connection keeps breaking', async () => {
    deployment.intercept(mutationRequests, dropConnection);
    await enqueueForm(phone);

    await advanceTime(10 * SECOND_MS);

    expect(deployment.batches).toHaveLength(4);
  });
});

describe('after a timeout or a server error', () => {
  it('keeps the item queued when the request times out', async () => {
    deployment.intercept(mutationRequests, answerNever);
    const { id } = await enqueueForm(phone);

    await advanceTime(30 * SECOND_MS);

    expect(getItem(id)).toMatchObject({ state: 'queued', attemptCount: 1, errorCode: 'timeout' });
  });

  it('retries after 10 s, 60 s and 5 min', async () => {
    const requestTimesMs: number[] = [];
    const startedAt = performance.now();
    deployment.intercept(mutationRequests, (request, next) => {
      requestTimesMs.push(performance.now() - startedAt);
      return answerWithError(503)(request, next);
    });
    await enqueueForm(phone);

    await advanceTime(2 * allRetriesMs);

    expect(requestTimesMs).toEqual([0, 10_000, 70_000, 370_000]);
  });

  it('marks the record failed after the third retry', async () => {
    deployment.intercept(mutationRequests, answerWithError(500));
    const { id } = await enqueueForm(phone);

    await advanceTime(allRetriesMs);

    expect(phone.repositories.forms.get(id)?.state).toBe('failed');
  });

  it('starts the count again on a manual retry', async () => {
    deployment.intercept(mutationRequests, answerWithError(500));
    const { id } = await enqueueForm(phone);
    await advanceTime(allRetriesMs);

    phone.uploadQueue.retryRecord(id);
    await settlePromises();

    expect(getItem(id)).toMatchObject({ state: 'queued', attemptCount: 1 });
  });

  it('sends a failed item by itself once an unreachable server is back', async () => {
    const endOutage = deployment.intercept(anyRequest, answerWithError(502));
    const { id } = await enqueueForm(phone);
    await advanceTime(allRetriesMs);
    expect(getItem(id)?.state).toBe('failed');

    endOutage();
    await advanceTime(5 * SECOND_MS);

    expect(getItem(id)?.state).toBe('uploaded');
  });

  it('skips the wait on Send now', async () => {
    deployment.intercept(mutationRequests, limitTo(1, answerWithError(503)));
    const { id } = await enqueueForm(phone);
    await settlePromises();

    await phone.teamSync.syncNow();

    expect(getItem(id)?.state).toBe('uploaded');
  });

  it('sends another record while one waits for its retry', async () => {
    deployment.intercept(mutationRequests, limitTo(1, answerWithError(503)));
    await enqueueForm(phone);
    await settlePromises();

    const { id } = await enqueueForm(phone);
    await settlePromises();

    expect(getItem(id)?.state).toBe('uploaded');
  });

  it('still retries when the clock jumps to 2000 and then two days ahead', async () => {
    const realTime = Date.now();
    deployment.intercept(mutationRequests, limitTo(2, answerWithError(503)));
    const { id } = await enqueueForm(phone);
    await settlePromises();

    jest.setSystemTime(new Date('2000-01-01'));
    await advanceTime(10 * SECOND_MS);
    jest.setSystemTime(realTime + 2 * DAY_MS);
    await advanceTime(MINUTE_MS);

    expect(getItem(id)?.state).toBe('uploaded');
  });
});

describe('after a 429', () => {
  const throttle = answerWithError(429, 'too_many_attempts', { 'retry-after': '45' });

  it('sends nothing before Retry-After, not even on Send now, and uses no attempt', async () => {
    deployment.intercept(mutationRequests, throttle);
    const { id } = await enqueueForm(phone);

    await advanceTime(44 * SECOND_MS);
    await phone.teamSync.syncNow();

    expect(deployment.batches).toHaveLength(1);
    expect(getItem(id)).toMatchObject({ state: 'queued', attemptCount: 0 });
  });

  it('sends when Retry-After has passed', async () => {
    deployment.intercept(mutationRequests, limitTo(1, throttle));
    const { id } = await enqueueForm(phone);

    await advanceTime(45 * SECOND_MS);

    expect(getItem(id)?.state).toBe('uploaded');
  });
});

describe('after a 403', () => {
  it('fails the item at once and does not retry', async () => {
    deployment.setMembership(phone, 'removed');
    const { id } = await enqueueForm(phone);

    await advanceTime(2 * MINUTE_MS);

    expect(getItem(id)).toMatchObject({ state: 'failed', errorCode: 'not_approved_member' });
    expect(deployment.batches).toHaveLength(1);
  });

  it('queues the item again when a sync reads approved', async () => {
    deployment.intercept(mutationRequests, limitTo(1, answerWithError(403, 'not_approved_member')));
    const { id } = await enqueueForm(phone);
    await settlePromises();

    await phone.teamSync.sync();

    expect(getItem(id)?.state).toBe('uploaded');
  });
});

describe('with full phone storage', () => {
  async function fillStorageWithQueuedForms() {
    phone.device.setState({ isAirplaneMode: true });
    const values = { notes: 'x'.repeat(40_000) };
    const forms = [await enqueueForm(phone, { values }), await enqueueForm(phone, { values })];
    await settlePromises();
    phone.device.setState({ isStorageFull: true, isAirplaneMode: false });
    await settlePromises();
    return forms;
  }

  it('still delivers every batch, and reports the full storage', async () => {
    await fillStorageWithQueuedForms();

    expect(deployment.team.records.size).toBe(2);
    expect(phone.teamSync.store.getState().isStorageFull).toBe(true);
  });

  it('empties the outbox once there is space again', async () => {
    await fillStorageWithQueuedForms();

    phone.device.setState({ isStorageFull: false });
    await advanceTime(MINUTE_MS);

    expect(phone.repositories.outbox.countUnsent()).toBe(0);
    expect(phone.teamSync.store.getState().isStorageFull).toBe(false);
  });
});
