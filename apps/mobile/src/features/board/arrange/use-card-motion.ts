import { durations } from '@dayleaf/tokens';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import type { LayoutItem } from '../../cards/grid/grid-layout';
import { getFrame } from '../../cards/grid/grid-metrics';
import { findItem } from '../../cards/grid/layout-edits';
import { getDragPosition, type DragState } from './drag-state';

const MOVE_SPRING = { duration: durations.medium, dampingRatio: 0.9 };
const DRAG_ROTATION_DEGREES = -2;
const DRAG_SCALE_INCREASE = 0.04;

/** Returns the animated style that keeps a card at its cells, or under the pointer during a drag. */
export function useCardMotion(card: LayoutItem, state: DragState): AnimatedStyle<ViewStyle> {
  const { id } = card;
  const { gridWidth, visibleLayout, activeDrag } = state;
  const initialFrame = getFrame(card, gridWidth);
  const left = useSharedValue(initialFrame.left);
  const top = useSharedValue(initialFrame.top);
  const dragProgress = useSharedValue(0);

  // The reaction filters the drag's updates, so that only a card that moves recomputes its style.
  useAnimatedReaction(
    () => {
      'worklet';
      const drag = activeDrag.get();
      if (drag?.origin.id === id) return { ...getDragPosition(drag, gridWidth), isDragged: true };
      const item = findItem(visibleLayout.get(), id);
      return item && { ...getFrame(item, gridWidth), isDragged: false };
    },
    (next, previous) => {
      'worklet';
      if (!next) return;
      if (next.isDragged !== Boolean(previous?.isDragged)) {
        dragProgress.set(withTiming(Number(next.isDragged), { duration: durations.short }));
      }
      if (next.left === previous?.left && next.top === previous.top) return;
      left.set(next.isDragged ? next.left : withSpring(next.left, MOVE_SPRING));
      top.set(next.isDragged ? next.top : withSpring(next.top, MOVE_SPRING));
    },
  );

  return useAnimatedStyle(() => ({
    zIndex: dragProgress.get() > 0 ? 1 : 0,
    transform: [
      { translateX: left.get() },
      { translateY: top.get() },
      { rotate: `${dragProgress.get() * DRAG_ROTATION_DEGREES}deg` },
      { scale: 1 + dragProgress.get() * DRAG_SCALE_INCREASE },
    ],
  }));
}
