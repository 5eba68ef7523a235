import { Stack } from 'expo-router';

import { AppProviders } from '@/components/shell/app-providers';
import { useSessionStore } from '@/stores/session-store';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}

function RootStack() {
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const needsSignIn = useSessionStore((state) => state.needsSignIn);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn || needsSignIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
    </Stack>
  );
}
