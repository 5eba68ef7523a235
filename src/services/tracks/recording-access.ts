import type { AppAdapters } from '@/adapters/app-adapters';
import { findAccessProblem } from '@/services/position/position-state';

const blockingAccessLevels = ['denied', 'approximate', 'servicesOff'] as const;

type BlockingAccess = (typeof blockingAccessLevels)[number];
export type RecordingAccess = 'always' | 'whileUsing' | 'undetermined' | BlockingAccess;

export type LocationAdapters = Pick<AppAdapters, 'location' | 'backgroundLocation'>;

/** Whether no usable fix can arrive until the user changes a system setting. */
export function blocksRecording(access: RecordingAccess): access is BlockingAccess {
  return blockingAccessLevels.some((level) => level === access);
}

export async function readRecordingAccess(adapters: LocationAdapters): Promise<RecordingAccess> {
  const problem = findAccessProblem(await adapters.location.getAccess());
  if (problem) return problem;
  return (await adapters.backgroundLocation.hasPermission()) ? 'always' : 'whileUsing';
}

/** Both systems offer "always" only after "while using" has been granted. */
export async function requestRecordingAccess(adapters: LocationAdapters): Promise<void> {
  await adapters.location.requestAccess();
  if ((await readRecordingAccess(adapters)) === 'whileUsing') {
    await adapters.backgroundLocation.requestPermission();
  }
}
