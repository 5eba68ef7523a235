import { createStore } from 'zustand/vanilla';

import { createTestServices } from '../../../test/support/create-test-services';
import { enqueueForm } from '../../../test/support/record-inputs';
import { advanceTime, installSimulatedTime } from '../../../test/support/simulated-time';
import { type DeviceState, deviceStore } from '../../device-state';
import { SLOW_RESPONSE_DELAY_MS } from '../fault-modes';
import { createPreviewFetch, fakeLogin } from '../preview-fetch';

installSimulatedTime();

it.each([
  ['fake', 0, { state: 'uploaded' }],
  ['slow', SLOW_RESPONSE_DELAY_MS - 1, { state: 'queued' }],
  ['slow', SLOW_RESPONSE_DELAY_MS, { state: 'uploaded' }],
  ['timeout', 40_000, { state: 'queued', errorCode: 'timeout' }],
  ['401', 0, { state: 'queued', attemptCount: 0 }],
  ['403', 0, { state: 'failed', errorCode: 'not_approved_member' }],
  ['500', 0, { state: 'queued', errorCode: 'internal_error' }],
] as const)('in mode %s, after %i ms, a form is %j', async (apiMode, durationMs, expectedItem) => {
  const device = createStore<DeviceState>(() => ({
    ...deviceStore.getInitialState(),
    apiMode: 'fake',
  }));
  const phone = await createTestServices({
    session: 'signedOut',
    fetch: createPreviewFetch(device),
  });
  await phone.session.signIn(fakeLogin);
  await phone.teamSync.sync();
  device.setState({ apiMode });

  const { id } = await enqueueForm(phone);
  await advanceTime(durationMs);

  expect(phone.repositories.outbox.get(id)).toMatchObject(expectedItem);
});
