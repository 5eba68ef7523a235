import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/use-theme';

const SIZE = 72;
// The middle stays open, so that a marker under the crosshair can be read.
const ticks = 'M36 4v9M36 59v9M4 36h9M59 36h9';

/** Marks the center of a map, with a halo that shows on any ground. A picker adds a ring and a dot. */
export function Crosshair({ isPicking = false }: { isPicking?: boolean }) {
  const colors = useThemeColors();
  const strokes = [
    { stroke: colors.onAccent, strokeWidth: isPicking ? 6 : 4.5 },
    { stroke: isPicking ? colors.accent : colors.slateFill, strokeWidth: isPicking ? 3 : 2 },
  ];
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <Svg width={SIZE} height={SIZE}>
        {strokes.map((stroke) => (
          <G key={stroke.stroke} fill="none" strokeLinecap="round" {...stroke}>
            <Path d={ticks} />
            {isPicking ? <Circle cx={SIZE / 2} cy={SIZE / 2} r={22} /> : null}
            {isPicking ? <Circle cx={SIZE / 2} cy={SIZE / 2} r={1.5} /> : null}
          </G>
        ))}
      </Svg>
    </View>
  );
}
