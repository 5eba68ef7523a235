import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useThemeColors } from '@/hooks/use-theme';
import { formatDistance } from '@/lib/coordinates/format-distance';
import type { TrackLine } from '@/lib/tracks/track-points';
import { computeScaleBarLengthM, createTrackSketch } from '@/lib/tracks/track-sketch';

import { TrackLineShapes } from './track-line-shapes';

const PADDING = 48;
const MAX_GRID_CELL_SIZE = 96;
const GRID_OFFSET = 16;

function createGridPath(width: number, height: number, cellSize: number): string {
  const commands: string[] = [];
  for (let x = GRID_OFFSET; x < width; x += cellSize) commands.push(`M${x} 0V${height}`);
  for (let y = height - GRID_OFFSET; y > 0; y -= cellSize) commands.push(`M0 ${y}H${width}`);
  return commands.join('');
}

/** A track on a grid with a scale bar, for when there is no map to draw it on. Fills its parent. */
export function TrackPlot({ line }: { line: TrackLine }) {
  const { t } = useTranslation('tracks');
  const language = useLanguage();
  const colors = useThemeColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const sketch = useMemo(
    () => (width > 0 ? createTrackSketch(line, { width, height, padding: PADDING }) : null),
    [line, width, height],
  );
  const cellLengthM = sketch
    ? computeScaleBarLengthM(MAX_GRID_CELL_SIZE * sketch.metersPerUnit)
    : 0;
  const cellSize = sketch ? cellLengthM / sketch.metersPerUnit : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={t('sketch.label')}
      className="flex-1 overflow-hidden bg-surface"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {sketch ? (
        <>
          <View className="absolute inset-0">
            <Svg width={width} height={height}>
              <Path d={createGridPath(width, height, cellSize)} stroke={colors.border} />
              <TrackLineShapes sketch={sketch} strokeWidth={4} />
            </Svg>
          </View>
          <View className="absolute end-3 top-3 items-center">
            <Icon as={Navigation2} size={18} color="muted" />
            <Text variant="caption" className="font-semibold">
              {t('sketch.north')}
            </Text>
          </View>
          <View className="absolute bottom-4 left-4">
            <Text variant="caption" isNumeric className="font-semibold">
              {formatDistance(cellLengthM, language)}
            </Text>
            <View
              className="h-1.5 border-x-2 border-b-2 border-muted"
              style={{ width: cellSize }}
            />
          </View>
        </>
      ) : null}
    </View>
  );
}
