import { StorageFullError } from '@/db/storage-full-error';

import { createTestServices, testUser } from '../../../test/support/create-test-services';
import { addPhoto, createFormInput, waypointInput } from '../../../test/support/record-inputs';

describe('save', () => {
  it('stamps a new record with its author and queues nothing', async () => {
    const { repositories } = await createTestServices();

    const waypoint = repositories.waypoints.save(waypointInput);

    expect(waypoint).toMatchObject({ authorId: testUser.id, isLocal: true, state: 'local' });
    expect(repositories.outbox.listPending()).toEqual([]);
  });

  it('keeps a record through a restart', async () => {
    const phone = await createTestServices();
    const waypoint = phone.repositories.waypoints.save(waypointInput);

    const { repositories } = await phone.restart();

    expect(repositories.waypoints.list()).toEqual([waypoint]);
  });

  it('strips NUL and unpaired surrogates, at any depth', async () => {
    const { repositories } = await createTestServices();
    const values = { worksites: [{ address: 'a\0b\uD800c 倒塌 🚧' }] };

    const form = repositories.forms.save({ ...createFormInput(), values });

    expect(form.values).toEqual({ worksites: [{ address: 'abc 倒塌 🚧' }] });
  });

  it('throws while nobody is signed in', async () => {
    const { repositories } = await createTestServices({ session: 'signedOut' });

    expect(() => repositories.waypoints.save(waypointInput)).toThrow('signed-in account');
  });
});

describe('enqueue', () => {
  it('makes one revision when called twice', async () => {
    const { repositories } = await createTestServices();
    const { id } = repositories.forms.save(createFormInput());

    repositories.forms.enqueue(id);
    repositories.forms.enqueue(id);

    expect(repositories.outbox.listPending()).toMatchObject([{ recordId: id, revision: 1 }]);
  });

  it('refuses a draft', async () => {
    const { repositories } = await createTestServices();
    const { id } = repositories.forms.save({ ...createFormInput(), state: 'draft' });

    expect(() => repositories.forms.enqueue(id)).toThrow('state draft');
  });

  it('keeps the queued snapshot when the record is edited afterwards', async () => {
    const { repositories } = await createTestServices();
    const { id } = repositories.waypoints.saveAndEnqueue(waypointInput);

    repositories.waypoints.update(id, { name: 'Not queued' });

    expect(repositories.outbox.get(id)?.payload).toContain(waypointInput.name);
  });

  it('leaves the state alone when only a correction in progress is saved', async () => {
    const { repositories } = await createTestServices();
    const { id } = repositories.forms.saveAndEnqueue(createFormInput());

    const form = repositories.forms.update(id, { correction: { values: {}, photos: [] } });

    expect(form.state).toBe('queued');
  });

  it('deletes the file of a photo that the new revision no longer lists', async () => {
    const phone = await createTestServices();
    const photo = await addPhoto(phone, 'form-1');
    phone.repositories.forms.saveAndEnqueue({
      ...createFormInput(),
      id: 'form-1',
      photos: [photo],
    });

    phone.repositories.forms.saveAndEnqueue({ ...createFormInput(), id: 'form-1', photos: [] });

    expect(phone.storage.files.size).toBe(0);
  });

  it('keeps a photo that an editor has added since the last save', async () => {
    const phone = await createTestServices();
    const { waypoints, photos } = phone.repositories;
    const { id, updatedAt } = waypoints.save(waypointInput);
    jest.useFakeTimers({ now: Date.parse(updatedAt) + 1000, advanceTimers: true });
    const photo = await addPhoto(phone, id, { ownerType: 'waypoint' });
    jest.useRealTimers();

    waypoints.enqueue(id);

    expect(photos.get(photo.id)).toMatchObject({ isListed: false });
  });

  it('keeps a photo that only a correction in progress lists', async () => {
    const phone = await createTestServices();
    const correction = { values: {}, photos: [await addPhoto(phone, 'form-1')] };

    phone.repositories.forms.saveAndEnqueue({ ...createFormInput(), id: 'form-1', correction });

    expect(phone.storage.files.size).toBe(1);
  });
});

describe('delete', () => {
  it('queues nothing for a record that was never queued', async () => {
    const { repositories } = await createTestServices();
    const { id } = repositories.waypoints.save(waypointInput);

    repositories.waypoints.delete(id);

    expect(repositories.outbox.get(id)).toBeNull();
  });

  it('replaces the queued revision with one delete', async () => {
    const { repositories } = await createTestServices();
    const { id } = repositories.waypoints.saveAndEnqueue(waypointInput);

    repositories.waypoints.delete(id);

    expect(repositories.outbox.listPending()).toMatchObject([
      { operation: 'delete', payload: null },
    ]);
  });

  it('deletes the photo files', async () => {
    const phone = await createTestServices();
    const photos = [await addPhoto(phone, 'form-1')];
    phone.repositories.forms.save({ ...createFormInput(), id: 'form-1', photos });

    phone.repositories.forms.delete('form-1');

    expect(phone.storage.files.size).toBe(0);
  });
});

describe('with full storage', () => {
  it('throws StorageFullError and leaves the record as it was', async () => {
    const { repositories, device } = await createTestServices();
    const waypoint = repositories.waypoints.save(waypointInput);
    device.setState({ isStorageFull: true });

    expect(() =>
      repositories.waypoints.saveAndEnqueue({ ...waypointInput, id: waypoint.id }),
    ).toThrow(StorageFullError);
    expect(repositories.waypoints.get(waypoint.id)).toEqual(waypoint);
  });
});

describe('unsent count', () => {
  it('counts queued and finished records once each, and no draft', async () => {
    const { repositories } = await createTestServices();
    const { id } = repositories.waypoints.saveAndEnqueue(waypointInput);
    repositories.waypoints.update(id, { name: 'Edited' });
    repositories.forms.save(createFormInput());
    repositories.forms.save({ ...createFormInput(), state: 'draft' });

    expect(repositories.outbox.countUnsent()).toBe(2);
  });
});
