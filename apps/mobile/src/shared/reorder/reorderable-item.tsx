import { durations } from '@dayleaf/tokens';
import { useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '../feedback/haptics';
import { findDropIndex, getItemOffset, moveItem, type LengthsByKey } from './item-order';

const LONG_PRESS_MS = 250;
/** Below the touch slop of a scroll view, so that the drag activates first. */
const DRAG_THRESHOLD = 2;
const TIMING = { duration: durations.short };

export interface DragState {
  fromIndex: number;
  toIndex: number;
}

export interface ReorderControls {
  index: number;
  /** For a `GestureDetector` around the drag handle. */
  dragGesture: ReturnType<typeof usePanGesture>;
  /** For the item's accessible element: the screen reader's equivalent of a drag. */
  accessibilityProps: Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;
}

interface ListState {
  keys: readonly string[];
  lengths: SharedValue<LengthsByKey>;
  drag: SharedValue<DragState | null>;
  isHorizontal: boolean;
  requiresLongPress: boolean;
  gap: number;
}

interface ReorderableItemProps {
  itemKey: string;
  list: ListState;
  onMove: (toIndex: number) => void;
  renderContent: (controls: ReorderControls) => ReactNode;
}

function buildAccessibilityProps(
  { keys, isHorizontal }: ListState,
  index: number,
  onMove: (toIndex: number) => void,
): ReorderControls['accessibilityProps'] {
  const moves = [
    { name: 'moveBackward', label: isHorizontal ? 'Move left' : 'Move up', toIndex: index - 1 },
    { name: 'moveForward', label: isHorizontal ? 'Move right' : 'Move down', toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < keys.length);
  return {
    accessibilityActions: moves.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const move = moves.find(({ name }) => name === nativeEvent.actionName);
      if (!move) return;
      onMove(move.toIndex);
      AccessibilityInfo.announceForAccessibility(`Moved to ${move.toIndex + 1} of ${keys.length}`);
    },
  };
}

export function ReorderableItem({ itemKey, list, onMove, renderContent }: ReorderableItemProps) {
  const { keys, lengths, drag, isHorizontal, requiresLongPress, gap } = list;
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
    onActivate: () => {
      'worklet';
      drag.set({ fromIndex: index, toIndex: index });
      scheduleOnRN(playHaptic, 'impact');
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      translation.set(isHorizontal ? translationX : translationY);
      const toIndex = findDropIndex(keys, itemKey, translation.get(), lengths.get());
      if (toIndex === drag.get()?.toIndex) return;
      drag.set({ fromIndex: index, toIndex });
      scheduleOnRN(playHaptic, 'selection');
    },
    onDeactivate: () => {
      'worklet';
      const toIndex = drag.get()?.toIndex ?? index;
      const finishDrag = (): void => {
        'worklet';
        drag.set(null);
        if (toIndex !== index) scheduleOnRN(onMove, toIndex);
      };
      translation.set(
        withTiming(getDisplacement({ fromIndex: index, toIndex }), TIMING, finishDrag),
      );
    },
  });

  useAnimatedReaction(
    () => drag.get(),
    (state) => {
      if (state && state.fromIndex !== index)
        translation.set(withTiming(getDisplacement(state), TIMING));
    },
  );

  // After a drop, `translation` holds the item at its new position until the layout has it there.
  useLayoutEffect(() => {
    translation.set(0);
  }, [index, translation]);

  const style = useAnimatedStyle(() => ({
    zIndex: drag.get()?.fromIndex === index ? 1 : 0,
    transform: [
      isHorizontal ? { translateX: translation.get() } : { translateY: translation.get() },
    ],
  }));

  function storeLength({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const length = (isHorizontal ? layout.width : layout.height) + gap;
    // `modify` runs on the UI thread, where items measured in one frame do not overwrite each other.
    lengths.modify((current) => {
      'worklet';
      return { ...current, [itemKey]: length };
    });
  }

  return (
    <Animated.View onLayout={storeLength} style={style}>
      {renderContent({
        index,
        dragGesture,
        accessibilityProps: buildAccessibilityProps(list, index, onMove),
      })}
    </Animated.View>
  );
}
