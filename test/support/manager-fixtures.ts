import { randomInt, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import type { FormPayload, FormUpsert, MarkingUpsert, MessageUpsert } from '@/api/generated/schema';
import { getFormLocation } from '@/lib/forms/upload-values';

import { createSampleRecords, type SampleRecords } from '../../dev/sample-records';
import { uploadSampleRecords, type UploadTarget } from '../../dev/samples/upload-samples';
import { createTeam, type Member, type Team } from '../../dev/team-setup';
import { expect, test as base } from './fixtures';
import type { TestServer } from './server';

const forbiddenLogPattern = /Content Security Policy|Image .* could not be loaded/;

export interface SampleTeam extends Team {
  member: Member;
  records: SampleRecords;
}

export function createUploadTarget(server: TestServer, team: Team, author: Member): UploadTarget {
  return { serverUrl: server.url, teamId: team.id, accessToken: author.accessToken };
}

/** Creates a team that holds the sample incident, or a larger one with `sizes`. */
export async function createSampleTeam(
  server: TestServer,
  sizes?: Parameters<typeof createSampleRecords>[0],
): Promise<SampleTeam> {
  const team = await createTeam(server);
  const member = await team.addMember('Tom Ashby');
  const records = createSampleRecords(sizes);
  const targets = [member, team.admin].map((author) => createUploadTarget(server, team, author));
  await uploadSampleRecords(targets, records);
  return { ...team, member, records };
}

/** Returns a new valid form of `templateId`, without photos, with `answers` changed. */
export function createFormUpsert(templateId: string, answers: FormPayload['values']): FormUpsert {
  const { forms } = createSampleRecords({ seed: randomInt(2 ** 31) });
  const sample = forms.findLast(({ payload }) => payload.templateId === templateId);
  if (!sample) throw new Error(`The sample records have no form with templateId ${templateId}`);
  const values = { ...sample.payload.values, ...answers };
  const payload = { ...sample.payload, values, ...getFormLocation(values), photos: [] };
  return { ...sample, recordId: randomUUID(), payload };
}

export function createClearanceUpsert(
  link: { worksiteId: string } | { formId: string },
): MarkingUpsert {
  const time = new Date().toISOString();
  const content = { kind: 'clearance', letter: 'C', teamIdLabel: 'NZL01', ...link } as const;
  const payload = { ...content, clearedAt: time, createdAt: time, updatedAt: time };
  return {
    operation: 'upsert',
    recordType: 'marking',
    recordId: randomUUID(),
    revision: 1,
    payload,
  };
}

export function createMessageUpsert(text: string): MessageUpsert {
  const payload = { text, sentAt: new Date().toISOString() };
  return {
    operation: 'upsert',
    recordType: 'message',
    recordId: randomUUID(),
    revision: 1,
    payload,
  };
}

export async function expectNoAxeViolation(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(findings, page.url()).toEqual([]);
}

export async function downloadFile(control: Locator): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** The figure of the totals tile labelled `label`, with the words that qualify it. */
export function getTotal(manager: Page, label: string): Locator {
  return manager.getByRole('term').filter({ hasText: label }).locator('+ dd > p:first-child');
}

/**
 * Adds `sampleTeam`, which tests only read, and makes every manager page fail its test on a request
 * to another host, a violation of the content security policy or a missing map symbol.
 */
export const test = base.extend<object, { sampleTeam: SampleTeam }>({
  sampleTeam: [
    async ({ server }, use) => use(await createSampleTeam(server)),
    { scope: 'worker', timeout: 120_000 },
  ],

  openManager: async ({ openManager }, use) => {
    const findings: string[] = [];
    await use(async (account, path = '/') => {
      const page = await openManager(account, 'about:blank');
      page.context().on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && !request.isNavigationRequest()) {
          if (origin !== new URL(page.url()).origin) findings.push(request.url());
        }
      });
      page.on('console', (message) => {
        if (forbiddenLogPattern.test(message.text())) findings.push(message.text());
      });
      await page.goto(path);
      return page;
    });
    expect(findings).toEqual([]);
  },
});

export { expect };
