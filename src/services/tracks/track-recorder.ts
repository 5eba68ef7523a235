// SCAFFOLD
import type { CoreServices } from '@/services/core-services';

export type TrackRecorder = object;

export function createTrackRecorder(_services: CoreServices): TrackRecorder {
  return {};
}
