import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/stores/use-services';

const fontFiles = {
  'Inter-Regular': require('@assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('@assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('@assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('@assets/fonts/Inter-Bold.ttf'),
};

/** Keeps the splash screen up until the database is open and the fonts are loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    void Promise.all([services.start(), loadAsync(fontFiles)])
      .then(() => setIsStarted(true), showBoundary)
      .then(hideAsync);
  }, [services, showBoundary]);

  return isStarted ? children : null;
}
