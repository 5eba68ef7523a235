import { trackPoints } from '@/db/schema/tracks';
import { createEmptyEntry } from '@/lib/waypoints/waypoint-entry';
import { findUnsavedEntry, storeUnsavedEntry } from '@/services/waypoints/unsaved-entries';

import {
  createTestServices,
  type TestServices,
} from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  fakeAdmin,
  type FakeDeployment,
  fakePassword,
  syncFully,
} from '../../../../test/support/fake-deployment';
import {
  addPhoto,
  enqueueForm,
  enqueueMessage,
  enqueueTrack,
  waypointInput,
} from '../../../../test/support/record-inputs';
import {
  answerWithError,
  answerWithLoginPage,
  anyRequest,
} from '../../../../test/support/request-faults';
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

async function syncBoth() {
  await syncFully(teammate);
  await syncFully(phone);
}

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

describe('records of teammates', () => {
  it('arrive with their author and incident, and are not editable', async () => {
    const { id, values } = await enqueueForm(teammate);

    await syncBoth();

    const incidentId = deployment.team.currentIncident.id;
    expect(phone.repositories.forms.list()).toMatchObject([
      { id, values, incidentId, authorName: 'Tane Walker', isLocal: false, state: 'uploaded' },
    ]);
    expect(() => phone.repositories.forms.update(id, { values: {} })).toThrow('made on this phone');
  });

  it('keep the fields of a marking', async () => {
    const fields = { kind: 'victim' as const, liveCounts: [2, 1], deadCounts: [] };
    const { id } = teammate.repositories.markings.saveAndEnqueue({ fields, formId: 'draft-1' });

    await syncBoth();

    expect(phone.repositories.markings.get(id)?.fields).toEqual(fields);
  });

  it('follow a later revision', async () => {
    const { id } = teammate.repositories.waypoints.saveAndEnqueue(waypointInput);
    await syncBoth();

    teammate.repositories.waypoints.saveAndEnqueue({ ...waypointInput, id, name: 'Cleared' });
    await syncBoth();

    expect(phone.repositories.waypoints.list()).toMatchObject([{ name: 'Cleared', revision: 2 }]);
  });

  it('disappear when deleted', async () => {
    const { id } = await enqueueForm(teammate);
    await syncBoth();

    teammate.repositories.forms.delete(id);
    await syncBoth();

    expect(phone.repositories.forms.list()).toEqual([]);
  });

  it('arrive in full when they fill several pages', async () => {
    for (let index = 0; index < 120; index += 1) {
      teammate.repositories.waypoints.saveAndEnqueue(waypointInput);
    }

    await syncFully(teammate);
    await phone.teamSync.sync();

    expect(phone.repositories.waypoints.count()).toBe(120);
  });

  it('are read again if storing them failed for lack of space', async () => {
    await enqueueForm(teammate);
    phone.device.setState({ isStorageFull: true });
    await syncBoth();

    phone.device.setState({ isStorageFull: false });
    await phone.teamSync.sync();

    expect(phone.repositories.forms.count()).toBe(1);
  });
});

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

describe('when a new incident starts', () => {
  it('lists only what is unsent of the earlier one', async () => {
    const { waypoints } = phone.repositories;
    waypoints.saveAndEnqueue(waypointInput);
    const { id } = waypoints.saveAndEnqueue(waypointInput);
    await syncFully(phone);
    waypoints.update(id, { name: 'Edited' });

    deployment.team.currentIncident = { ...deployment.team.currentIncident, id: 'next-incident' };
    await phone.teamSync.sync();

    expect(waypoints.list()).toMatchObject([{ id }]);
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
});

describe('photos and points of teammates', () => {
  async function receivePhoto() {
    const { photos } = await enqueueForm(teammate, { photoCount: 1 });
    await syncBoth();
    const photo = phone.repositories.photos.get(photos[0]?.id ?? '');
    if (!photo) throw new Error('The photo did not arrive');
    return photo;
  }

  it('are not downloaded by a sync', async () => {
    const photo = await receivePhoto();

    expect(phone.teamSync.findPhotoPath(photo, 'thumbnail')).toBeNull();
  });

  it('keep a viewed photo for offline use', async () => {
    const photo = await receivePhoto();

    const path = await phone.teamSync.fetchPhoto(photo, 'full');

    expect(phone.teamSync.findPhotoPath(photo, 'thumbnail')).toBe(path);
  });

  it('download a photo although the access token has expired', async () => {
    const photo = await receivePhoto();
    deployment.api.expireAccessTokens();

    const path = await phone.teamSync.fetchPhoto(photo, 'full');

    expect(phone.adapters.files.exists(path)).toBe(true);
  });

  it('do not keep a login page as a photo', async () => {
    const photo = await receivePhoto();
    deployment.intercept(anyRequest, answerWithLoginPage);

    await expect(phone.teamSync.fetchPhoto(photo, 'full')).rejects.toMatchObject({
      code: 'captive_portal',
    });
    expect(phone.storage.files.size).toBe(0);
  });

  it('keep the points of a viewed track for offline use', async () => {
    const { id } = enqueueTrack(teammate, 3);
    await syncBoth();
    await phone.teamSync.fetchTrackPoints(id);
    phone.device.setState({ isAirplaneMode: true });

    await phone.teamSync.fetchTrackPoints(id);

    const readPoints = ({ database }: TestServices) =>
      database.orm
        .select()
        .from(trackPoints)
        .all()
        .map(({ accountId, ...point }) => point);
    expect(readPoints(phone)).toEqual(readPoints(teammate));
  });
});

describe('removal from the team', () => {
  beforeEach(async () => {
    await enqueueForm(teammate);
    enqueueMessage(teammate, 'Hello');
    await enqueueForm(phone, { photoCount: 1 });
    await syncBoth();
  });

  it('deletes the records of teammates and the chat, and keeps own records', async () => {
    deployment.setMembership(phone, 'removed');
    await phone.teamSync.sync();

    const readRows = (table: string) =>
      phone.storage.database.exec(`select is_local from ${table}`);
    expect(readRows('forms')[0]?.values).toEqual([[1]]);
    expect(readRows('messages')).toEqual([]);
    expect(phone.storage.files.size).toBe(1);
  });

  it('keeps own records that were made on another phone', async () => {
    const secondPhone = await addSecondPhone();
    deployment.setMembership(phone, 'removed');

    await secondPhone.teamSync.sync();

    expect(secondPhone.repositories.authoredRecords.listAll().forms).toHaveLength(1);
  });

  it('is not concluded from a status code', async () => {
    deployment.intercept(anyRequest, answerWithError(403, 'not_approved_member'));

    await phone.teamSync.sync();

    expect(phone.repositories.forms.count()).toBe(2);
  });

  it('stores nothing from a response that was in flight', async () => {
    const { id } = await enqueueForm(teammate);
    await syncFully(teammate);
    deployment.intercept(/changes/, async (request, next) => {
      const response = await next(request);
      deployment.setMembership(phone, 'removed');
      await phone.session.refreshMembership();
      return response;
    });

    await phone.teamSync.sync();

    expect(phone.repositories.forms.get(id)).toBeNull();
  });

  it('reads everything again after a new approval', async () => {
    deployment.setMembership(phone, 'removed');
    await phone.teamSync.sync();

    deployment.setMembership(phone, 'approved');
    await phone.teamSync.sync();

    expect([phone.repositories.forms.count(), phone.repositories.messages.count()]).toEqual([2, 1]);
  });
});

describe("entering another team's code", () => {
  let teammateFormId: string;

  beforeEach(async () => {
    teammateFormId = (await enqueueForm(teammate)).id;
    enqueueMessage(teammate, 'Hello');
    await enqueueForm(phone, { photoCount: 1 });
    await syncBoth();
    deployment.api.createTeam('AUS01', 'ZZ99ZZ99', { ...fakeAdmin, email: 'other@example.org' });
    await phone.session.joinTeam('ZZ99ZZ99');
  });

  it("deletes the former teammates' records and the chat", () => {
    expect(phone.repositories.forms.get(teammateFormId)).toBeNull();
    expect(phone.storage.database.exec('select 1 from messages')).toEqual([]);
  });

  it('keeps own records and their photos', () => {
    expect(phone.repositories.authoredRecords.listAll().forms).toHaveLength(1);
    expect(phone.storage.files.size).toBe(1);
  });

  it('reads everything again after a return to the former team', async () => {
    await phone.session.joinTeam(deployment.team.code);
    await syncFully(phone);

    expect([phone.repositories.forms.count(), phone.repositories.messages.count()]).toEqual([2, 1]);
  });
});
