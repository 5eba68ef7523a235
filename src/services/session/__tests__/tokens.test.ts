import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';

import { type TestServices } from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  type FakeDeployment,
  fakePassword,
  syncFully,
} from '../../../../test/support/fake-deployment';
import { enqueueForm } from '../../../../test/support/record-inputs';
import {
  answerWithError,
  answerWithLoginPage,
  limitTo,
  loseResponse,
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

const refreshRequests = /auth\/refresh/;

async function queueFormsFor31DaysOffline() {
  phone.device.setState({ isAirplaneMode: true });
  for (let index = 0; index < 20; index += 1) await enqueueForm(phone);
  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  phone = await phone.restart();
}

/** A keychain whose calls of one kind throw while `lock.isLocked`. */
function createLockableStorage(lockedCall: 'getItem' | 'setItem') {
  const secrets = new Map<string, string>();
  const lock = { isLocked: false };
  const checkLock = (call: string) => {
    if (lock.isLocked && call === lockedCall) throw new Error('User interaction is not allowed');
  };
  const secureStorage = {
    async getItem(key: string) {
      checkLock('getItem');
      return secrets.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      checkLock('setItem');
      secrets.set(key, value);
    },
    deleteItem: async (key: string) => void secrets.delete(key),
  };
  return { secureStorage, lock };
}

it('sends all 20 items after one refresh, following 31 days offline', async () => {
  await queueFormsFor31DaysOffline();
  deployment.api.expireAccessTokens();

  phone.device.setState({ isAirplaneMode: false });
  await Promise.all([syncFully(phone), phone.teamSync.pollMessages()]);

  expect(deployment.team.records.size).toBe(20);
  expect(deployment.requests.filter((request) => refreshRequests.test(request))).toHaveLength(1);
});

describe('when the refresh is refused', () => {
  beforeEach(async () => {
    await queueFormsFor31DaysOffline();
    deployment.api.revokeSessions();
    phone.device.setState({ isAirplaneMode: false });
    await settlePromises();
  });

  it('asks for sign-in and leaves the app usable', async () => {
    await enqueueForm(phone);

    expect(phone.session.store.getState().needsSignIn).toBe(true);
    expect(phone.repositories.forms.count()).toBe(21);
  });

  it('pauses the queue without using an attempt', async () => {
    deployment.batches.length = 0;

    await advanceTime(2 * MINUTE_MS);

    expect(deployment.batches).toEqual([]);
    expect(phone.repositories.outbox.listPending()[0]).toMatchObject({ attemptCount: 0 });
  });

  it('sends all 20 items after a sign-in', async () => {
    await phone.session.signIn({ email: 'member-1@example.org', password: fakePassword });
    await settlePromises();

    expect(deployment.team.records.size).toBe(20);
    expect(phone.session.store.getState().needsSignIn).toBe(false);
  });
});

it.each([
  ['its response is lost', loseResponse],
  ['the server fails', answerWithError(500)],
  ['a login page answers', answerWithLoginPage],
])('keeps the session when a refresh is tried and %s', async (_description, fault) => {
  deployment.api.expireAccessTokens();
  deployment.intercept(refreshRequests, limitTo(1, fault));

  const { id } = await enqueueForm(phone);
  await advanceTime(10 * SECOND_MS);

  expect(deployment.team.records.has(id)).toBe(true);
});

it('does not ask for sign-in when a renewed token expires before it is used', async () => {
  deployment.api.expireAccessTokens();
  deployment.intercept(
    refreshRequests,
    limitTo(1, async (request, next) => {
      const response = await next(request);
      deployment.api.expireAccessTokens();
      return response;
    }),
  );

  const { id } = await enqueueForm(phone);
  await settlePromises();

  expect(deployment.team.records.has(id)).toBe(true);
});

it('retries later, without a sign-in, when every renewed token of a request is refused', async () => {
  deployment.intercept(mutationRequests, limitTo(3, answerWithError(401, 'not_authenticated')));
  const { id } = await enqueueForm(phone);
  await settlePromises();
  expect(phone.repositories.outbox.get(id)).toMatchObject({ state: 'queued', attemptCount: 1 });

  await advanceTime(10 * SECOND_MS);

  expect(deployment.team.records.has(id)).toBe(true);
});

it('stays signed in when secure storage cannot be read, and tries again later', async () => {
  const { secureStorage, lock } = createLockableStorage('getItem');
  const unlockedPhone = await deployment.addPhone({ adapters: { secureStorage } });
  lock.isLocked = true;
  const lockedPhone = await unlockedPhone.restart();
  const { id } = await enqueueForm(lockedPhone);
  await settlePromises();
  expect(lockedPhone.session.store.getState()).toMatchObject({ needsSignIn: false });

  lock.isLocked = false;
  await advanceTime(30 * SECOND_MS);

  expect(deployment.team.records.has(id)).toBe(true);
});

it('stores refreshed tokens later when secure storage could not be written', async () => {
  const { secureStorage, lock } = createLockableStorage('setItem');
  const lockedPhone = await deployment.addPhone({ adapters: { secureStorage } });
  lock.isLocked = true;
  for (let refreshCount = 0; refreshCount < 3; refreshCount += 1) {
    deployment.api.expireAccessTokens();
    await lockedPhone.teamSync.sync();
  }
  lock.isLocked = false;
  await lockedPhone.teamSync.sync();

  deployment.api.expireAccessTokens();
  const restartedPhone = await lockedPhone.restart();
  await restartedPhone.teamSync.sync();

  expect(restartedPhone.session.store.getState().needsSignIn).toBe(false);
});

it('writes no answer and no token to the log', async () => {
  const lines: string[] = [];
  const log = { writeLine: (line: string) => void lines.push(line) };
  const loggingPhone = await deployment.addPhone({ adapters: { log } });
  deployment.intercept(mutationRequests, (request) =>
    Promise.reject(new Error(`${request.headers.get('authorization')} Ayşe Yılmaz`)),
  );

  await enqueueForm(loggingPhone, { values: { victimName: 'Ayşe Yılmaz' } });
  await settlePromises();

  expect(new Set(lines)).toEqual(new Set(['An upload failed: Request failed: no_connection']));
});
