import { DAY_MS, SECOND_MS } from '@/lib/time';

import { type TestServices } from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  type FakeDeployment,
  syncFully,
} from '../../../../test/support/fake-deployment';
import { enqueueMessage } from '../../../../test/support/record-inputs';
import { limitTo, loseResponse, mutationRequests } from '../../../../test/support/request-faults';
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

function listTexts({ repositories }: TestServices) {
  return repositories.messages
    .list()
    .map(({ text }) => text)
    .reverse();
}

async function postMessages(count: number) {
  for (let index = 0; index < count; index += 1) enqueueMessage(phone, `Message ${index}`);
  await syncFully(phone);
}

it('shows messages written offline on a wrong clock once, in one order on every phone', async () => {
  const teammate = await deployment.addPhone();
  const realTime = Date.now();
  phone.device.setState({ isAirplaneMode: true });
  jest.setSystemTime(realTime + 2 * DAY_MS);
  enqueueMessage(phone, 'Offline 1');
  jest.setSystemTime(new Date('2000-01-01'));
  enqueueMessage(phone, 'Offline 2');
  jest.setSystemTime(realTime);
  enqueueMessage(teammate, 'Online');
  await syncFully(teammate);
  deployment.intercept(mutationRequests, limitTo(1, loseResponse));

  phone.device.setState({ isAirplaneMode: false });
  await advanceTime(30 * SECOND_MS);

  expect(listTexts(phone)).toEqual(['Online', 'Offline 1', 'Offline 2']);
  expect(listTexts(teammate)).toEqual(listTexts(phone));
});

it('lists unsent messages last, in the order they were written', async () => {
  await postMessages(1);
  phone.device.setState({ isAirplaneMode: true });

  jest.setSystemTime(new Date('2000-01-02'));
  enqueueMessage(phone, 'Unsent 1');
  jest.setSystemTime(new Date('2000-01-01'));
  enqueueMessage(phone, 'Unsent 2');

  expect(listTexts(phone)).toEqual(['Message 0', 'Unsent 1', 'Unsent 2']);
});

it('marks an accepted message as sent', async () => {
  const { id } = enqueueMessage(phone, 'Hello');

  await settlePromises();

  expect(phone.repositories.messages.get(id)?.state).toBe('sent');
});

it('gives a new member the newest page, and older ones on request', async () => {
  await postMessages(60);
  const newcomer = await deployment.addPhone();
  expect(listTexts(newcomer)).toEqual(listTexts(phone).slice(-50));
  expect(newcomer.teamSync.store.getState().hasOlderMessages).toBe(true);

  await newcomer.teamSync.loadOlderMessages();

  expect(listTexts(newcomer)).toEqual(listTexts(phone));
  expect(newcomer.teamSync.store.getState().hasOlderMessages).toBe(false);
});

it('reads every message that arrived since the last poll', async () => {
  await postMessages(1);
  const teammate = await deployment.addPhone();
  await postMessages(60);

  await teammate.teamSync.pollMessages();

  expect(listTexts(teammate)).toHaveLength(61);
});

it('removes a deleted message from other phones', async () => {
  const { id } = enqueueMessage(phone, 'Wrong team');
  await syncFully(phone);
  const teammate = await deployment.addPhone();

  phone.repositories.messages.delete(id);
  await syncFully(phone);
  await teammate.teamSync.sync();

  expect(listTexts(teammate)).toEqual([]);
});
