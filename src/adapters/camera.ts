import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Returns the URI of a temporary, full-size image. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** The preview is running, and `capturePhoto` may be called. */
  onReady: (capabilities: { hasTorch: boolean }) => void;
  onError: () => void;
}

export interface CameraAdapter {
  /** Asks the user if the OS still allows it, and returns whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** The back camera's picture, filling its parent. The app draws the controls. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
