import { createEmptyEntry } from '@/lib/waypoints/waypoint-entry';
import { findUnsavedEntry, storeUnsavedEntry } from '@/services/waypoints/unsaved-entries';

import {
  createTestServices,
  type TestServices,
} from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  type FakeDeployment,
  fakePassword,
  syncFully,
} from '../../../../test/support/fake-deployment';
import {
  addPhoto,
  enqueueForm,
  enqueueTrack,
  waypointInput,
} from '../../../../test/support/record-inputs';
import { installSimulatedTime } from '../../../../test/support/simulated-time';

installSimulatedTime();

let deployment: FakeDeployment;
let phone: TestServices;
let teammate: TestServices;

beforeEach(async () => {
  deployment = createFakeDeployment();
  phone = await deployment.addPhone();
  teammate = await deployment.addPhone({ displayName: 'Tane Walker' });
});

/** Sends the mutation that the manager sends. */
async function deleteAsAdmin(recordId: string, recordType: 'form' | 'waypoint' = 'form') {
  const admin = await deployment.addAdminPhone();
  await admin.api.request((client) =>
    client.POST('/api/v1/teams/{teamId}/mutations', {
      params: { path: { teamId: deployment.team.id } },
      body: { mutations: [{ recordType, recordId, revision: 1, operation: 'delete' }] },
    }),
  );
}

async function addSecondPhone() {
  const secondPhone = await createTestServices({ session: 'signedOut', fetch: deployment.fetch });
  await secondPhone.session.signIn({ email: 'member-1@example.org', password: fakePassword });
  await syncFully(secondPhone);
  return secondPhone;
}

describe('deleting a record', () => {
  it("works on another phone of the record's author", async () => {
    const { id } = await enqueueForm(phone);
    await syncFully(phone);
    const secondPhone = await addSecondPhone();

    secondPhone.repositories.forms.delete(id);
    await syncFully(secondPhone);

    expect(deployment.team.records.get(id)?.payload).toBeNull();
  });

  it("is refused for a teammate's record, on an admin's phone too", async () => {
    const { id } = enqueueTrack(teammate, 2);
    await syncFully(teammate);
    const admin = await deployment.addAdminPhone();

    expect(() => admin.repositories.tracks.delete(id)).toThrow('another author');
  });

  it('is undone when the server refuses it and the user keeps the record', async () => {
    const { id } = await enqueueForm(phone);
    await syncFully(phone);
    Object.assign(deployment.team.records.get(id) ?? {}, {
      authorId: teammate.getScope().accountId,
    });
    phone.repositories.forms.delete(id);
    await syncFully(phone);

    phone.repositories.transfers.discardDelete(id);
    await phone.teamSync.sync();

    expect(phone.repositories.forms.get(id)).not.toBeNull();
  });
});

describe('an own record that an admin deleted', () => {
  it('is removed when it has no unsent changes', async () => {
    const { id } = await enqueueForm(phone, { photoCount: 1 });
    await syncFully(phone);

    await deleteAsAdmin(id);
    await phone.teamSync.sync();

    expect(phone.repositories.forms.get(id)).toBeNull();
    expect(phone.storage.files.size).toBe(0);
  });

  it('is kept when it has unsent changes', async () => {
    const { forms, outbox } = phone.repositories;
    const { id } = await enqueueForm(phone);
    await syncFully(phone);
    forms.update(id, { values: { confirmedLiveCount: 3 } });

    await deleteAsAdmin(id);
    await phone.teamSync.sync();

    expect(forms.get(id)?.values).toEqual({ confirmedLiveCount: 3 });
    expect(outbox.get(id)).toMatchObject({ state: 'failed', errorCode: 'record_deleted' });
  });

  it('leaves the photo that was taken during an unsaved edit', async () => {
    const { id } = phone.repositories.waypoints.saveAndEnqueue(waypointInput);
    await syncFully(phone);
    const photos = [await addPhoto(phone, id, { ownerType: 'waypoint' })];
    storeUnsavedEntry(phone.repositories, id, { ...createEmptyEntry(null), photos });

    await deleteAsAdmin(id, 'waypoint');
    await phone.teamSync.sync();

    expect(phone.repositories.waypoints.get(id)).toBeNull();
    expect(findUnsavedEntry(phone.repositories, id)?.entry.photos).toEqual(photos);
  });

  it('reaches the server again, with its photo, when saved as a new record', async () => {
    const { forms, transfers } = phone.repositories;
    const { id } = await enqueueForm(phone, { photoCount: 1 });
    await syncFully(phone);
    forms.update(id, { values: { confirmedLiveCount: 3 } });
    await deleteAsAdmin(id);
    await phone.teamSync.sync();

    const newId = transfers.saveAsNew('form', id);
    await syncFully(phone);

    expect(forms.list()).toMatchObject([{ id: newId, state: 'uploaded' }]);
    expect(deployment.team.photoFiles.size).toBe(1);
  });

  it('resends its uploaded markings with the new id when saved as a new record', async () => {
    const { forms, markings, transfers } = phone.repositories;
    const { id } = await enqueueForm(phone);
    const fields = { kind: 'victim' as const, liveCounts: [2], deadCounts: [] };
    const marking = markings.saveAndEnqueue({ fields, formId: id });
    await syncFully(phone);
    forms.update(id, { values: { confirmedLiveCount: 3 } });
    await deleteAsAdmin(id);
    await phone.teamSync.sync();

    const newId = transfers.saveAsNew('form', id);
    await syncFully(phone);

    expect(deployment.team.records.get(marking.id)?.payload).toMatchObject({ formId: newId });
  });
});
