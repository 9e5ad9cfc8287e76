import { durations } from '@dayleaf/tokens';
import { useLayoutEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '../feedback/haptics';
import { findDropIndex, getItemOffset, moveItem, type LengthsByKey } from './item-order';
import { getDragDistance, type ScrollingPointer } from './use-scrolling-pointer';

const LONG_PRESS_MS = 250;
/** Below the touch slop of a scroll view, so that the drag activates first. */
const DRAG_THRESHOLD = 2;
const TIMING = { duration: durations.short };

export interface DragState {
  fromIndex: number;
  toIndex: number;
}

export interface ListState extends ScrollingPointer {
  keys: readonly string[];
  lengths: SharedValue<LengthsByKey>;
  drag: SharedValue<DragState | null>;
  isHorizontal: boolean;
  requiresLongPress: boolean;
}

export interface ItemDrag {
  /** For a `GestureDetector` around the drag handle. */
  dragGesture: ReturnType<typeof usePanGesture>;
  /** The item's distance in points from its position in the layout. */
  translation: SharedValue<number>;
}

/** Moves an item with the pointer that holds it, or aside while another item is dragged. */
export function useItemDrag(
  itemKey: string,
  list: ListState,
  onMove: (toIndex: number) => void,
): ItemDrag {
  const { keys, lengths, drag, isHorizontal, requiresLongPress } = list;
  const { pointer, startPointer, movePointer, endPointer } = list;
  const index = keys.indexOf(itemKey);
  const translation = useSharedValue(0);

  const getDisplacement = ({ fromIndex, toIndex }: DragState): number => {
    'worklet';
    const targetOffset = getItemOffset(moveItem(keys, fromIndex, toIndex), itemKey, lengths.get());
    return targetOffset - getItemOffset(keys, itemKey, lengths.get());
  };

  const dragGesture = usePanGesture({
    activateAfterLongPress: requiresLongPress ? LONG_PRESS_MS : 0,
    minDistance: requiresLongPress ? undefined : DRAG_THRESHOLD,
    onActivate: ({ x, y }) => {
      'worklet';
      drag.set({ fromIndex: index, toIndex: index });
      startPointer(getItemOffset(keys, itemKey, lengths.get()) + (isHorizontal ? x : y));
      scheduleOnRN(playHaptic, 'impact');
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      movePointer(isHorizontal ? translationX : translationY);
    },
    onDeactivate: () => {
      'worklet';
      const distance = getDragDistance(pointer.get()) ?? 0;
      const toIndex = findDropIndex(keys, itemKey, distance, lengths.get());
      const finishDrag = (): void => {
        'worklet';
        drag.set(null);
        if (toIndex !== index) scheduleOnRN(onMove, toIndex);
      };
      endPointer();
      drag.set({ fromIndex: index, toIndex });
      translation.set(
        withTiming(getDisplacement({ fromIndex: index, toIndex }), TIMING, finishDrag),
      );
    },
  });

  useAnimatedReaction(
    () => getDragDistance(pointer.get()),
    (distance) => {
      if (distance === null || drag.get()?.fromIndex !== index) return;
      translation.set(distance);
      const toIndex = findDropIndex(keys, itemKey, distance, lengths.get());
      if (toIndex === drag.get()?.toIndex) return;
      drag.set({ fromIndex: index, toIndex });
      scheduleOnRN(playHaptic, 'selection');
    },
  );

  useAnimatedReaction(
    () => drag.get(),
    (state) => {
      if (state && state.fromIndex !== index) {
        translation.set(withTiming(getDisplacement(state), TIMING));
      }
    },
  );

  // After a drop, `translation` holds the item at its new position until the layout has it there.
  useLayoutEffect(() => {
    translation.set(0);
  }, [index, translation]);

  return { dragGesture, translation };
}
