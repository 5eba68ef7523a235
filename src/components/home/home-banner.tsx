import { useRouter } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '@/components/shell/light-status-bar';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useIsNarrowWindow } from '@/components/ui/use-is-narrow-window';
import { useApprovedTeam } from '@/hooks/auth/use-membership';
import { useViewedIncident } from '@/hooks/use-viewed-incident';
import { useSessionStore } from '@/stores/session-store';

import { StatusStrip } from './status-strip';

export function HomeBanner() {
  const { t } = useTranslation(['home', 'team', 'settings']);
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const team = useApprovedTeam();
  const incident = useViewedIncident();
  const displayName = useSessionStore((state) => state.user?.displayName);

  return (
    <View className="bg-banner pb-2" style={{ paddingTop: insets.top + 12 }}>
      <LightStatusBar />
      <View className="flex-row items-center pe-1 ps-4">
        <View className="flex-1">
          <Text variant="caption" color="onBannerMuted" numberOfLines={1}>
            {incident?.name ?? displayName}
          </Text>
          <Text
            role="heading"
            variant={isLargeText || isNarrowWindow ? 'heading' : 'title'}
            color="onBanner"
            numberOfLines={2}
          >
            {team?.name ?? t('noTeam')}
          </Text>
        </View>
        <IconButton
          icon={Users}
          color="onBanner"
          label={t('team:title')}
          onPress={() => router.navigate('/team')}
        />
        <IconButton
          icon={Settings}
          color="onBanner"
          label={t('settings:title')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <StatusStrip />
    </View>
  );
}
