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
    // The system font stands in for one that fails to load, so the records stay in reach.
    const fontLoading = loadAsync(fontFiles).catch((error: unknown) =>
      services.logger.logFailure('Loading fonts failed', error),
    );
    void Promise.all([services.start(), fontLoading])
      .then(() => setIsStarted(true), showBoundary)
      .then(hideAsync);
  }, [services, showBoundary]);

  return isStarted ? children : null;
}
