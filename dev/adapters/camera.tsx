// SCAFFOLD
import type { CameraAdapter } from '@/adapters/camera';

export function createFakeCameraAdapter(): CameraAdapter {
  return {};
}
