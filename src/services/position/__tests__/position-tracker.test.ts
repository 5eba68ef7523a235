import { computeDestination } from '@/lib/coordinates/geodesic';
import { DAY_MS, HOUR_MS } from '@/lib/time';

import { antakya, createTestReceiver } from '../../../../test/support/create-test-receiver';
import { MAXIMUM_FIX_AGE_MS } from '../fix-age';
import { NO_FIX_TIMEOUT_MS, RELEASE_DELAY_MS } from '../position-tracker';

async function startReceiver(...parameters: Parameters<typeof createTestReceiver>) {
  const receiver = createTestReceiver(...parameters);
  return { ...receiver, releaseReceiver: await receiver.acquireReceiver() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('fixes', () => {
  it('reports a current fix', async () => {
    const { emitFix, getState } = await startReceiver();
    emitFix();
    expect(getState()).toMatchObject({ status: 'fix', fix: antakya });
  });

  it('keeps searching for just under 30 s when the provider never answers', async () => {
    const { getState } = await startReceiver();
    await jest.advanceTimersByTimeAsync(29_999);
    expect(getState().status).toBe('searching');
  });

  it('reports no fix at 30 s when the provider never answers', async () => {
    const { getState } = await startReceiver();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(getState().status).toBe('noFix');
  });

  it('reports no fix at 30 s when even the permission query hangs', async () => {
    const { location, acquireReceiver, getState } = createTestReceiver();
    location.getAccess.mockReturnValue(new Promise(() => undefined));
    await acquireReceiver();
    await jest.advanceTimersByTimeAsync(NO_FIX_TIMEOUT_MS);
    expect(getState().status).toBe('noFix');
  });

  it('keeps a two-hour-old fix only as the last known one', async () => {
    const { emitFix, getState } = await startReceiver();
    const timestampMs = Date.now() - 2 * HOUR_MS;
    emitFix({ timestampMs });
    await jest.advanceTimersByTimeAsync(NO_FIX_TIMEOUT_MS);
    expect(getState()).toMatchObject({ status: 'noFix', fix: null, lastFix: { timestampMs } });
  });

  it('never takes a repeated cached fix for a live one', async () => {
    const { emitFix, getState } = await startReceiver();
    const timestampMs = Date.now() - 2 * HOUR_MS;
    emitFix({ timestampMs });
    await jest.advanceTimersByTimeAsync(1000);
    emitFix({ timestampMs });
    expect(getState().fix).toBeNull();
  });

  it.each([-2 * DAY_MS, 2 * DAY_MS])(
    "accepts live fixes that differ from the phone's clock by %d ms",
    async (offsetMs) => {
      const { emitFix, getState } = await startReceiver();
      emitFix({ timestampMs: Date.now() + offsetMs });
      await jest.advanceTimersByTimeAsync(1000);
      emitFix({ timestampMs: Date.now() + offsetMs });
      expect(getState()).toMatchObject({ status: 'fix', fix: { timestampMs: Date.now() } });
    },
  );

  it('stops offering a fix once the signal is lost', async () => {
    const { emitFix, getState } = await startReceiver();
    emitFix();
    await jest.advanceTimersByTimeAsync(MAXIMUM_FIX_AGE_MS);
    expect(getState()).toMatchObject({ fix: null, steadyPosition: null, lastFix: antakya });
  });

  it('recovers from no fix when one arrives', async () => {
    const { emitFix, getState } = await startReceiver();
    await jest.advanceTimersByTimeAsync(NO_FIX_TIMEOUT_MS);
    emitFix();
    expect(getState().status).toBe('fix');
  });

  it('ignores a fix that is not a position', async () => {
    const { emitFix, getState } = await startReceiver();
    emitFix({ lat: NaN });
    expect(getState().lastFix).toBeNull();
  });

  it('moves the steady position only in steps of 5 m', async () => {
    const { emitFix, getState } = await startReceiver();
    const positions = [0, 3, 6].map((distanceM) => {
      emitFix(computeDestination(antakya, 0, distanceM));
      return getState().steadyPosition;
    });
    expect(new Set(positions).size).toBe(2);
  });
});

describe('access', () => {
  it.each([
    ['denied', { permission: 'denied' }],
    ['undetermined', { permission: 'undetermined' }],
    ['servicesOff', { areServicesEnabled: false, permission: 'denied' }],
  ] as const)('stays %s past the timeout, with the receiver off', async (status, access) => {
    const { getState, getWatchCount } = await startReceiver(access);
    await jest.advanceTimersByTimeAsync(NO_FIX_TIMEOUT_MS);
    expect([getState().status, getWatchCount()]).toEqual([status, 0]);
  });

  it('never offers an approximate location as the fix', async () => {
    const { emitFix, getState } = await startReceiver({ isPrecise: false });
    emitFix({ accuracyM: 2000 });
    expect(getState()).toMatchObject({ status: 'approximate', fix: null, lastFix: antakya });
  });

  it('does not prompt by itself', async () => {
    const { location } = await startReceiver({ permission: 'undetermined' });
    expect(location.requestAccess).not.toHaveBeenCalled();
  });

  it('starts the receiver as soon as the prompt is accepted', async () => {
    const { tracker, getWatchCount } = await startReceiver({ permission: 'undetermined' });
    await tracker.requestPermission();
    await jest.advanceTimersByTimeAsync(0);
    expect(getWatchCount()).toBe(1);
  });

  it('does not prompt again after a refusal', async () => {
    const { tracker, location } = await startReceiver({ permission: 'denied' });
    await tracker.requestPermission();
    expect(location.requestAccess).not.toHaveBeenCalled();
  });

  it('drops the fix when location services are turned off meanwhile', async () => {
    const { access, emitFix, getState } = await startReceiver();
    emitFix();
    access.areServicesEnabled = false;
    await jest.advanceTimersByTimeAsync(2000);
    expect(getState()).toMatchObject({ status: 'servicesOff', fix: null });
  });

  it('starts the receiver again after the provider throws', async () => {
    const { location, acquireReceiver, getWatchCount } = createTestReceiver();
    location.watchFixes.mockRejectedValueOnce(new Error('Provider unavailable'));
    await acquireReceiver();
    await jest.advanceTimersByTimeAsync(2000);
    expect(getWatchCount()).toBe(1);
  });
});

describe('receiver lifetime', () => {
  it('shares one watch among screens', async () => {
    const { acquireReceiver, getWatchCount } = await startReceiver();
    await acquireReceiver();
    expect(getWatchCount()).toBe(1);
  });

  it('leaves no watch and no timer after the last screen releases it', async () => {
    const { releaseReceiver, emitFix, getWatchCount } = await startReceiver();
    emitFix();
    releaseReceiver();
    await jest.advanceTimersByTimeAsync(RELEASE_DELAY_MS);
    expect([getWatchCount(), jest.getTimerCount()]).toEqual([0, 0]);
  });

  it('keeps the fix while one screen hands over to the next', async () => {
    const { releaseReceiver, acquireReceiver, emitFix, getState } = await startReceiver();
    emitFix();
    releaseReceiver();
    await acquireReceiver();
    await jest.advanceTimersByTimeAsync(RELEASE_DELAY_MS);
    expect(getState().status).toBe('fix');
  });

  it('stops in the background', async () => {
    const { setActive, getWatchCount } = await startReceiver();
    await setActive(false);
    expect(getWatchCount()).toBe(0);
  });

  it('searches afresh on return from the background', async () => {
    const { setActive, emitFix, getState, getWatchCount } = await startReceiver();
    emitFix();
    await setActive(false);
    await setActive(true);
    expect([getState().fix, getWatchCount()]).toEqual([null, 1]);
  });

  it('stops a watch that opens after the app has left the foreground', async () => {
    const { location, acquireReceiver, setActive } = createTestReceiver();
    const stopWatching = jest.fn();
    location.watchFixes.mockReturnValue(
      new Promise((resolve) => setTimeout(() => resolve(stopWatching), 500)),
    );
    await acquireReceiver();
    await setActive(false);
    await jest.advanceTimersByTimeAsync(500);
    expect(stopWatching).toHaveBeenCalledTimes(1);
  });
});
