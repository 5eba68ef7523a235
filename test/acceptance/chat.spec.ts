import { signUpAccount } from '../../dev/team-setup';
import { getMessageBox, postMessages, readChatTexts, sendChatMessage } from '../support/chat-steps';
import { expect, test } from '../support/fixtures';
import {
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
  setDeviceState,
  syncPhone,
} from '../support/phone-steps';

test(
  'without a team, sending shows a notice and sends nothing',
  { tag: '@check-02' },
  async ({ openPhone, server }) => {
    const phone = await openPhone({ account: await signUpAccount(server.url, 'Ana Ruiz') });
    await pressButton(phone, 'Continue without a team');
    await openTab(phone, 'Chat');
    await sendChatMessage(phone, 'Anyone there?');

    await expect(phone.getByRole('alert')).toContainText('Join a team');
    await expect(getMessageBox(phone)).toHaveValue('Anyone there?');
    await expect(phone.getByRole('tab', { name: 'Outbox', exact: true })).toBeVisible();
    expect(await readChatTexts(phone)).toEqual([]);
  },
);

test('blank and overlong text are refused with their reason', async ({ phone }) => {
  await openTab(phone, 'Chat');

  await sendChatMessage(phone, '  \n ');
  await expect(phone.getByRole('alert')).toHaveText('Type a message first.');
  await sendChatMessage(phone, 'x'.repeat(1001));
  await expect(phone.getByRole('alert')).toContainText('1000 characters at most');
  expect(await readChatTexts(phone)).toEqual([]);
});

test('two phones that write offline, one with a wrong clock, end with the same order', async ({
  phone,
  openPhone,
  team,
}) => {
  const wrongClockPhone = await openPhone({ account: team.admin });
  await wrongClockPhone.clock.setSystemTime('2001-01-01T00:00:00Z');
  for (const [page, prefix] of [
    [phone, 'Tom'],
    [wrongClockPhone, 'Mere'],
  ] as const) {
    await setDeviceState(page, { isAirplaneMode: true });
    await openTab(page, 'Chat');
    await sendChatMessage(page, `${prefix} 1`);
    await sendChatMessage(page, `${prefix} 2`);
    await expect(getVisibleText(page, '· Queued')).toHaveCount(2);
  }

  for (const page of [phone, wrongClockPhone]) {
    await setDeviceState(page, { isAirplaneMode: false });
    await expect(getVisibleText(page, '· Sent')).toHaveCount(2);
  }

  for (const page of [phone, wrongClockPhone]) {
    await expect.poll(() => readChatTexts(page)).toEqual(['Tom 1', 'Tom 2', 'Mere 1', 'Mere 2']);
  }
});

test('the unread count clears once Chat is opened', async ({ phone, team }) => {
  await postMessages(team, team.admin, ['Dog team to 0056', 'Bring shoring']);
  await syncPhone(phone);
  await expect(getVisibleText(phone, '2 unread')).toBeVisible();

  await phone.getByRole('tab', { name: 'Chat, 2' }).click();

  await expect(phone.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('scrolling up reaches messages older than the first page', async ({
  openPhone,
  member,
  team,
}) => {
  const texts = Array.from({ length: 230 }, (_, index) => `Message ${index}`);
  await postMessages(team, team.admin, texts);
  const phone = await openPhone({ account: member });
  await openTab(phone, 'Chat');
  await expect(getVisibleText(phone, 'Message 229')).toBeInViewport();

  await phone.mouse.move(200, 400);
  await expect(async () => {
    await phone.mouse.wheel(0, -5000);
    expect(await readChatTexts(phone)).toContain('Message 0');
  }).toPass({ intervals: [200], timeout: 60_000 });
});

test('an unsent text survives a restart', async ({ phone }) => {
  await openTab(phone, 'Chat');
  await getMessageBox(phone).fill('Voice contact on level');
  await restartApp(phone);
  await openTab(phone, 'Chat');

  await expect(getMessageBox(phone)).toHaveValue('Voice contact on level');
});
