import type { HostInstance } from 'react-native';
import {
  clamp,
  measure,
  scrollTo,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getEdgeScrollVelocity } from './edge-scroll';
import { useScrollViewRef } from './scroll-view-ref-context';

/** In points along the list's axis. A position is measured from the start of the viewport. */
interface PointerState {
  viewportLength: number;
  startPosition: number;
  startScrollOffset: number;
  minScrollDistance: number;
  maxScrollDistance: number;
  translation: number;
  scrollDistance: number;
}

/** The functions are worklets, for the callbacks of a pan gesture. */
export interface ScrollingPointer {
  /** Null while no item is held. */
  pointer: SharedValue<PointerState | null>;
  /** `listOffset` is the pointer's distance from the start of the list. */
  startPointer: (listOffset: number) => void;
  movePointer: (translation: number) => void;
  endPointer: () => void;
}

/** How far the pointer has moved along the list, by its own motion and by scrolling. */
export function getDragDistance(state: PointerState | null): number | null {
  'worklet';
  return state === null ? null : state.translation + state.scrollDistance;
}

/** Tracks a drag, and scrolls at the viewport's edges until the end of the list is visible. */
export function useScrollingPointer(
  listRef: AnimatedRef<HostInstance>,
  isHorizontal: boolean,
): ScrollingPointer {
  const scrollViewRef = useScrollViewRef();
  const scrollOffset = useScrollOffset(scrollViewRef);
  const pointer = useSharedValue<PointerState | null>(null);

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const state = pointer.get();
    if (!state) return;
    const { startPosition, translation, viewportLength } = state;
    const velocity = getEdgeScrollVelocity(startPosition, translation, viewportLength);
    const scrollDistance = clamp(
      state.scrollDistance + velocity * (timeSincePreviousFrame ?? 0),
      state.minScrollDistance,
      state.maxScrollDistance,
    );
    if (scrollDistance === state.scrollDistance) return;
    const offset = state.startScrollOffset + scrollDistance;
    scrollTo(scrollViewRef, isHorizontal ? offset : 0, isHorizontal ? 0 : offset, false);
    pointer.set({ ...state, scrollDistance });
  }, false);

  function setEdgeScrollActive(isActive: boolean): void {
    edgeScroll.setActive(isActive);
  }

  function startPointer(listOffset: number): void {
    'worklet';
    const viewport = measure(scrollViewRef);
    const list = measure(listRef);
    if (!viewport || !list) return;
    const listPosition = isHorizontal ? list.pageX - viewport.pageX : list.pageY - viewport.pageY;
    const dimension = isHorizontal ? 'width' : 'height';
    pointer.set({
      viewportLength: viewport[dimension],
      startPosition: listPosition + listOffset,
      startScrollOffset: scrollOffset.get(),
      minScrollDistance: Math.min(listPosition, 0),
      maxScrollDistance: Math.max(listPosition + list[dimension] - viewport[dimension], 0),
      translation: 0,
      scrollDistance: 0,
    });
    scheduleOnRN(setEdgeScrollActive, true);
  }

  function movePointer(translation: number): void {
    'worklet';
    const state = pointer.get();
    if (state) pointer.set({ ...state, translation });
  }

  function endPointer(): void {
    'worklet';
    pointer.set(null);
    scheduleOnRN(setEdgeScrollActive, false);
  }

  return { pointer, startPointer, movePointer, endPointer };
}
