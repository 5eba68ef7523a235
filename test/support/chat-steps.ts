import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Member, Team } from '../../dev/team-setup';
import { pressButton } from './phone-steps';

export function getMessageBox(phone: Page) {
  return phone.getByRole('textbox', { name: 'Message' });
}

export async function sendChatMessage(phone: Page, text: string) {
  await getMessageBox(phone).fill(text);
  await pressButton(phone, 'Send');
}

/** Returns the messages' texts from top to bottom. The list recycles rows, so DOM order differs. */
export function readChatTexts(phone: Page) {
  return phone
    .getByTestId('chat-text')
    .evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((element) => element.textContent),
    );
}

/** Posts messages through the API, as a teammate's phone does. */
export async function postMessages(
  team: Team,
  author: Member,
  texts: string[],
  sentAt = new Date(),
) {
  await author.sendRequest('POST', `/teams/${team.id}/mutations`, {
    mutations: texts.map((text) => ({
      recordType: 'message',
      recordId: randomUUID(),
      revision: 1,
      operation: 'upsert',
      payload: { text, sentAt },
    })),
  });
}
