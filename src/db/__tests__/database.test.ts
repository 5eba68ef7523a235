import { DAY_MS } from '@/lib/time';
import { createCoreServices } from '@/services/core-services';

import { createTestServices } from '../../../test/support/create-test-services';
import {
  addPhoto,
  createFormInput,
  enqueueForm,
  waypointInput,
} from '../../../test/support/record-inputs';

afterEach(() => jest.useRealTimers());

describe('a transaction that throws', () => {
  async function deleteFormAndThrow() {
    const phone = await createTestServices();
    const { id } = await enqueueForm(phone, { photoCount: 1 });
    const write = () => {
      phone.repositories.forms.delete(id);
      throw new Error('Interrupted');
    };
    expect(() => phone.database.runTransaction(write)).toThrow('Interrupted');
    return { phone, id };
  }

  it('leaves the record and its outbox item as they were', async () => {
    const { phone, id } = await deleteFormAndThrow();

    expect(phone.repositories.forms.get(id)).not.toBeNull();
    expect(phone.repositories.outbox.get(id)?.operation).toBe('upsert');
  });

  it('deletes no file', async () => {
    const { phone } = await deleteFormAndThrow();

    expect(phone.storage.files.size).toBe(1);
  });
});

it('reports the tables of several writes in one notification', async () => {
  const { database, repositories } = await createTestServices();
  const listener = jest.fn();
  database.subscribe(listener);

  repositories.waypoints.save(waypointInput);
  repositories.forms.save(createFormInput());
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[new Set(['waypoints', 'forms'])]]);
});

it('keeps every record when a migration fails, and starts once the cause is gone', async () => {
  const phone = await createTestServices();
  const waypoint = phone.repositories.waypoints.save(waypointInput);
  phone.stop();
  // The applied migration now looks older than the bundled one, whose tables already exist.
  phone.storage.database.run('update __drizzle_migrations set created_at = created_at - 1');
  const services = createCoreServices(phone.adapters);

  await expect(services.start()).rejects.toThrow();
  phone.storage.database.run('update __drizzle_migrations set created_at = created_at + 1');
  await services.start();
  services.stop();

  expect(services.repositories.waypoints.list()).toEqual([waypoint]);
});

it('deletes at launch only the week-old photos whose record was never saved', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const phone = await createTestServices();
  const { photos } = await enqueueForm(phone, { photoCount: 1 });
  await addPhoto(phone, 'abandoned-form');
  jest.setSystemTime(Date.now() + 8 * DAY_MS);
  const recentPhoto = await addPhoto(phone, 'open-form');

  await phone.restart();

  expect([...phone.storage.files.keys()]).toEqual(
    [...photos, recentPhoto].map(({ id }) => `photos/${id}.jpg`),
  );
});
