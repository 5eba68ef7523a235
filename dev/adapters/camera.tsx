import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import type { CameraAdapter, CameraPreviewProps } from '@/adapters/camera';

import { drawCollapseScene } from '../collapse-scene';
import { deviceStore } from '../device-state';

const SENSOR_WIDTH = 1944;
const SENSOR_HEIGHT = 2592;

function createSceneUri(seed: number): string {
  const scene = drawCollapseScene(seed, SENSOR_WIDTH, SENSOR_HEIGHT);
  return `data:image/svg+xml,${encodeURIComponent(scene)}`;
}

async function renderJpeg(sceneUri: string): Promise<string> {
  const image = new Image();
  image.src = sceneUri;
  await image.decode();
  const canvas = new OffscreenCanvas(SENSOR_WIDTH, SENSOR_HEIGHT);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

function CameraPreview({ ref, isTorchOn, onReady }: CameraPreviewProps) {
  const [seed, setSeed] = useState(1);
  const sceneUri = createSceneUri(seed);
  const reportReady = useEffectEvent(() => onReady({ hasTorch: true }));
  useEffect(() => reportReady(), []);

  useImperativeHandle(ref, () => ({
    capturePhoto() {
      setSeed(seed + 1);
      return renderJpeg(sceneUri);
    },
  }));

  return (
    <img
      alt=""
      src={sceneUri}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'contain',
        filter: isTorchOn ? 'brightness(1.2)' : undefined,
      }}
    />
  );
}

export function createFakeCameraAdapter(): CameraAdapter {
  return {
    requestPermission: async () => deviceStore.getState().cameraPermission === 'granted',
    CameraPreview,
  };
}
