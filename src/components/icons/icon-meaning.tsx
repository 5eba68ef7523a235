import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { WaypointIcon } from '@/components/waypoints/waypoint-icon';
import { useLanguage } from '@/hooks/use-language';
import { getIconText } from '@/lib/icons/icon-text';

export function IconMeaning({ iconId }: { iconId: string }) {
  const { title, meaning } = getIconText(iconId, useLanguage());
  return (
    <View accessible aria-live="polite" className="flex-row items-center gap-3">
      <WaypointIcon iconId={iconId} size={40} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{meaning}</Text>
      </View>
    </View>
  );
}
