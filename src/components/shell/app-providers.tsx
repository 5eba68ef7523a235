import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ui/toast-host';

import { CrashScreen } from './crash-screen';
import { LanguageProvider } from './language-provider';
import { StartupGate } from './startup-gate';
import { ThemeProvider } from './theme-provider';
import { TimeZonePrompt } from './time-zone-prompt';

export function AppProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <LanguageProvider>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <StartupGate>
                <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                <TimeZonePrompt />
              </StartupGate>
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </LanguageProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
