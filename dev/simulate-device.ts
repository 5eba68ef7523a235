import { type DeviceState, deviceStore } from './device-state';

const DEVICE_STATE_KEY = 'sectormark-dev-device';

const WALK_INTERVAL_MS = 1000;
const WALK_STEP_DEGREES = 0.00003;
const STEPS_PER_TURN = 20;

/** Keeps the simulated phone's state through a page reload, which stands for an app restart. */
export function persistDeviceState(): void {
  deviceStore.setState(JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'));
  deviceStore.subscribe((state) => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));
}

/** In `walk` mode, moves the receiver north and east in turn, as along city blocks. */
export function simulateWalk(): void {
  let stepCount = 0;
  setInterval(() => {
    const { gpsMode, gpsPosition } = deviceStore.getState();
    if (gpsMode !== 'walk') return;
    const axis = Math.floor(stepCount++ / STEPS_PER_TURN) % 2 === 0 ? 'lat' : 'lon';
    deviceStore.setState({
      gpsPosition: { ...gpsPosition, [axis]: gpsPosition[axis] + WALK_STEP_DEGREES },
    });
  }, WALK_INTERVAL_MS);
}

/** Font sizes are in rem, so the root font size stands for the phone's text size setting. */
export function simulateTextScale(): void {
  const applyScale = ({ textScale }: DeviceState) => {
    document.documentElement.style.fontSize = `${textScale * 100}%`;
  };
  applyScale(deviceStore.getState());
  deviceStore.subscribe(applyScale);
}
