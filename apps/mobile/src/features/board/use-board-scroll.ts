import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

/** A page's scroll view and its measurements in points, readable on the UI thread. */
export interface BoardScroll {
  viewRef: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  viewportHeight: SharedValue<number>;
  /** The grid's position within the scroll view's content. */
  gridTop: SharedValue<number>;
  gridHeight: SharedValue<number>;
}

interface BoardScrollBindings {
  scroll: BoardScroll;
  measureGrid: (event: LayoutChangeEvent) => void;
  scrollViewProps: {
    ref: BoardScroll['viewRef'];
    onScroll: ReturnType<typeof useAnimatedScrollHandler>;
    onLayout: (event: LayoutChangeEvent) => void;
  };
}

export function useBoardScroll(): BoardScrollBindings {
  const viewRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const gridTop = useSharedValue(0);
  const gridHeight = useSharedValue(0);
  const scroll: BoardScroll = { viewRef, offset, viewportHeight, gridTop, gridHeight };

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    'worklet';
    offset.set(contentOffset.y);
  });

  function measureViewport({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeight.set(nativeEvent.layout.height);
  }

  function measureGrid({ nativeEvent }: LayoutChangeEvent): void {
    gridTop.set(nativeEvent.layout.y);
    gridHeight.set(nativeEvent.layout.height);
  }

  return {
    scroll,
    measureGrid,
    scrollViewProps: { ref: viewRef, onScroll, onLayout: measureViewport },
  };
}
