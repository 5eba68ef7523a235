import { Circle, Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/use-theme';
import type { TrackSketch } from '@/lib/tracks/track-sketch';

interface TrackLineShapesProps {
  sketch: TrackSketch;
  strokeWidth: number;
}

/** The line of a track, with a ring at its start and a dot at its end. Belongs inside an `Svg`. */
export function TrackLineShapes({ sketch, strokeWidth }: TrackLineShapesProps) {
  const colors = useThemeColors();
  const { pathData, start, end } = sketch;
  return (
    <>
      <Path
        d={pathData}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={start.x}
        cy={start.y}
        r={strokeWidth * 1.3}
        fill={colors.surface}
        stroke={colors.foreground}
        strokeWidth={strokeWidth * 0.65}
      />
      <Circle cx={end.x} cy={end.y} r={strokeWidth * 1.5} fill={colors.foreground} />
    </>
  );
}
