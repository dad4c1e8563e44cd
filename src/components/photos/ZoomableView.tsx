import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface ZoomableViewProps {
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

type Transform = Record<'scale' | 'x' | 'y', number>;

const DEFAULT_ZOOM_SCALE = 2.5;
const MAX_ZOOM_SCALE = 6;

/** Limits a translation so that content of `length` at `scale` still covers its frame. */
function clampTranslation(translation: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return Math.min(Math.max(translation, -limit), limit);
}

/** Pinch or double-tap to zoom, and drag to pan. Until zoomed, it leaves drags to its parent. */
export function ZoomableView({
  width,
  height,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactElement {
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  useEffect(() => {
    const isScaled = transform.get().scale > 1;
    if (isZoomed === isScaled) return;
    transform.set(withTiming({ scale: isZoomed ? DEFAULT_ZOOM_SCALE : 1, x: 0, y: 0 }));
  }, [isZoomed, transform]);

  // Keeps the content under (focalX, focalY) stationary while the scale changes.
  function scaleAround(scale: number, focalX: number, focalY: number): Transform {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    const x = current.x * ratio + (focalX - width / 2) * (1 - ratio);
    const y = current.y * ratio + (focalY - height / 2) * (1 - ratio);
    return { scale, x: clampTranslation(x, width, scale), y: clampTranslation(y, height, scale) };
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = Math.min(Math.max(transform.get().scale * scaleChange, 1), MAX_ZOOM_SCALE);
      transform.set(scaleAround(scale, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set({
        scale,
        x: clampTranslation(x + changeX, width, scale),
        y: clampTranslation(y + changeY, height, scale),
      });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      const target = scaleAround(isZoomed ? 1 : DEFAULT_ZOOM_SCALE, x, y);
      transform.set(
        withTiming(target, undefined, (isFinished) => {
          if (isFinished) scheduleOnRN(onZoomChange, target.scale > 1);
        })
      );
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={[styles.frame, { width, height }]}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
