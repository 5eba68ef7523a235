// SCAFFOLD
import type { CoreServices } from '@/services/core-services';

export type PositionTracker = object;

export function createPositionTracker(_services: CoreServices): PositionTracker {
  return {};
}
