import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { WindowInsetsContext } from '@/components/ui/window-insets';
import { useIncidentLabel } from '@/hooks/auth/use-incident-label';

/** Labels an exercise or a past incident above every screen, so that nobody takes it as live. */
export function IncidentFrame({ children }: { children: ReactNode }) {
  const label = useIncidentLabel();
  const insets = useSafeAreaInsets();
  const childInsets = useMemo(() => (label ? { ...insets, top: 0 } : insets), [label, insets]);
  return (
    <View className="flex-1">
      {label ? (
        <View className="bg-triage-c px-4 pb-1" style={{ paddingTop: insets.top + 4 }}>
          <StatusBar style="dark" />
          <Text
            variant="caption"
            color="banner"
            numberOfLines={1}
            className="text-center font-bold"
          >
            {label}
          </Text>
        </View>
      ) : null}
      <WindowInsetsContext value={insets}>
        <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
      </WindowInsetsContext>
    </View>
  );
}
