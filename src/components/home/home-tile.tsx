import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsNarrowWindow } from '@/components/ui/use-is-narrow-window';
import { useTextScale } from '@/hooks/use-text-scale';

const MIN_TILE_WIDTH = 136;

/** Two tiles a row, or one when the text is large. */
function useTileStyle() {
  const flexBasis = MIN_TILE_WIDTH * useTextScale();
  return { flexBasis, flexGrow: 1, minWidth: '40%', maxWidth: '100%' } as const;
}

interface TileProps {
  icon: LucideIcon;
  title: string;
  summary: string;
  onPress: () => void;
}

export function PrimaryTile({
  icon,
  title,
  summary,
  onPress,
  backgroundClass,
}: TileProps & { backgroundClass: string }) {
  const tileStyle = useTileStyle();
  return (
    <Pressable
      onPress={onPress}
      style={tileStyle}
      className={`min-h-34 justify-between gap-3 rounded-card p-4 pe-2 ${backgroundClass}`}
    >
      <Icon as={icon} size={34} color="onAccent" />
      <View className="gap-0.5">
        <Text variant="heading" color="onAccent">
          {title}
        </Text>
        <Text variant="caption" color="onAccent">
          {summary}
        </Text>
      </View>
    </Pressable>
  );
}

export function HomeTile({
  icon,
  title,
  summary,
  onPress,
  isActive = false,
}: TileProps & { isActive?: boolean }) {
  const tileStyle = useTileStyle();
  // In a narrow window a full-size icon box leaves no room for a word such as "Marquages".
  const iconBoxClass = useIsNarrowWindow() ? '-mx-1 size-8' : 'size-11';
  return (
    <Card
      onPress={onPress}
      style={tileStyle}
      className={`min-h-20 flex-row items-center gap-2.5 p-2.5 pe-1 ${isActive ? 'border-accent-text' : ''}`}
    >
      <View
        className={`${iconBoxClass} items-center justify-center rounded-card ${isActive ? 'bg-accent' : 'bg-inset'}`}
      >
        <Icon as={icon} color={isActive ? 'onAccent' : 'foreground'} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" numberOfLines={2}>
          {summary}
        </Text>
      </View>
    </Card>
  );
}
