import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createNativeAdapters } from '@/adapters/native';
import { Root } from '@/root';
import { createAppServices } from '@/services/app-services';
import { registerBackgroundSync } from '@/services/sync/background-sync';

// The OS starts this bundle without a screen for background tasks, so they are defined here.
const services = createAppServices(createNativeAdapters());
registerBackgroundSync(services);

registerRootComponent(() => <Root services={services} />);
