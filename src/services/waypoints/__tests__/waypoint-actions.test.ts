import { uploadPriorities } from '@/db/schema/outbox';
import { DAY_MS } from '@/lib/time';
import { createEmptyEntry } from '@/lib/waypoints/waypoint-entry';

import {
  createTestServices,
  type TestServices,
  testUser,
} from '../../../../test/support/create-test-services';
import { addPhoto } from '../../../../test/support/record-inputs';
import { installSimulatedTime } from '../../../../test/support/simulated-time';
import {
  discardUnsavedEntry,
  findUnsavedEntry,
  listUnsavedNewEntries,
  storeUnsavedEntry,
} from '../unsaved-entries';
import {
  deleteWaypoint,
  listRecentIconIds,
  saveWaypoint,
  setWaypointStatus,
} from '../waypoint-actions';

const position = { lat: 36.2025, lon: 36.1606, accuracyM: 4 };
const entry = { ...createEmptyEntry(position), iconId: 'sar-victim-confirmed', note: 'Knocking' };
const waypoint = {
  ...position,
  id: 'waypoint-1',
  iconId: 'sar-victim-confirmed',
  name: 'Stairwell',
  note: '',
  photos: [],
};

installSimulatedTime();

let services: TestServices;
let repositories: TestServices['repositories'];

beforeEach(async () => {
  services = await createTestServices();
  ({ repositories } = services);
});

describe('saveWaypoint', () => {
  it.each([
    [false, 'local'],
    [true, 'queued'],
  ])('with shouldUpload %s leaves the waypoint %s', (shouldUpload, expectedState) => {
    saveWaypoint(repositories, waypoint, { shouldUpload });

    expect(repositories.waypoints.get(waypoint.id)?.state).toBe(expectedState);
  });

  it('keeps a queued waypoint queued when nothing was changed', () => {
    saveWaypoint(repositories, waypoint, { shouldUpload: true });

    saveWaypoint(repositories, waypoint, { shouldUpload: false });

    expect(repositories.waypoints.get(waypoint.id)).toMatchObject({ state: 'queued', revision: 1 });
  });

  it('queues a saved waypoint that is uploaded unchanged', () => {
    saveWaypoint(repositories, waypoint, { shouldUpload: false });

    saveWaypoint(repositories, waypoint, { shouldUpload: true });

    expect(repositories.waypoints.get(waypoint.id)?.state).toBe('queued');
  });

  it.each([
    ['sar-victim-confirmed', uploadPriorities.urgent],
    ['ocha-road-barrier', uploadPriorities.normal],
  ])('queues a waypoint with the icon %s at priority %d', (iconId, expectedPriority) => {
    saveWaypoint(repositories, { ...waypoint, iconId }, { shouldUpload: true });

    expect(repositories.outbox.get(waypoint.id)?.priority).toBe(expectedPriority);
  });

  it('remembers the icon as recent', () => {
    saveWaypoint(repositories, waypoint, { shouldUpload: false });

    expect(listRecentIconIds(repositories)).toEqual(['sar-victim-confirmed']);
  });

  it('removes the unsaved entry', () => {
    storeUnsavedEntry(repositories, waypoint.id, entry);

    saveWaypoint(repositories, waypoint, { shouldUpload: false });

    expect(findUnsavedEntry(repositories, waypoint.id)).toBeNull();
  });

  it('keeps the unsaved entry when the write fails', () => {
    storeUnsavedEntry(repositories, waypoint.id, entry);
    jest.spyOn(repositories.waypoints, 'save').mockImplementation(() => {
      throw new Error('Storage is full');
    });

    expect(() => saveWaypoint(repositories, waypoint, { shouldUpload: false })).toThrow();
    expect(findUnsavedEntry(repositories, waypoint.id)?.entry).toEqual(entry);
  });
});

describe('unsaved entries', () => {
  it('survive a restart', async () => {
    storeUnsavedEntry(repositories, waypoint.id, entry);

    const restarted = await services.restart();

    expect(findUnsavedEntry(restarted.repositories, waypoint.id)?.entry).toEqual(entry);
  });

  it('keep their photos through a launch a month later', async () => {
    const photos = [await addPhoto(services, waypoint.id, { ownerType: 'waypoint' })];
    storeUnsavedEntry(repositories, waypoint.id, { ...entry, photos });
    jest.setSystemTime(Date.now() + 31 * DAY_MS);

    const restarted = await services.restart();

    expect(findUnsavedEntry(restarted.repositories, waypoint.id)?.entry.photos).toEqual(photos);
    expect(services.storage.files.size).toBe(1);
  });

  it('keep their photos through a launch while their account is signed out', async () => {
    const photos = [await addPhoto(services, waypoint.id, { ownerType: 'waypoint' })];
    storeUnsavedEntry(repositories, waypoint.id, { ...entry, photos });
    await services.session.signOut();
    jest.setSystemTime(Date.now() + 31 * DAY_MS);

    await services.restart();

    expect(services.storage.files.size).toBe(1);
  });

  it('lose their week-old photos at launch once they are discarded', async () => {
    const photos = [await addPhoto(services, waypoint.id, { ownerType: 'waypoint' })];
    storeUnsavedEntry(repositories, waypoint.id, { ...entry, photos });
    discardUnsavedEntry(repositories, waypoint.id);
    jest.setSystemTime(Date.now() + 8 * DAY_MS);

    await services.restart();

    expect(services.storage.files.size).toBe(0);
  });

  it('do not replace one another', () => {
    storeUnsavedEntry(repositories, 'first', entry);
    storeUnsavedEntry(repositories, 'second', entry);

    const waypointIds = listUnsavedNewEntries(repositories).map((unsaved) => unsaved.waypointId);

    expect(waypointIds).toEqual(['second', 'first']);
  });

  it('of a saved waypoint are not listed as new', () => {
    saveWaypoint(repositories, waypoint, { shouldUpload: false });

    storeUnsavedEntry(repositories, waypoint.id, entry);

    expect(listUnsavedNewEntries(repositories)).toEqual([]);
  });

  it('leave out a photo that is no longer on the phone', () => {
    const photo = { id: 'deleted', width: 2048, height: 1536, takenAt: '2027-01-01T10:00:00Z' };

    storeUnsavedEntry(repositories, waypoint.id, { ...entry, photos: [photo] });

    expect(findUnsavedEntry(repositories, waypoint.id)?.entry.photos).toEqual([]);
  });

  it('are deleted with their waypoint', () => {
    saveWaypoint(repositories, waypoint, { shouldUpload: false });
    storeUnsavedEntry(repositories, waypoint.id, entry);

    deleteWaypoint(repositories, waypoint.id);

    expect(findUnsavedEntry(repositories, waypoint.id)).toBeNull();
  });
});

describe('setWaypointStatus', () => {
  beforeEach(() => saveWaypoint(repositories, waypoint, { shouldUpload: true }));

  it('queues a resolution with its author and note', () => {
    setWaypointStatus(repositories, waypoint.id, 'resolved', ' Extricated ');

    expect(repositories.waypoints.getAnnotated(waypoint.id)?.resolution).toMatchObject({
      authorName: testUser.displayName,
      note: 'Extricated',
      state: 'queued',
    });
  });

  it('undoes a resolution with the status active', () => {
    setWaypointStatus(repositories, waypoint.id, 'resolved');

    setWaypointStatus(repositories, waypoint.id, 'active');

    expect(repositories.waypoints.getAnnotated(waypoint.id)?.resolution).toBeNull();
  });
});
