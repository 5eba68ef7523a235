import { useMemo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { TrackLine } from '@/lib/tracks/track-points';
import { createTrackSketch } from '@/lib/tracks/track-sketch';

import { TrackLineShapes } from './track-line-shapes';

const box = { width: 56, height: 56, padding: 9 };

/** The shape of a track as the tile at the start of a row. */
export function TrackPreview({ line }: { line: TrackLine }) {
  const sketch = useMemo(() => createTrackSketch(line, box), [line]);
  return (
    <View aria-hidden className="size-14 rounded-card bg-inset">
      {sketch ? (
        <Svg width={box.width} height={box.height}>
          <TrackLineShapes sketch={sketch} strokeWidth={2.25} />
        </Svg>
      ) : null}
    </View>
  );
}
