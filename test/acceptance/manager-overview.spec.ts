import { uploadMutations } from '../../dev/samples/upload-samples';
import {
  createFormUpsert,
  createUploadTarget,
  expect,
  getTotal,
  test,
} from '../support/manager-fixtures';
import { getTableRows } from '../support/manager-steps';

test('the overview says where people are alive and who is there', async ({
  sampleTeam,
  openManager,
}) => {
  const manager = await openManager(sampleTeam.member);

  await expect(getTotal(manager, 'Confirmed live')).toHaveText('5');
  await expect(getTotal(manager, 'Reported missing')).toHaveText('17 and 1 site unknown');
  await expect(getTotal(manager, 'Rescued alive')).toHaveText('4');
  await expect(getTotal(manager, 'Deceased recovered')).toHaveText('3');
  await expect(getTableRows(manager, 'Worksites by priority')).toHaveText([
    /NZL01-0056.*Not started.*Gas/,
    /NZL01-0049.*In progress · NZL01/,
    /NZL01-0051.*In progress · AUS01/,
    /NZL01-0053/,
    /NZL01-0055.*Unknown/,
    /NZL01-0044.*Assignment complete/,
  ]);
  await expect(manager.getByText('2 live · no team')).toBeVisible();
});

test('the totals of a day count only its extrications', async ({ server, team, openManager }) => {
  const extrications = ['2027-01-08T23:50:00+03:00', '2027-01-09T00:10:00+03:00'].map(
    (extricatedAt, index) =>
      createFormUpsert('victim-extrication', { extricatedAt, victimNumber: index + 1 }),
  );
  await uploadMutations(createUploadTarget(server, team, team.admin), extrications);
  const manager = await openManager(team.admin);
  await expect(getTotal(manager, 'Rescued alive')).toHaveText('2');

  await manager.getByLabel('Period of the totals').selectOption({ label: 'Totals of 09 JAN' });

  await expect(getTotal(manager, 'Rescued alive')).toHaveText('1');
});

test('an upload made while the connection was lost appears by itself', async ({
  server,
  team,
  openManager,
}) => {
  const manager = await openManager(team.admin);
  await expect(manager.getByText('No worksites yet')).toBeVisible();

  await manager.context().setOffline(true);
  await expect(manager.getByText('Connection lost.')).toBeVisible();
  const triage = createFormUpsert('structure-triage', { confirmedLiveCount: 7 });
  await uploadMutations(createUploadTarget(server, team, team.admin), [triage]);
  await manager.context().setOffline(false);

  await expect(getTotal(manager, 'Confirmed live')).toHaveText('7');
  await expect(manager.getByText('Connection lost.')).toBeHidden();
});

test('a marker on the map leads to its worksite', async ({ server, team, openManager }) => {
  const triage = createFormUpsert('structure-triage', { worksiteId: 'C-6' });
  await uploadMutations(createUploadTarget(server, team, team.admin), [triage]);
  const manager = await openManager(team.admin);
  const selection = manager.getByRole('list', { name: 'Selected on the map' });
  await expect(manager.getByText('Center 36.20250, 36.16060')).toBeVisible();

  // The only marker is in the center, and can be pressed once the map has drawn it.
  await expect(async () => {
    await manager.getByRole('region', { name: 'Map' }).click();
    await expect(selection).toBeVisible({ timeout: 1000 });
  }).toPass();
  await selection.getByRole('link', { name: 'C-6' }).click();

  await expect(manager.getByRole('heading', { level: 1 })).toHaveText('C-6');
});
