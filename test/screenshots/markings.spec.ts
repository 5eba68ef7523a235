import type { MarkingContent } from '@/lib/markings/types';

import { expect, test } from '../support/fixtures';
import { getMarkingPicture, pickTime, storeMarking } from '../support/marking-steps';
import {
  getTextbox,
  getVisibleText,
  openRoute,
  pressButton,
  restartApp,
  setDeviceState,
  syncPhone,
} from '../support/phone-steps';
import { captureScreen } from '../support/screenshots';
import { uploadSampleWorksites } from '../support/worksite-steps';

const time = '2027-01-10T14:20:00+03:00';
const longTeamId = 'WMW-NEW-SOUTH-WALES2';
const longHazards =
  'Gas main ruptured, live 11 kV cable, asbestos roof, chlorine drums in basement, north wall leaning, sewage, two dogs 123';

const longestMarkings: MarkingContent[] = [
  {
    kind: 'search',
    teamIdLabel: longTeamId,
    timeIn: time,
    timeOut: time,
    hazards: longHazards,
    liveCount: 9999,
    deadCount: 9999,
    complete: true,
    searchedArea: 'F 1-4 Q A B NO ENTRY',
  },
  {
    kind: 'worksite',
    worksiteId: 'KAHRAMANMARAŞ-DULKADİROĞLU-WEST-MARKET-BLOCK-14-WING-B-00056',
    hazards: longHazards,
    triageCategory: 'A',
    asrRows: [1, 2, 3, 4, 5, 5].map((asrLevel) => ({
      teamIdLabel: longTeamId,
      asrLevel,
      completedAt: time,
    })),
    isNoFurtherWork: true,
    arrow: 'right',
  },
  { kind: 'victim', liveCounts: [9999, 9998, 9997, 9996], deadCounts: [4, 3, 2, 1], arrow: 'left' },
  { kind: 'clearance', letter: 'D', teamIdLabel: longTeamId, clearedAt: time },
];

test('the generator', async ({ server, team, phone }) => {
  await uploadSampleWorksites(server, team);
  await syncPhone(phone);
  const selectTab = (name: string) => phone.getByRole('tab', { name, exact: true }).click();
  const showPicture = () => phone.getByRole('tab', { name: 'Search X' }).scrollIntoViewIfNeeded();

  await openRoute(phone, '/markings/new?worksiteKey=nzl01-0056');
  await pressButton(phone, 'Save to form');
  await captureScreen(phone, 'markings/search-errors');
  await getTextbox(phone, 'Team ID').fill('NZL01');
  await pickTime(phone, 'Time in', '13:35');
  await pickTime(phone, 'Time out', '14:20');
  await getTextbox(phone, 'Live inside').fill('2');
  await getTextbox(phone, 'Dead inside').fill('1');
  await showPicture();
  await captureScreen(phone, 'markings/search-incomplete');
  await phone.getByRole('switch').click();
  await getTextbox(phone, 'Area searched').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'markings/search-fields');
  await showPicture();
  await captureScreen(phone, 'markings/search-complete');
  await pressButton(phone, 'How to read this');
  await captureScreen(phone, 'markings/legend');
  await pressButton(phone, 'Close');
  await selectTab('Going in');
  await captureScreen(phone, 'markings/search-entered');

  await selectTab('Worksite');
  await phone.getByRole('radio', { name: 'Right' }).click();
  await showPicture();
  await captureScreen(phone, 'markings/worksite');
  await phone.getByRole('button', { name: 'Add a completed ASR level' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'markings/worksite-fields');

  await selectTab('Victim');
  await getTextbox(phone, 'Confirmed live').fill('2');
  await pressButton(phone, 'One removed');
  await getTextbox(phone, 'Confirmed dead').fill('1');
  await showPicture();
  await captureScreen(phone, 'markings/victim');

  await selectTab('Cleared');
  await captureScreen(phone, 'markings/clearance-refused');
  await pressButton(phone, /^Structure form/);
  await captureScreen(phone, 'markings/choose-form');
  await pressButton(phone, /NZL01-0044/);
  await phone.getByRole('radio', { name: /^D:/ }).click();

  await restartApp(phone);
  await openRoute(phone, '/markings/new?worksiteKey=nzl01-0056');
  await captureScreen(phone, 'markings/clearance-restored');
});

test('saved markings', async ({ server, team, phone }) => {
  await openRoute(phone, '/markings');
  await captureScreen(phone, 'markings/list-empty');
  await uploadSampleWorksites(server, team);
  await syncPhone(phone);
  await setDeviceState(phone, { isAirplaneMode: true });
  const outdatedId = await storeMarking(phone, {
    kind: 'clearance',
    letter: 'C',
    teamIdLabel: 'NZL01',
    clearedAt: time,
    worksiteId: 'NZL01-0053',
  });
  await captureScreen(phone, 'markings/list');
  await pressButton(phone, /^NZL01-0056/);
  await captureScreen(phone, 'markings/details-teammate');
  await openRoute(phone, `/markings/${outdatedId}`);
  await captureScreen(phone, 'markings/details-outdated');
  await pressButton(phone, 'Delete marking');
  await captureScreen(phone, 'markings/delete');
  await pressButton(phone, 'Cancel');
  await openRoute(phone, '/markings/unknown');
  await expect(getVisibleText(phone, 'Marking not found')).toBeVisible();
  await captureScreen(phone, 'markings/not-found');
});

test('each marking with the longest allowed text', async ({ phone }) => {
  for (const marking of longestMarkings) {
    await openRoute(phone, `/markings/${await storeMarking(phone, marking)}`);
    await expect(getMarkingPicture(phone, '\\w+ marking')).toBeVisible();
    await captureScreen(phone, `markings/longest-${marking.kind}`);
  }
});
