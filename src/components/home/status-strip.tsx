import type { ColorToken } from '@theme/tokens';
import { isToday } from 'date-fns/isToday';
import { type Href, useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useGpsStatus } from '@/hooks/position/use-gps-status';
import { useLanguage } from '@/hooks/use-language';
import { formatInstant, formatTime } from '@/lib/time';
import { useIsOnline, useSyncStore } from '@/stores/sync-store';

const toneColors = {
  good: 'onBannerSuccess',
  warning: 'onBannerWarning',
  neutral: 'onBannerMuted',
} satisfies Record<string, ColorToken>;

interface StatusPillProps {
  label: string;
  tone: keyof typeof toneColors;
  icon?: LucideIcon;
  href: Href;
}

function StatusPill({ label, tone, icon, href }: StatusPillProps) {
  const router = useRouter();
  return (
    <Pressable
      role="link"
      onPress={() => router.navigate(href)}
      className="min-h-12 max-w-full justify-center"
    >
      <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-banner-inset px-3">
        {icon ? <Icon as={icon} size={15} color={toneColors[tone]} /> : null}
        <Text variant="caption" color={toneColors[tone]} className="shrink font-semibold" isNumeric>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

function GpsPill() {
  const { label, tone } = useGpsStatus();
  return <StatusPill label={label} tone={tone} icon={LocateFixed} href="/gps" />;
}

export function StatusStrip() {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const isOnline = useIsOnline();
  const lastSyncedAt = useSyncStore((state) => state.lastSyncedAt);

  function formatSyncTime(instant: string) {
    return isToday(instant) ? formatTime(instant) : formatInstant(instant, language);
  }

  return (
    <View className="flex-row flex-wrap gap-x-2 px-4 pt-1">
      {isOnline ? (
        <StatusPill label={t('online')} tone="good" icon={Cloud} href="/outbox" />
      ) : (
        <StatusPill label={t('offline')} tone="warning" icon={CloudOff} href="/outbox" />
      )}
      <GpsPill />
      {lastSyncedAt ? (
        <StatusPill
          label={t('synced', { time: formatSyncTime(lastSyncedAt) })}
          tone="neutral"
          href="/outbox"
        />
      ) : null}
    </View>
  );
}
