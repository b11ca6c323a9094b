import { useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '@/theme/metrics';

import {
  clampTransform,
  FITTED_TRANSFORM,
  getDoubleTapZoom,
  type Size,
  zoomAtPoint,
} from '../../domain/zoom';

/** Pinch, drag and double tap. `gesture` and `onLayout` go on the viewport, `style` on its child. */
export function useZoomGesture(aspectRatio: number) {
  const viewport = useSharedValue<Size>({ width: 0, height: 0 });
  const transform = useSharedValue(FITTED_TRANSFORM);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = transform.get().zoom * scaleChange;
      const zoomed = zoomAtPoint(transform.get(), zoom, { x: focalX, y: focalY }, viewport.get());
      transform.set(clampTransform(zoomed, aspectRatio, viewport.get()));
    });
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { zoom, x, y } = transform.get();
        const moved = { zoom, x: x + changeX, y: y + changeY };
        transform.set(clampTransform(moved, aspectRatio, viewport.get()));
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => {
        const zoom = getDoubleTapZoom(transform.get().zoom);
        const zoomed = zoomAtPoint(transform.get(), zoom, { x, y }, viewport.get());
        const target = clampTransform(zoomed, aspectRatio, viewport.get());
        transform.set(withTiming(target, { duration: durations.normal }));
      });
    return Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  }, [aspectRatio, transform, viewport]);

  const style = useAnimatedStyle(() => {
    const { zoom, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    viewport.set({ width: layout.width, height: layout.height });
    transform.set(FITTED_TRANSFORM);
  }

  return { gesture, style, onLayout };
}
