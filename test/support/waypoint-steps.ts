import { expect, type Locator, type Page } from '@playwright/test';

import { getTextbox, openRoute, openTab, pressButton } from './phone-steps';
import { attachPhotos } from './photo-steps';

export interface WaypointOptions {
  /** The icon's label. */
  icon?: string;
  name?: string;
  note?: string;
  photoCount?: number;
  shouldUpload?: boolean;
}

export function getIconPicker(phone: Page): Locator {
  return phone.getByRole('dialog', { name: 'Choose an icon' });
}

/** Opens the editor from Home. */
export async function openWaypointEditor(phone: Page): Promise<void> {
  await phone.getByRole('button', { name: /^Mark Waypoint/ }).click();
}

export async function waitForEditorPosition(phone: Page): Promise<void> {
  await expect(phone.getByRole('button', { name: 'Clear position' })).toBeVisible();
}

export async function searchIconPicker(phone: Page, query: string): Promise<void> {
  await pressButton(phone, 'All icons');
  await getIconPicker(phone).getByRole('searchbox').fill(query);
}

/** Chooses the best match for `query` in the picker. */
export async function chooseIcon(phone: Page, query: string): Promise<void> {
  await searchIconPicker(phone, query);
  await getIconPicker(phone).getByRole('radio').first().click();
  await pressButton(phone, 'Use this icon');
  await expect(getIconPicker(phone)).toBeHidden();
}

/** Fills the open editor, saves, and waits until it has closed. */
export async function saveWaypoint(phone: Page, options: WaypointOptions = {}): Promise<void> {
  const { icon = 'Victim confirmed', name, note, photoCount, shouldUpload = true } = options;
  await chooseIcon(phone, icon);
  if (name) await getTextbox(phone, 'Name').fill(name);
  if (note) await getTextbox(phone, 'Note').fill(note);
  if (photoCount) await attachPhotos(phone, photoCount);
  await waitForEditorPosition(phone);
  await pressButton(phone, shouldUpload ? 'Save and upload' : 'Save');
  await expect(phone.getByRole('button', { name: 'All icons' })).toBeHidden();
}

/** From any tab, marks a waypoint at the phone's GPS position, and ends on Home. */
export async function markWaypoint(phone: Page, options: WaypointOptions = {}): Promise<void> {
  await openTab(phone, 'Home');
  await openWaypointEditor(phone);
  await saveWaypoint(phone, options);
}

/** Finds a waypoint's card in the list. */
export function getWaypointCard(phone: Page, name: string): Locator {
  return phone.getByRole('button').filter({ has: phone.getByText(name, { exact: true }) });
}

export async function openWaypoint(phone: Page, name: string): Promise<void> {
  await openRoute(phone, '/waypoints');
  await getWaypointCard(phone, name).click();
}

/** Resolves the waypoint whose detail screen or map sheet is open. */
export async function resolveWaypoint(phone: Page, note = ''): Promise<void> {
  await pressButton(phone, 'Mark resolved');
  const sheet = phone.getByRole('dialog', { name: 'Mark as resolved?' });
  await sheet.getByRole('textbox').fill(note);
  await sheet.getByRole('button', { name: 'Mark resolved' }).click();
  await expect(sheet).toBeHidden();
}
