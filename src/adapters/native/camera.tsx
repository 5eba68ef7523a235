// SCAFFOLD
import type { CameraAdapter } from '@/adapters/camera';

export function createNativeCameraAdapter(): CameraAdapter {
  return {};
}
