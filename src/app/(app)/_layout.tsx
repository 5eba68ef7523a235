import { Stack } from 'expo-router';

import { IncidentFrame } from '@/components/shell/incident-frame';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  return (
    <IncidentFrame>
      {/* iOS 26 goes back on a swipe anywhere by default, which would also end a drag on a map. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </IncidentFrame>
  );
}
