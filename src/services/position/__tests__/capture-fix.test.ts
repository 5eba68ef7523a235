import { HOUR_MS, MINUTE_MS } from '@/lib/time';

import { createTestReceiver } from '../../../../test/support/create-test-receiver';
import { captureFix, REFINEMENT_TIMEOUT_MS } from '../capture-fix';

async function startCapture() {
  const receiver = createTestReceiver();
  await receiver.acquireReceiver();
  const accuraciesM: (number | null)[] = [];
  const onEnd = jest.fn();
  const cancelCapture = captureFix(receiver.tracker.store, {
    onFix: ({ accuracyM }) => accuraciesM.push(accuracyM),
    onEnd,
  });
  return { ...receiver, accuraciesM, onEnd, cancelCapture };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('captureFix', () => {
  it('takes only the first fix when it is good', async () => {
    const { emitFix, accuraciesM } = await startCapture();
    emitFix({ accuracyM: 8 });
    emitFix({ accuracyM: 3 });
    expect(accuraciesM).toEqual([8]);
  });

  it('replaces a coarse first fix with more accurate ones', async () => {
    const { emitFix, accuraciesM } = await startCapture();
    for (const accuracyM of [900, 1200, 60, 9]) emitFix({ accuracyM });
    expect(accuraciesM).toEqual([900, 60, 9]);
  });

  it('stops refining after the timeout, when the user may have walked on', async () => {
    const { emitFix, accuraciesM } = await startCapture();
    for (let elapsedMs = 0; elapsedMs < REFINEMENT_TIMEOUT_MS; elapsedMs += 1000) {
      emitFix({ accuracyM: 60 });
      await jest.advanceTimersByTimeAsync(1000);
    }
    emitFix({ accuracyM: 4 });
    expect(accuraciesM).toEqual([60]);
  });

  it('stops refining when the app leaves the foreground', async () => {
    const { emitFix, setActive, onEnd } = await startCapture();
    emitFix({ accuracyM: 60 });
    await setActive(false);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('never takes a two-hour-old fix', async () => {
    const { emitFix, accuraciesM } = await startCapture();
    emitFix({ timestampMs: Date.now() - 2 * HOUR_MS });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(accuraciesM).toEqual([]);
  });

  it('takes nothing after it is canceled', async () => {
    const { emitFix, cancelCapture, accuraciesM } = await startCapture();
    cancelCapture();
    emitFix();
    expect(accuraciesM).toEqual([]);
  });
});
