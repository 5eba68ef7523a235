import { trackPoints } from '@/db/schema/tracks';

import { type TestServices } from '../../../../test/support/create-test-services';
import {
  createFakeDeployment,
  type FakeDeployment,
  syncFully,
} from '../../../../test/support/fake-deployment';
import { enqueueForm, enqueueTrack, waypointInput } from '../../../../test/support/record-inputs';
import { answerWithLoginPage, anyRequest } from '../../../../test/support/request-faults';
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
