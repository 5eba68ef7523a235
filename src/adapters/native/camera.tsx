import { useImperativeHandle, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraAdapter, CameraPreviewProps } from '@/adapters/camera';

import { createNativeLifecycleAdapter } from './lifecycle';

const lifecycle = createNativeLifecycleAdapter();

function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps) {
  const device = useCameraDevice('back');
  const isInForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isActive);
  const [isStarted, setIsStarted] = useState(false);
  const photoOutput = usePhotoOutput({
    // The smallest common size above the stored one, which keeps the time to a durable file short.
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });
  const outputs = useMemo(() => [photoOutput], [photoOutput]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      // No shutter sound: teams call for silence to listen for victims.
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: 'off', enableShutterSound: false },
        {},
      );
      return `file://${filePath}`;
    },
  }));

  if (!device) return null;

  // Setting the torch, even to off, is an error without a torch or a running session.
  const canSetTorch = isStarted && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={outputs}
      isActive={isInForeground}
      resizeMode="contain"
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => {
        setIsStarted(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setIsStarted(false)}
      onError={onError}
    />
  );
}

// Android's `denied` status is a guess that is wrong after "Ask every time", so only the OS decides.
async function requestPermission(): Promise<boolean> {
  return (
    VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission()
  );
}

export function createNativeCameraAdapter(): CameraAdapter {
  return { requestPermission, CameraPreview };
}
