import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { router } from 'expo-router';

import { Root } from '@/root';
import { createAppServices } from '@/services/app-services';

import { createFakeAdapters } from './adapters';
import { deviceStore } from './device-state';
import { DevPanel } from './panel/dev-panel';
import { persistDeviceState, simulateTextScale, simulateWalk } from './simulate-device';

async function startPreview() {
  persistDeviceState();
  simulateWalk();
  simulateTextScale();
  const services = createAppServices(await createFakeAdapters());
  window.sectormarkDev = { services, router, setDeviceState: deviceStore.setState };
  registerRootComponent(() => (
    <>
      <Root services={services} />
      <DevPanel />
    </>
  ));
}

void startPreview();
