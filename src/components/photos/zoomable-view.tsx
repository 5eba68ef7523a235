import { type ReactNode, useEffect } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ImageSize } from '@/lib/photos/photo-limits';

const STEP_SCALE = 2.5;
const MAX_SCALE = 6;
const SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  /** The size of the content when it is not zoomed. */
  contentSize: ImageSize;
  viewportSize: ImageSize;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** A sideways swipe while not zoomed: 1 for the next page, -1 for the previous one. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, drag to move the zoomed content, swipe to turn the page. */
export function ZoomableView({
  contentSize,
  viewportSize,
  isZoomed,
  onZoomChange,
  onSwipe,
  children,
}: ZoomableViewProps) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (isZoomed && scale.get() > 1) return;
    scale.set(withTiming(isZoomed ? STEP_SCALE : 1));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }, [isZoomed, scale, offsetX, offsetY]);

  function moveWithinBounds(changeX: number, changeY: number) {
    'worklet';
    const maxX = Math.max(0, (contentSize.width * scale.get() - viewportSize.width) / 2);
    const maxY = Math.max(0, (contentSize.height * scale.get() - viewportSize.height) / 2);
    offsetX.set(clamp(offsetX.get() + changeX, -maxX, maxX));
    offsetY.set(clamp(offsetY.get() + changeY, -maxY, maxY));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const growth = nextScale / scale.get() - 1;
      scale.set(nextScale);
      // Keeps the point between the fingers still.
      moveWithinBounds(
        (offsetX.get() - focalX + viewportSize.width / 2) * growth,
        (offsetY.get() - focalY + viewportSize.height / 2) * growth,
      );
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX }) => {
      if (isZoomed) moveWithinBounds(changeX, changeY);
      else offsetX.set(translationX);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isZoomed) return;
      offsetX.set(withTiming(0));
      if (isCompleted && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => scheduleOnRN(onZoomChange, !isZoomed));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}>
        <Animated.View style={[contentSize, { pointerEvents: 'none' }, animatedStyle]}>
          {children}
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
