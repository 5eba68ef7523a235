import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import {
  Camera,
  type CameraViewProps,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraHandle } from '@/adapters/camera';

import { createNativeCameraAdapter } from '../camera';

jest.mock('react-native-vision-camera', () => {
  const photoOutput = { capturePhotoToFile: async () => ({ filePath: '/cache/shot.jpg' }) };
  return {
    Camera: jest.fn(() => null),
    CommonResolutions: { QHD_4_3: { width: 1944, height: 2592 } },
    useCameraDevice: jest.fn(),
    usePhotoOutput: () => photoOutput,
    VisionCamera: {},
  };
});

const { CameraPreview, requestPermission } = createNativeCameraAdapter();

function getCameraProps(): CameraViewProps {
  return (Camera as unknown as jest.Mock).mock.lastCall[0];
}

function renderPreview({ hasTorch }: { hasTorch: boolean }) {
  const ref = createRef<CameraHandle>();
  const onReady = jest.fn();
  (useCameraDevice as jest.Mock).mockReturnValue({ hasTorch });
  render(<CameraPreview ref={ref} isTorchOn onReady={onReady} onError={jest.fn()} />);
  return { ref, onReady, startSession: () => act(() => getCameraProps().onStarted?.()) };
}

it.each([
  ['authorized', false, true],
  ['not-determined', false, false],
  ['denied', true, true],
])(
  'in state %s, when a request would give %s, the permission is %s',
  async (status, answer, isGranted) => {
    Object.assign(VisionCamera, {
      cameraPermissionStatus: status,
      requestCameraPermission: async () => answer,
    });
    expect(await requestPermission()).toBe(isGranted);
  },
);

beforeEach(() => {
  AppState.currentState = 'active';
});

it('returns the captured file as a URI', async () => {
  const { ref } = renderPreview({ hasTorch: true });
  expect(await ref.current?.capturePhoto()).toBe('file:///cache/shot.jpg');
});

it('reports the torch once the session has started', () => {
  const { onReady, startSession } = renderPreview({ hasTorch: true });
  startSession();
  expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
});

it('sets the torch only once the session has started', () => {
  const { startSession } = renderPreview({ hasTorch: true });
  const initialMode = getCameraProps().torchMode;
  startSession();
  expect([initialMode, getCameraProps().torchMode]).toEqual([undefined, 'on']);
});

it('never sets the torch of a camera without one', () => {
  renderPreview({ hasTorch: false }).startSession();
  expect(getCameraProps().torchMode).toBeUndefined();
});

it('releases the camera in the background', () => {
  renderPreview({ hasTorch: true });
  const listener: (state: AppStateStatus) => void = (AppState.addEventListener as jest.Mock).mock
    .lastCall[1];
  AppState.currentState = 'background';
  act(() => listener('background'));
  expect(getCameraProps().isActive).toBe(false);
});
