import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/use-theme';

const arms = 'M32 4v18M32 42v18M4 32h18M42 32h18';

/** Marks the center of a map, with a halo that shows on any ground. */
export function Crosshair({ isLarge = false }: { isLarge?: boolean }) {
  const colors = useThemeColors();
  const size = isLarge ? 64 : 30;
  const strokes = [
    { stroke: colors.onAccent, strokeWidth: isLarge ? 6 : 9 },
    { stroke: isLarge ? colors.accent : colors.scrim, strokeWidth: isLarge ? 3 : 4 },
  ];
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <Svg width={size} height={size} viewBox="-2 -2 68 68">
        {strokes.map((stroke) => (
          <G key={stroke.stroke} fill="none" strokeLinecap="round" {...stroke}>
            <Path d={arms} />
            {isLarge ? <Circle cx={32} cy={32} r={18} /> : null}
            {isLarge ? <Circle cx={32} cy={32} r={1} /> : null}
          </G>
        ))}
      </Svg>
    </View>
  );
}
