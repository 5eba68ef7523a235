import { buildChatRows } from '@/lib/chat-rows';

function createMessage(receivedAt: string, overrides = {}) {
  return { authorId: 'tom', sentAt: receivedAt, receivedAt, ...overrides };
}

it('starts a day at the first message after midnight', () => {
  const rows = buildChatRows(
    ['2027-01-09T23:58:00', '2027-01-09T23:59:00', '2027-01-10T00:01:00'].map((time) =>
      createMessage(time),
    ),
  );
  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
});

it('groups consecutive messages until the author changes', () => {
  const rows = buildChatRows([
    createMessage('2027-01-10T10:00:00'),
    createMessage('2027-01-10T10:01:00'),
    createMessage('2027-01-10T10:02:00', { authorId: 'ana' }),
  ]);
  expect(rows.map((row) => row.startsGroup)).toEqual([true, false, true]);
});

it('marks a message that was written an hour before it arrived as late', () => {
  const [row] = buildChatRows([
    createMessage('2027-01-10T11:00:00', { sentAt: '2027-01-10T10:00:00' }),
  ]);
  expect(row?.isLate).toBe(true);
});

it("places a message by the server's time when the author's clock is wrong", () => {
  const rows = buildChatRows([
    createMessage('2027-01-10T10:00:00'),
    createMessage('2027-01-10T10:01:00', { sentAt: '2027-01-12T10:01:00' }),
  ]);
  expect(rows[1]).toMatchObject({ shownAt: '2027-01-10T10:01:00', startsDay: false });
});
