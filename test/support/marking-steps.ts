import type { Locator, Page } from '@playwright/test';

import type { MarkingContent } from '@/lib/markings/types';

type SearchRegion = 'left' | 'top' | 'right' | 'bottom' | 'box';

export function getMarkingPicture(page: Page, title = 'Search marking'): Locator {
  return page.getByRole('img', { name: new RegExp(`^${title}`) });
}

/** Groups the texts of a rendered search marking by where the browser has put them around the X. */
export function readSearchRegions(picture: Locator): Promise<Record<SearchRegion, string[]>> {
  return picture.evaluate((svg) => {
    const strokes = [...svg.querySelectorAll('path:not([stroke="none"])')];
    const cross = strokes[0]?.getBoundingClientRect();
    if (!cross) throw new Error('The marking has no stroke');
    const box = strokes.length > 1 ? strokes.at(-1)?.getBoundingClientRect() : undefined;

    const regions: Record<SearchRegion, string[]> = {
      left: [],
      top: [],
      right: [],
      bottom: [],
      box: [],
    };
    for (const text of svg.querySelectorAll('text')) {
      const bounds = text.getBoundingClientRect();
      const offsetX = bounds.x + bounds.width / 2 - (cross.x + cross.width / 2);
      const offsetY = bounds.y + bounds.height / 2 - (cross.y + cross.height / 2);
      let region: SearchRegion = offsetY < 0 ? 'top' : 'bottom';
      if (Math.abs(offsetX) > Math.abs(offsetY)) region = offsetX < 0 ? 'left' : 'right';
      if (box && box.top > cross.bottom && bounds.top > box.top) region = 'box';
      regions[region].push(text.textContent);
    }
    return regions;
  });
}

/** Saves and queues a marking without using a screen, and returns its id. */
export function storeMarking(
  phone: Page,
  fields: MarkingContent,
  formId: string | null = null,
): Promise<string> {
  return phone.evaluate(
    (marking) => window.sectormarkDev.services.repositories.markings.saveAndEnqueue(marking).id,
    { fields, formId },
  );
}

/** Sets the time of a date and time field with the simulated picker. */
export async function pickTime(phone: Page, fieldLabel: string, time: string) {
  const button = phone.getByRole('button', { name: new RegExp(`^${fieldLabel}.*time`) }).first();
  await button.click();
  await phone.getByLabel('Simulated time picker').fill(time);
  await button.click();
}
