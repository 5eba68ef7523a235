import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './icon';
import { type Tone, toneStyles } from './tones';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

/** The 44-point square at the start of a row or card. */
export function IconTile({ icon, tone = 'neutral' }: IconTileProps) {
  const { backgroundClass, color } = toneStyles[tone];
  return (
    <View className={`size-11 items-center justify-center rounded-card ${backgroundClass}`}>
      <Icon as={icon} color={tone === 'neutral' ? 'foreground' : color} />
    </View>
  );
}
