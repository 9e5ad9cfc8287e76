import { durations } from '@dayleaf/tokens';
import { useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ImageSize } from '../../../../infrastructure/photos/image-processor';
import { useZoom, useZoomStyle } from '../zoom/use-zoom';
import { getContainedSize, IDENTITY_TRANSFORM, type ZoomTransform } from '../zoom/zoom-transform';
import { ViewerPhoto } from './viewer-photo';

const TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };
/** A released drag counts as if it had continued at its velocity for this long. */
const PROJECTION_SECONDS = 0.2;
const DISMISS_DISTANCE = 160;
const AXIS_LOCK_DISTANCE = 4;

interface PageProps extends PropsWithChildren {
  left: number;
  isCurrent: boolean;
  transform: SharedValue<ZoomTransform>;
}

function Page({ left, isCurrent, transform, children }: PageProps) {
  const zoomStyle = useZoomStyle(transform, isCurrent);
  return <Animated.View style={[styles.page, { left }, zoomStyle]}>{children}</Animated.View>;
}

interface PhotoPagerProps {
  mediaIds: readonly string[];
  ownerId: string | undefined;
  index: number;
  size: ImageSize;
  onChangeIndex: (index: number) => void;
  onDismiss: () => void;
}

/** A drag pans a zoomed photo. Otherwise it pages horizontally and dismisses vertically. */
export function PhotoPager({
  mediaIds,
  ownerId,
  index,
  size,
  onChangeIndex,
  onDismiss,
}: PhotoPagerProps) {
  const [aspectRatios, setAspectRatios] = useState<Record<number, number>>({});
  const content = getContainedSize(aspectRatios[index] ?? 1, size);
  const { transform, pinchGesture, doubleTapGesture, panContent } = useZoom({
    content,
    viewport: size,
    touchArea: size,
  });
  const dragMode = useSharedValue<'pan' | 'page' | 'dismiss' | null>(null);
  const pagePosition = useSharedValue(index);
  const dismissOffset = useSharedValue(0);
  const pageWidth = size.width;
  const lastIndex = mediaIds.length - 1;

  useLayoutEffect(() => {
    transform.set(IDENTITY_TRANSFORM);
    pagePosition.set(withTiming(index, TIMING));
  }, [index, pagePosition, transform]);

  const dragGesture = usePanGesture({
    averageTouches: true,
    onActivate: () => {
      'worklet';
      dragMode.set(null);
    },
    onUpdate: (event) => {
      'worklet';
      const { translationX, translationY, numberOfPointers } = event;
      if (transform.get().scale > 1 || numberOfPointers > 1) dragMode.set('pan');
      else if (
        dragMode.get() === null &&
        Math.hypot(translationX, translationY) > AXIS_LOCK_DISTANCE
      ) {
        dragMode.set(Math.abs(translationY) > Math.abs(translationX) ? 'dismiss' : 'page');
      }

      if (dragMode.get() === 'pan') panContent(event);
      if (dragMode.get() === 'page') pagePosition.set(index - translationX / pageWidth);
      if (dragMode.get() === 'dismiss') dismissOffset.set(translationY);
    },
    onDeactivate: ({ translationX, translationY, velocityX, velocityY }) => {
      'worklet';
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      const projectedY = translationY + velocityY * PROJECTION_SECONDS;
      if (dragMode.get() === 'dismiss' && Math.abs(projectedY) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
        return;
      }
      const step =
        dragMode.get() === 'page' ? clamp(Math.round(-projectedX / pageWidth), -1, 1) : 0;
      const nextIndex = clamp(index + step, 0, lastIndex);
      pagePosition.set(withTiming(nextIndex, TIMING));
      dismissOffset.set(withTiming(0, TIMING));
      scheduleOnRN(onChangeIndex, nextIndex);
    },
  });
  const gesture = useSimultaneousGestures(dragGesture, pinchGesture, doubleTapGesture);

  const trackStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -pagePosition.get() * pageWidth },
      { translateY: dismissOffset.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, trackStyle]}>
          {mediaIds.map(
            (mediaId, pageIndex) =>
              Math.abs(pageIndex - index) <= 1 && (
                <Page
                  key={pageIndex}
                  left={pageIndex * pageWidth}
                  isCurrent={pageIndex === index}
                  transform={transform}
                >
                  <ViewerPhoto
                    mediaId={mediaId}
                    ownerId={ownerId}
                    onLoadAspectRatio={(ratio) =>
                      setAspectRatios((ratios) => ({ ...ratios, [pageIndex]: ratio }))
                    }
                  />
                </Page>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { position: 'absolute', width: '100%', height: '100%' },
});
