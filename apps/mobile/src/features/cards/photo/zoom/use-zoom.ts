import { durations } from '@dayleaf/tokens';
import type { ViewStyle } from 'react-native';
import { usePinchGesture, useTapGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import type { ImageSize } from '../../../../infrastructure/photos/image-processor';
import {
  clampOffset,
  IDENTITY_TRANSFORM,
  scaleAroundPoint,
  type ZoomTransform,
} from './zoom-transform';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;

interface ZoomOptions {
  /** The content's size at scale 1. */
  content: ImageSize;
  /** The area that the content must not uncover. */
  viewport: ImageSize;
  /** The view that receives the gestures. All three share one center. */
  touchArea: ImageSize;
}

interface Zoom {
  transform: SharedValue<ZoomTransform>;
  pinchGesture: ReturnType<typeof usePinchGesture>;
  doubleTapGesture: ReturnType<typeof useTapGesture>;
  /** A worklet for a pan gesture's `onUpdate`. */
  panContent: (event: { changeX: number; changeY: number }) => void;
}

export function useZoom({ content, viewport, touchArea }: ZoomOptions): Zoom {
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const getScaledTransform = (factor: number, touchX: number, touchY: number): ZoomTransform => {
    'worklet';
    const focalPoint = { x: touchX - touchArea.width / 2, y: touchY - touchArea.height / 2 };
    return clampOffset(scaleAroundPoint(transform.get(), factor, focalPoint), content, viewport);
  };

  const panContent: Zoom['panContent'] = ({ changeX, changeY }) => {
    'worklet';
    const { scale, x, y } = transform.get();
    transform.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, content, viewport));
  };

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      transform.set(getScaledTransform(scaleChange, focalX, focalY));
    },
  });

  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const isZoomed = transform.get().scale > 1;
      const target = isZoomed ? IDENTITY_TRANSFORM : getScaledTransform(DOUBLE_TAP_SCALE, x, y);
      transform.set(withTiming(target, { duration: durations.medium }));
    },
  });

  return { transform, pinchGesture, doubleTapGesture, panContent };
}

export function useZoomStyle(
  transform: SharedValue<ZoomTransform>,
  isEnabled = true,
): AnimatedStyle<ViewStyle> {
  return useAnimatedStyle(() => {
    const { scale, x, y } = isEnabled ? transform.get() : IDENTITY_TRANSFORM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
}
