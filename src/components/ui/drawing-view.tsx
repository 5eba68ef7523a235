import type { Ref } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { type Drawing, getPaintAttributes, type Shape } from '@/lib/drawing';

interface DrawingViewProps {
  drawing: Drawing;
  width: number;
  /** Defaults to the height that keeps the drawing's aspect ratio. */
  height?: number;
  /** Without a label the drawing is decorative, and screen readers skip it. */
  accessibilityLabel?: string;
  /** `ref.current.toDataURL` captures the drawing as a PNG. */
  ref?: Ref<Svg>;
  testID?: string;
}

function ShapeView({ shape }: { shape: Shape }) {
  switch (shape.kind) {
    case 'path':
      return <Path d={shape.d} transform={shape.transform} {...getPaintAttributes(shape)} />;
    case 'circle':
      return <Circle cx={shape.cx} cy={shape.cy} r={shape.r} {...getPaintAttributes(shape)} />;
    case 'text':
      return (
        <Text
          x={shape.x}
          y={shape.y}
          fill={shape.fill}
          fontFamily="Inter-Bold"
          fontSize={shape.fontSize}
          textAnchor={shape.anchor}
        >
          {shape.text}
        </Text>
      );
  }
}

export function DrawingView({
  drawing,
  width,
  height = (width * drawing.height) / drawing.width,
  accessibilityLabel,
  ref,
  testID,
}: DrawingViewProps) {
  const picture = (
    <Svg
      ref={ref}
      width={width}
      height={height}
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}
      aria-hidden
      testID={testID}
    >
      {drawing.shapes.map((shape, index) => (
        <ShapeView key={index} shape={shape} />
      ))}
    </Svg>
  );
  if (accessibilityLabel === undefined) return picture;
  // `Svg` passes no `aria-label` to VoiceOver or TalkBack.
  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      {picture}
    </View>
  );
}
