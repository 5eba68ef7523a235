import { expect, type Locator, type Page } from '@playwright/test';

import type { FormContent } from '@/lib/forms/template';

import { getVisibleText, openTab, pressButton } from './phone-steps';
import { attachPhotos } from './photo-steps';

export type TemplateName =
  'Structure Triage' | 'Worksite Report' | 'Victim Extrication' | 'Sector Assessment';

/** Opens a new form from the Forms tab. The phone must show the tab bar. */
export async function startForm(phone: Page, templateName: TemplateName) {
  await openTab(phone, 'Forms');
  await pressButton(phone, 'New form');
  await pressButton(phone, new RegExp(`^${templateName}`));
  await expect(phone.getByRole('button', { name: 'Mark complete' })).toBeVisible();
}

export async function openSection(phone: Page, title: string) {
  await phone.getByRole('tab', { name: new RegExp(`^${title}(,|$)`) }).click();
}

/** The field with this key or row path, with its label, error and warnings. */
export function getField(phone: Page, path: string): Locator {
  return phone.getByTestId(`field-${path}`);
}

/** Types into text and number fields of the open section, by key. */
export async function typeAnswers(phone: Page, textsByPath: Record<string, string>) {
  for (const [path, text] of Object.entries(textsByPath)) {
    await getField(phone, path).getByRole('textbox').fill(text);
  }
}

/** Presses an option that is visible in its field. */
export async function chooseOption(phone: Page, path: string, label: string) {
  await getField(phone, path).getByText(label, { exact: true }).last().click();
}

/** Chooses an option of a long list, which opens in a sheet. */
export async function chooseFromSheet(phone: Page, path: string, label: string) {
  await getField(phone, path).getByRole('button').first().click();
  await phone.getByRole('dialog').getByRole('radio', { name: label, exact: true }).click();
  await expect(phone.getByRole('dialog')).toBeHidden();
}

export async function takePosition(phone: Page, path = 'position') {
  const field = getField(phone, path);
  await field.getByRole('button', { name: 'Use my position' }).click();
  await expect(field.getByRole('button', { name: 'Clear position' })).toBeVisible();
}

interface TriageAnswers {
  worksiteId?: string;
  /** Above 0 it gives category A; 0 gives C. */
  liveCount?: number;
  missingCount?: number;
  photoCount?: number;
}

/** Starts a Structure Triage and gives it every required answer. It stays a draft. */
export async function fillTriage(
  phone: Page,
  {
    worksiteId = 'NZL01-0056',
    liveCount = 2,
    missingCount = 5,
    photoCount = 0,
  }: TriageAnswers = {},
) {
  await startForm(phone, 'Structure Triage');
  await typeAnswers(phone, { worksiteId });
  await takePosition(phone);
  await openSection(phone, 'Victims');
  await typeAnswers(phone, { confirmedLiveCount: `${liveCount}`, missingCount: `${missingCount}` });
  if (liveCount > 0) await chooseOption(phone, 'isRescueUnder12Hours', 'Yes');
  await openSection(phone, 'Team');
  await typeAnswers(phone, { teamIdLabel: 'NZL01' });
  if (photoCount > 0) {
    await openSection(phone, 'Photos');
    await attachPhotos(phone, photoCount);
  }
}

/** Marks the open form complete, and waits for its read view. */
export async function markComplete(phone: Page) {
  await pressButton(phone, 'Mark complete');
  await expect(getVisibleText(phone, 'until you upload it')).toBeVisible();
}

/** Queues the form in the read view, and returns its id. The phone stays on the read view. */
export async function uploadForm(phone: Page): Promise<string> {
  await pressButton(phone, 'Upload');
  await expect(phone.getByRole('button', { name: 'Correct', exact: true })).toBeVisible();
  return new URL(phone.url()).pathname.replace('/forms/', '');
}

/** Fills, completes and queues a Structure Triage, returns to the Forms tab, and returns its id. */
export async function submitTriage(phone: Page, answers?: TriageAnswers): Promise<string> {
  await fillTriage(phone, answers);
  await markComplete(phone);
  const formId = await uploadForm(phone);
  await pressButton(phone, 'Back');
  return formId;
}

/** Stores a draft without using a screen, and returns its id. */
export function storeDraft(phone: Page, content: FormContent): Promise<string> {
  return phone.evaluate(
    (form) => window.sectormarkDev.services.repositories.forms.save({ ...form, state: 'draft' }).id,
    content,
  );
}
