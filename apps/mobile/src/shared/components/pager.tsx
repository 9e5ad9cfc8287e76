import { durations } from '@dayleaf/tokens';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 12;
/** The system's back gesture starts within this distance of the left edge. */
const BACK_GESTURE_WIDTH = 16;
/** A release selects the page at which its velocity would arrive after this many seconds. */
const PROJECTION_SECONDS = 0.3;
const OVERSCROLL_RATIO = 0.2;
/** The share of its width by which a page slides in when `index` changes without a swipe. */
const SLIDE_IN_RATIO = 0.15;
const PAGE_TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };

interface PageProps extends PropsWithChildren {
  index: number;
  position: SharedValue<number>;
  width: number;
  isCurrent: boolean;
}

function Page({ index, position, width, isCurrent, children }: PageProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

interface PagerProps {
  index: number;
  /** There is no minimum index. */
  maxIndex: number;
  isEnabled?: boolean;
  /** Mounts the adjacent pages without waiting for a swipe. */
  shouldPreload?: boolean;
  onIndexChange: (index: number) => void;
  renderPage: (index: number) => ReactNode;
}

/**
 * Window-wide pages that follow a horizontal swipe. The adjacent pages are mounted from the first
 * swipe on, so they cost nothing at launch.
 */
export function Pager({
  index,
  maxIndex,
  isEnabled = true,
  shouldPreload = false,
  onIndexChange,
  renderPage,
}: PagerProps) {
  const { width } = useWindowDimensions();
  const [hasSwiped, setHasSwiped] = useState(false);
  const position = useSharedValue(index);
  const startPosition = useSharedValue(index);
  const animatedIndex = useRef(index);

  useEffect(() => {
    if (animatedIndex.current === index) return;
    position.set(index + Math.sign(animatedIndex.current - index) * SLIDE_IN_RATIO);
    position.set(withTiming(index, PAGE_TIMING));
    animatedIndex.current = index;
  }, [index, position]);

  function completeSwipe(targetIndex: number): void {
    if (targetIndex === animatedIndex.current) return;
    animatedIndex.current = targetIndex;
    onIndexChange(targetIndex);
  }

  const swipeGesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    hitSlop: { left: -BACK_GESTURE_WIDTH },
    onActivate: () => {
      'worklet';
      startPosition.set(position.get());
      scheduleOnRN(setHasSwiped, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      const pointerPosition = startPosition.get() - translationX / width;
      const overscroll = Math.max(pointerPosition - maxIndex, 0);
      position.set(pointerPosition - overscroll * (1 - OVERSCROLL_RATIO));
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      const startIndex = Math.round(startPosition.get());
      const projectedIndex = Math.round(position.get() - (velocityX * PROJECTION_SECONDS) / width);
      const targetIndex = canceled
        ? startIndex
        : clamp(projectedIndex, startIndex - 1, Math.min(startIndex + 1, maxIndex));
      position.set(withTiming(targetIndex, PAGE_TIMING));
      scheduleOnRN(completeSwipe, targetIndex);
    },
  });

  const pageIndexes = hasSwiped || shouldPreload ? [index - 1, index, index + 1] : [index];
  return (
    <GestureDetector gesture={swipeGesture}>
      <View testID="pager" collapsable={false} style={styles.viewport}>
        {pageIndexes
          .filter((pageIndex) => pageIndex <= maxIndex)
          .map((pageIndex) => (
            <Page
              key={pageIndex}
              index={pageIndex}
              position={position}
              width={width}
              isCurrent={pageIndex === index}
            >
              {renderPage(pageIndex)}
            </Page>
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
