import { expect, type Locator, type Page } from '@playwright/test';

/** Signs in through the manager's own page, from any address that leads there. */
export async function signInToManager(
  manager: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await manager.getByLabel('Email').fill(email);
  await manager.getByLabel('Password').fill(password);
  await manager.getByRole('button', { name: 'Sign in' }).click();
  await expect(manager).not.toHaveURL(/sign-in/);
}

/** `name` is the label in the sidebar, such as `Members`. */
export async function openManagerPage(manager: Page, name: string): Promise<void> {
  const link = manager.getByRole('navigation', { name: 'Main' }).getByRole('link', { name });
  await link.click();
  await expect(link).toHaveAttribute('aria-current', 'page');
}

export function getDialog(manager: Page): Locator {
  return manager.getByRole('dialog');
}

/** Presses the button `name` in the open dialog, and waits until the dialog has closed. */
export async function confirmDialog(manager: Page, name: string): Promise<void> {
  await getDialog(manager).getByRole('button', { name, exact: true }).click();
  await expect(getDialog(manager)).toBeHidden();
}

/** The rows of the table labelled `tableName`, without its header. */
export function getTableRows(manager: Page, tableName: string): Locator {
  return manager.getByRole('table', { name: tableName, exact: true }).locator('tbody tr');
}

export function getMemberRequest(manager: Page, displayName: string): Locator {
  const requests = manager.getByRole('list', { name: 'Requests' }).getByRole('listitem');
  return requests.filter({ hasText: displayName });
}

export function getMemberRow(manager: Page, displayName: string): Locator {
  const name = manager.getByRole('cell').first().filter({ hasText: displayName });
  return getTableRows(manager, 'Team members').filter({ has: name });
}

export async function approveMember(manager: Page, displayName: string): Promise<void> {
  await openManagerPage(manager, 'Members');
  await getMemberRequest(manager, displayName).getByRole('button', { name: 'Approve' }).click();
  await expect(getMemberRow(manager, displayName)).toBeVisible();
}

export async function declineMember(
  manager: Page,
  displayName: string,
  reason: string,
): Promise<void> {
  await openManagerPage(manager, 'Members');
  await getMemberRequest(manager, displayName).getByRole('button', { name: 'Decline' }).click();
  await getDialog(manager).getByLabel('Reason').fill(reason);
  await confirmDialog(manager, 'Decline request');
}

export async function removeMember(manager: Page, displayName: string): Promise<void> {
  await openManagerPage(manager, 'Members');
  await getMemberRow(manager, displayName).getByRole('button', { name: 'Remove' }).click();
  await confirmDialog(manager, 'Remove member');
}

/** Opens the newest form whose list title is `title`, such as `NZL01-0056`, once it has arrived. */
export async function openManagerForm(manager: Page, title: string): Promise<void> {
  await openManagerPage(manager, 'Forms');
  await manager.getByRole('link', { name: title, exact: true }).first().click();
  await expect(manager.getByRole('heading', { level: 1, name: title })).toBeVisible();
}

/** The answer with the field key `path` on the open form. */
export function getAnswer(manager: Page, path: string): Locator {
  return manager.getByTestId(`answer-${path}`);
}

/** Waits until the open page shows `photoCount` photos, each one decoded. */
export async function expectLoadedPhotos(manager: Page, photoCount: number): Promise<void> {
  const images = manager.getByRole('list', { name: 'Photos' }).locator('img');
  await expect(images).toHaveCount(photoCount);
  for (const image of await images.all()) {
    await image.scrollIntoViewIfNeeded();
    await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  }
}
