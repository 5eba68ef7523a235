import type { LocationFix } from '@/adapters/location';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { MAX_TRACK_POINT_COUNT } from '@/lib/tracks/track-progress';
import { yieldToEventLoop } from '@/services/yield-to-event-loop';

import { createWalkFixes } from '../../../../dev/samples/sample-track';
import {
  createTestServices,
  type TestServices,
} from '../../../../test/support/create-test-services';
import { createLocationSystem, type LocationSystem } from '../../../../test/support/location-stubs';
import { createTrackRecorder, type TrackRecorder } from '../track-recorder';

const startOptions = { name: 'Sweep', notification: { title: 'Recording', body: 'Tap to open' } };

let system: LocationSystem;
let services: TestServices;
let recorder: TrackRecorder;

function createWalk(fixCount: number, startedAtMs = Date.now()): LocationFix[] {
  return createWalkFixes({ seed: 1, fixCount, startedAtMs });
}

function getRecording() {
  return recorder.store.getState().recording;
}

function listStoredPoints() {
  const { tracks } = services.repositories;
  return tracks.list().flatMap((track) => tracks.listPoints(track));
}

/** Kills the process and starts one that, like a background launch, mounts no screen. */
async function killProcess() {
  services = await services.restart();
  recorder = createTrackRecorder(services);
}

async function relaunchApp() {
  await killProcess();
  await recorder.start();
}

beforeEach(async () => {
  system = createLocationSystem();
  services = await createTestServices({ adapters: system.adapters });
  recorder = createTrackRecorder(services);
  await recorder.startRecording(startOptions);
});

afterEach(() => jest.restoreAllMocks());

describe('recording', () => {
  it('stores each point as it arrives', async () => {
    await system.deliverFixes(createWalk(1));

    expect(listStoredPoints()).toHaveLength(1);
  });

  it('saves the track with its totals on stop', async () => {
    await system.deliverFixes(createWalk(11));

    const track = services.repositories.tracks.get(recorder.stopRecording() ?? '');

    expect(track).toMatchObject({
      state: 'saved',
      pointCount: 11,
      distanceM: expect.closeTo(60, 0),
    });
  });

  it('ends the location updates on stop', async () => {
    recorder.stopRecording();
    await yieldToEventLoop();

    expect(system.isUpdating).toBe(false);
  });

  it('keeps the updates of a recording that starts right after a stop', async () => {
    jest.spyOn(system.adapters.backgroundLocation, 'stopUpdates').mockImplementation(async () => {
      await yieldToEventLoop();
      system.isUpdating = false;
    });
    recorder.stopRecording();

    await recorder.startRecording(startOptions);
    await yieldToEventLoop();

    expect(system.isUpdating).toBe(true);
  });

  it('keeps no track without a point', () => {
    expect(recorder.stopRecording()).toBeNull();
    expect(services.repositories.tracks.list()).toEqual([]);
  });

  it('starts one recording when Start is pressed twice', async () => {
    await recorder.startRecording(startOptions);

    expect(services.repositories.tracks.list()).toHaveLength(1);
  });

  it('leaves no recording when the system refuses to start updates', async () => {
    recorder.stopRecording();
    jest
      .spyOn(system.adapters.backgroundLocation, 'startUpdates')
      .mockRejectedValue(new Error('Off'));

    await expect(recorder.startRecording(startOptions)).rejects.toThrow('Off');

    expect(getRecording()).toBeNull();
  });

  it('does not record the cached position from two hours ago', async () => {
    await system.deliverFixes(createWalk(1, Date.now() - 2 * HOUR_MS));

    expect(listStoredPoints()).toEqual([]);
  });

  it('draws 10 fixes, 15 minutes of none and 10 distant ones as two segments', async () => {
    const laterFixes = createWalk(10, Date.now() + 16 * MINUTE_MS).map((fix) => ({
      ...fix,
      lat: fix.lat + 0.01,
    }));

    await system.deliverFixes([...createWalk(10), ...laterFixes]);

    expect(getRecording()?.line.map((segment) => segment.length)).toEqual([10, 10]);
    expect(getRecording()?.distanceM).toBeCloseTo(108, 0);
  });
});

describe('a killed process', () => {
  it('recovers the totals and the line of the recording', async () => {
    await system.deliverFixes(createWalk(250));
    const { distanceM, line } = getRecording() ?? {};

    await relaunchApp();

    expect(getRecording()).toMatchObject({ pointCount: 250, distanceM, line, isRecovered: true });
  });

  it('stores the fixes that the system delivers to a process without a screen', async () => {
    const fixes = createWalk(20);
    await system.deliverFixes(fixes.slice(0, 10));
    await killProcess();

    await system.deliverFixes(fixes.slice(10));

    expect(listStoredPoints().map(({ seq }) => seq)).toEqual([...fixes.keys()]);
  });

  it('lists the track with every point when killed just after Stop', async () => {
    await system.deliverFixes(createWalk(130));
    jest.spyOn(system.adapters.backgroundLocation, 'stopUpdates').mockResolvedValueOnce();
    recorder.stopRecording();

    await relaunchApp();

    expect(services.repositories.tracks.listFinished('own', 10)).toMatchObject([
      { pointCount: 130 },
    ]);
    expect(listStoredPoints()).toHaveLength(130);
  });

  it('ends location updates that outlived their recording', async () => {
    recorder.stopRecording();
    await yieldToEventLoop();
    system.isUpdating = true;

    await relaunchApp();
    await yieldToEventLoop();

    expect(system.isUpdating).toBe(false);
  });

  it('saves the track when the system has dropped the updates', async () => {
    await system.deliverFixes(createWalk(130));
    system.isUpdating = false;

    await relaunchApp();

    expect(services.repositories.tracks.list()).toMatchObject([
      { state: 'saved', pointCount: 130 },
    ]);
  });

  it('ends a recording from the day before at its last point', async () => {
    await system.deliverFixes(createWalk(10));
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 20 * HOUR_MS);

    await relaunchApp();

    expect(services.repositories.tracks.list()[0]?.endedAt).toBe(listStoredPoints().at(-1)?.time);
  });
});

describe('a full track', () => {
  beforeEach(async () => {
    // The checkpoint of a full track, with only the last point that recovery reads.
    const [firstFix] = createWalk(1);
    await system.deliverFixes(firstFix ? [firstFix] : []);
    services.storage.database.run(
      `update track_points set seq = ${MAX_TRACK_POINT_COUNT - 1}; update tracks set point_count = ${MAX_TRACK_POINT_COUNT}`,
    );
    await killProcess();
    await system.deliverFixes(createWalk(3).slice(1));
  });

  it('is saved at the limit', () => {
    expect(services.repositories.tracks.listFinished('own', 10)).toMatchObject([
      { name: 'Sweep', pointCount: MAX_TRACK_POINT_COUNT },
    ]);
  });

  it('continues in a new track from its last point', () => {
    expect(getRecording()).toMatchObject({
      name: 'Sweep (2)',
      pointCount: 3,
      distanceM: expect.closeTo(12, 0),
    });
  });
});

describe('full storage', () => {
  const fixes = createWalk(6, Date.now() + HOUR_MS);

  beforeEach(async () => {
    services.device.setState({ isStorageFull: true });
    await system.deliverFixes(fixes.slice(0, 5));
  });

  it('is reported', () => {
    expect(getRecording()?.hasUnsavedPoints).toBe(true);
  });

  it('loses no point once there is space again', async () => {
    services.device.setState({ isStorageFull: false });

    await system.deliverFixes(fixes.slice(5));

    expect(listStoredPoints()).toHaveLength(6);
  });

  it('fails a stop and keeps recording', () => {
    expect(() => recorder.stopRecording()).toThrow();
    expect(getRecording()).not.toBeNull();
  });
});

describe('signing out', () => {
  beforeEach(async () => {
    await system.deliverFixes(createWalk(10));
    await services.session.signOut();
    await yieldToEventLoop();
  });

  it('ends the location updates', () => {
    expect(system.isUpdating).toBe(false);
  });

  it('saves the track', () => {
    const [result] = services.storage.database.exec('select state, point_count from tracks');

    expect(result?.values).toEqual([['saved', 10]]);
  });
});
