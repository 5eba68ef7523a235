import type { ColorToken } from '@theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme';

interface IconProps {
  as: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ as: Glyph, size = 22, color = 'foreground' }: IconProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
