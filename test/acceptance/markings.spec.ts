import sharp from 'sharp';

import { expect, test } from '../support/fixtures';
import { submitTriage } from '../support/form-steps';
import {
  getMarkingPicture,
  pickTime,
  readSearchRegions,
  storeMarking,
} from '../support/marking-steps';
import {
  getTextbox,
  getVisibleText,
  openRoute,
  pressButton,
  readSharedFile,
  restartApp,
  setDeviceState,
  syncPhone,
} from '../support/phone-steps';

const paintedDate = expect.stringMatching(/^\d\d [A-Z]{3}$/);

test(
  'a marking with 2 live, 1 dead and gas has the standard layout, on the form and on the manager',
  { tag: '@check-09' },
  async ({ phone, team, openManager }) => {
    const formId = await submitTriage(phone);
    await openRoute(phone, `/forms/${formId}`);
    await pressButton(phone, 'Add marking');

    await getTextbox(phone, 'Live inside').fill('2');
    await pressButton(phone, 'Increase: Dead inside');
    await getTextbox(phone, 'Hazards').fill('gas');
    await phone.getByRole('switch', { name: 'Searched completely' }).click();
    await getTextbox(phone, 'Team ID').fill('NZL01');
    await pickTime(phone, 'Time in', '13:35');
    await pickTime(phone, 'Time out', '14:20');

    const expectedRegions = {
      left: ['NZL01', paintedDate, '13:35'],
      top: [paintedDate, '14:20'],
      right: ['GAS'],
      bottom: ['2 L', '1 D'],
      box: ['ALL'],
    };
    expect(await readSearchRegions(getMarkingPicture(phone))).toEqual(expectedRegions);

    await pressButton(phone, 'Save to form');
    await expect(phone).toHaveURL(`/forms/${formId}`);
    expect(await readSearchRegions(getMarkingPicture(phone))).toEqual(expectedRegions);

    await syncPhone(phone);
    const manager = await openManager(team.admin, `/forms/${formId}`);
    const managerPicture = manager.getByRole('img', { name: /Search marking/ }).first();
    expect(await readSearchRegions(managerPicture)).toEqual(expectedRegions);
  },
);

test('a marking saved at UTC+05:45 keeps its local time when edited three times in New York', async ({
  openPhone,
  member,
}) => {
  const phone = await openPhone({ account: member, context: { timezoneId: 'America/New_York' } });
  const times = { timeIn: '2027-01-09T23:35:00+05:45', timeOut: '2027-01-10T00:20:00+05:45' };
  const markingId = await storeMarking(phone, {
    kind: 'search',
    teamIdLabel: 'NEP01',
    hazards: '',
    complete: true,
    searchedArea: '',
    ...times,
  });
  await openRoute(phone, `/markings/${markingId}`);

  for (const liveCount of ['1', '2', '3']) {
    await pressButton(phone, 'Edit');
    await getTextbox(phone, 'Live inside').fill(liveCount);
    await pressButton(phone, 'Save marking');
    await expect(getVisibleText(phone, `Searched · ${liveCount} live`)).toBeVisible();
  }

  expect(await readSearchRegions(getMarkingPicture(phone))).toMatchObject({
    left: ['NEP01', '09 JAN', '23:35'],
    top: ['10 JAN', '00:20'],
  });
});

test('an unsaved marking survives full storage and a restart', async ({ phone }) => {
  await openRoute(phone, '/markings/new');
  await phone.getByRole('tab', { name: 'Victim' }).click();
  await getTextbox(phone, 'Confirmed live').fill('2');
  await pressButton(phone, 'One removed');
  await setDeviceState(phone, { isStorageFull: true });
  await pressButton(phone, 'Save marking');
  await expect(getVisibleText(phone, 'Not saved')).toBeVisible();

  await setDeviceState(phone, { isStorageFull: false });
  await restartApp(phone);
  await openRoute(phone, '/markings/new');

  await expect(getMarkingPicture(phone, 'Victim marking').locator('text')).toHaveText([
    'L-2',
    'L-1',
  ]);
});

test('a marking is shared as an opaque PNG with its strokes', async ({ phone }) => {
  const markingId = await storeMarking(phone, { kind: 'victim', liveCounts: [2], deadCounts: [] });
  await openRoute(phone, `/markings/${markingId}`);
  await expect(getMarkingPicture(phone, 'Victim marking')).toBeVisible();
  const { content } = await readSharedFile(phone, 'Share');

  const image = sharp(content);
  const { channels } = await image.stats();
  expect(await image.metadata()).toMatchObject({ format: 'png', width: 960 });
  // Orange paint is low in blue, and the white background is opaque.
  expect(channels[2]?.min).toBeLessThan(20);
  expect(channels[3]?.mean).toBeGreaterThan(250);
});

test("a deleted marking leaves a teammate's phone too", async ({ phone, team, openPhone }) => {
  const markingId = await storeMarking(phone, { kind: 'victim', liveCounts: [], deadCounts: [] });
  await syncPhone(phone);
  const teammatePhone = await openPhone({ account: team.admin });
  await openRoute(teammatePhone, '/markings');
  await expect(getVisibleText(teammatePhone, 'Possible victim')).toBeVisible();

  await openRoute(phone, `/markings/${markingId}`);
  await pressButton(phone, 'Delete marking');
  await pressButton(phone, 'Delete');
  await syncPhone(phone);
  await syncPhone(teammatePhone);

  await expect(getVisibleText(teammatePhone, 'No markings yet')).toBeVisible();
});
