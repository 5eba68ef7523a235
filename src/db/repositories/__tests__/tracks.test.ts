import { MINUTE_MS } from '@/lib/time';

import {
  createTestServices,
  type TestServices,
} from '../../../../test/support/create-test-services';
import { waypointInput } from '../../../../test/support/record-inputs';
import { recordTrack } from '../../../../test/support/record-track';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

describe('listWaypointsDuring', () => {
  it.each([
    ['includes a waypoint made during the track', -MINUTE_MS, 1],
    ['leaves out one made before it', MINUTE_MS, 0],
    ['leaves out one made after it', -10 * MINUTE_MS, 0],
  ])('%s', (_name, startOffsetMs, expectedCount) => {
    services.repositories.waypoints.save(waypointInput);
    const track = recordTrack(services, {
      pointCount: 25,
      startedAtMs: Date.now() + startOffsetMs,
    });

    expect(services.repositories.tracks.listWaypointsDuring(track)).toHaveLength(expectedCount);
  });

  it("leaves out a teammate's waypoint", () => {
    services.repositories.waypoints.save(waypointInput);
    services.storage.database.run("update waypoints set author_id = 'teammate'");
    const track = recordTrack(services, { pointCount: 25, startedAtMs: Date.now() - MINUTE_MS });

    expect(services.repositories.tracks.listWaypointsDuring(track)).toEqual([]);
  });
});

describe('rename', () => {
  it('does not upload a track that was never queued', () => {
    const { id } = recordTrack(services, { pointCount: 2 });

    services.repositories.tracks.rename(id, 'North loop');

    expect(services.repositories.tracks.get(id)).toMatchObject({
      name: 'North loop',
      state: 'saved',
    });
  });

  it('queues the new name of a track that was queued', () => {
    const { id } = recordTrack(services, { pointCount: 2 });
    services.repositories.tracks.enqueue(id);

    services.repositories.tracks.rename(id, 'North loop');

    expect(services.repositories.outbox.get(id)?.payload).toContain('North loop');
  });
});
