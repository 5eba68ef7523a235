import { type TestServices } from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  type FakeDeployment,
  syncFully,
} from '../../../../test/support/fake-deployment';
import {
  createFormInput,
  enqueueForm,
  enqueueMessage,
  waypointInput,
} from '../../../../test/support/record-inputs';
import {
  createGate,
  dropConnection,
  limitTo,
  photoUploads,
} from '../../../../test/support/request-faults';
import { installSimulatedTime, settlePromises } from '../../../../test/support/simulated-time';

installSimulatedTime();

let deployment: FakeDeployment;
let phone: TestServices;

beforeEach(async () => {
  deployment = createFakeDeployment();
  phone = await deployment.addPhone();
});

async function restoreAndSync(restoreBackup: () => void) {
  await syncFully(phone);
  restoreBackup();
  deployment.batches.length = 0;
  await syncFully(phone);
}

it('resends only what the restored server lacks', async () => {
  await enqueueForm(phone);
  enqueueMessage(phone, 'Before the backup');
  await syncFully(phone);
  const restoreBackup = deployment.api.createBackup();
  const lostForm = await enqueueForm(phone);
  const lostMessage = enqueueMessage(phone, 'After the backup');

  await restoreAndSync(restoreBackup);

  expect(deployment.batches).toEqual([[lostMessage.id, lostForm.id]]);
});

it('resends the last queued revision, not an edit in progress', async () => {
  const { waypoints } = phone.repositories;
  const { id } = waypoints.saveAndEnqueue(waypointInput);
  await syncFully(phone);
  const restoreBackup = deployment.api.createBackup();
  waypoints.saveAndEnqueue({ ...waypointInput, id, name: 'Second revision' });
  waypoints.update(id, { name: 'Half typed' });

  await restoreAndSync(restoreBackup);

  expect(deployment.team.records.get(id)).toMatchObject({ payload: { name: 'Second revision' } });
});

it('resends a photo that arrived after the backup of its form', async () => {
  const gate = createGate();
  const stopHolding = deployment.intercept(photoUploads, gate.hold);
  await enqueueForm(phone, { photoCount: 1 });
  await settlePromises();
  const restoreBackup = deployment.api.createBackup();
  stopHolding();
  gate.release();

  await restoreAndSync(restoreBackup);

  expect(deployment.team.photoFiles.size).toBe(1);
});

it('resends the photos of a lost form that was corrected after the restore', async () => {
  const restoreBackup = deployment.api.createBackup();
  const { id, photos } = await enqueueForm(phone, { photoCount: 2 });
  await syncFully(phone);
  restoreBackup();

  phone.repositories.forms.saveAndEnqueue({ ...createFormInput({ sector: 'B' }), id, photos });
  await syncFully(phone);

  expect(deployment.team.photoFiles.size).toBe(2);
});

it('deletes again a record that the restore brought back', async () => {
  const { id } = await enqueueForm(phone);
  await syncFully(phone);
  const restoreBackup = deployment.api.createBackup();
  phone.repositories.forms.delete(id);

  await restoreAndSync(restoreBackup);

  expect(deployment.team.records.get(id)?.payload).toBeNull();
  expect(phone.repositories.forms.get(id)).toBeNull();
});

it('finishes a recovery that a restart interrupted', async () => {
  const restoreBackup = deployment.api.createBackup();
  const { id } = await enqueueForm(phone);
  await syncFully(phone);
  restoreBackup();
  deployment.intercept(/messages/, limitTo(1, dropConnection));
  await phone.teamSync.sync();

  await syncFully(await phone.restart());

  expect(deployment.team.records.has(id)).toBe(true);
});

it('reads records whose sequence lies below its old cursor', async () => {
  const teammate = await deployment.addPhone();
  const restoreBackup = deployment.api.createBackup();
  await enqueueForm(phone, { photoCount: 2 });
  await syncFully(phone);
  restoreBackup();
  const { id } = await enqueueForm(teammate);
  await syncFully(teammate);

  await phone.teamSync.sync();

  expect(phone.repositories.forms.get(id)).not.toBeNull();
});

it('resends a lost record although the operator did not mark the restore', async () => {
  const restoreBackup = deployment.api.createBackup();
  const { id } = await enqueueForm(phone);
  const { databaseEpoch } = deployment.api.getState();

  await restoreAndSync(() => {
    restoreBackup();
    deployment.api.getState().databaseEpoch = databaseEpoch;
  });

  expect(deployment.team.records.has(id)).toBe(true);
});
