import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useUnreadCount } from '@/hooks/chat/use-unread-count';
import { useUnsentCount } from '@/hooks/use-unsent-count';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation('home');
  const unreadCount = useUnreadCount();
  const unsentCount = useUnsentCount();
  const tabs = [
    { routeName: 'index', label: t('tabs.home'), icon: House, count: 0 },
    { routeName: 'forms', label: t('tabs.forms'), icon: ClipboardList, count: 0 },
    { routeName: 'map', label: t('tabs.map'), icon: MapIcon, count: 0 },
    { routeName: 'chat', label: t('tabs.chat'), icon: MessageSquare, count: unreadCount },
    { routeName: 'outbox', label: t('tabs.outbox'), icon: CloudUpload, count: unsentCount },
  ];

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ routeName, label, icon, count }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accentText' : 'muted';
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? `${label}, ${count}` : label}
            onPress={() => navigation.navigate(routeName)}
            className="min-h-15 flex-1 items-center justify-center gap-0.5 pb-1 pt-2"
          >
            <View>
              <Icon as={icon} size={24} color={color} />
              <View className="absolute -top-1.5 start-4 w-12 items-start">
                <CountBadge count={count} />
              </View>
            </View>
            {/* Five labels share the width, so they keep their size, as in the system's tab bars. */}
            <Text
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              className={`text-[12px] leading-[16px] ${isSelected ? 'font-semibold' : 'font-medium'}`}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
