import { postMessages, sendChatMessage } from '../support/chat-steps';
import { expect, test } from '../support/fixtures';
import { refuseMutations } from '../support/outbox-steps';
import { getVisibleText, openTab, setDeviceState } from '../support/phone-steps';
import { captureScreen } from '../support/screenshots';

test('chat', async ({ phone, team }) => {
  await openTab(phone, 'Chat');
  await captureScreen(phone, 'chat/empty');

  const teammate = await team.addMember('Ana Ruiz');
  const fortyMinutesAgo = new Date(Date.now() - 40 * 60_000);
  await postMessages(team, team.admin, ['Squad 2, go to NZL01-0056.', 'Gas is shut off there.']);
  await postMessages(team, teammate, ['Dog alert on the east side of 0051.'], fortyMinutesAgo);
  await sendChatMessage(phone, 'On our way, 10 minutes.');
  await expect(getVisibleText(phone, 'Dog alert')).toBeVisible();
  await setDeviceState(phone, { isAirplaneMode: true });
  await sendChatMessage(phone, 'Voice contact with two people under the stairwell.');
  await captureScreen(phone, 'chat/offline');
});

test('failed message', async ({ phone }) => {
  await openTab(phone, 'Chat');
  await refuseMutations(phone, 422, 'invalid_request');
  await sendChatMessage(phone, 'Crane needed at NZL01-0056, access from the north.');
  await expect(phone.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(phone, 'chat/failed');
});
