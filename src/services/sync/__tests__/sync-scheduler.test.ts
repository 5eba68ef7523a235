import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { registerBackgroundSync } from '@/services/sync/background-sync';

import { createFakeLifecycleAdapter } from '../../../../dev/adapters/lifecycle';
import { type TestServices } from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  type FakeDeployment,
} from '../../../../test/support/fake-deployment';
import { enqueueForm } from '../../../../test/support/record-inputs';
import { anyRequest, dropConnection } from '../../../../test/support/request-faults';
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

function countRequests(pattern: RegExp) {
  return deployment.requests.filter((request) => pattern.test(request)).length;
}

it('sends when the connection returns', async () => {
  phone.device.setState({ isAirplaneMode: true });
  const { id } = await enqueueForm(phone);
  await settlePromises();

  phone.device.setState({ isAirplaneMode: false });
  await settlePromises();

  expect(deployment.team.records.has(id)).toBe(true);
});

it('sends at launch', async () => {
  const endOutage = deployment.intercept(anyRequest, dropConnection);
  const { id } = await enqueueForm(phone);
  await settlePromises();
  endOutage();

  await phone.restart();
  await settlePromises();

  expect(deployment.team.records.has(id)).toBe(true);
});

it('uploads to a server that answers although the phone reports no connection', async () => {
  const connectivity = { subscribe: () => () => undefined };
  const localPhone = await deployment.addPhone({ adapters: { connectivity } });

  const { id } = await enqueueForm(localPhone);
  await settlePromises();

  expect(localPhone.teamSync.store.getState().connectionType).toBe('none');
  expect(deployment.team.records.has(id)).toBe(true);
});

it('probes an unreachable server every 5 s while items wait', async () => {
  deployment.intercept(anyRequest, dropConnection);
  await enqueueForm(phone);
  await settlePromises();
  deployment.requests.length = 0;

  await advanceTime(20 * SECOND_MS);

  expect(deployment.requests).toEqual(Array(4).fill('GET /api/v1/ready'));
});

it('does not probe while nothing waits', async () => {
  deployment.intercept(anyRequest, dropConnection);
  await phone.teamSync.sync();
  deployment.requests.length = 0;

  await advanceTime(20 * SECOND_MS);

  expect(deployment.requests).toEqual([]);
});

it('polls messages every 3 s only while Chat is open', async () => {
  deployment.requests.length = 0;

  const closeChat = phone.teamSync.watchChat();
  await advanceTime(9 * SECOND_MS);
  closeChat();
  await advanceTime(9 * SECOND_MS);

  expect(countRequests(/messages/)).toBe(4);
});

describe('in the background', () => {
  const lifecycle = createFakeLifecycleAdapter();
  let runBackgroundTask: () => Promise<void>;
  let formId: string;

  beforeEach(async () => {
    phone.stop();
    const backgroundTask = {
      registerTask: async (task: () => Promise<void>) => void (runBackgroundTask = task),
    };
    const pocketedPhone = await deployment.addPhone({ adapters: { lifecycle, backgroundTask } });
    registerBackgroundSync(pocketedPhone);
    lifecycle.setActive(false);
    const endOutage = deployment.intercept(anyRequest, dropConnection);
    formId = (await enqueueForm(pocketedPhone, { photoCount: 2 })).id;
    await settlePromises();
    endOutage();
    deployment.requests.length = 0;
  });

  it('neither probes nor polls', async () => {
    await advanceTime(MINUTE_MS);

    expect(deployment.requests).toEqual([]);
  });

  it('sends on the return to the foreground', async () => {
    lifecycle.setActive(true);
    await settlePromises();

    expect(deployment.team.records.has(formId)).toBe(true);
  });

  it('ends the OS task only when answers and photos are up', async () => {
    await runBackgroundTask();

    expect(deployment.team.photoFiles.size).toBe(2);
  });
});
