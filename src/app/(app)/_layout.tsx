import { Stack } from 'expo-router';

import { IncidentFrame } from '@/components/shell/incident-frame';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  return (
    <IncidentFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </IncidentFrame>
  );
}
