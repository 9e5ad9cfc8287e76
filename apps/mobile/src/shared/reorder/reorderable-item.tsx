import { type ReactNode } from 'react';
import { AccessibilityInfo, type LayoutChangeEvent, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useItemDrag, type ItemDrag, type ListState } from './use-item-drag';

export interface ReorderControls extends Pick<ItemDrag, 'dragGesture'> {
  index: number;
  /** For the item's accessible element: the screen reader's equivalent of a drag. */
  accessibilityProps: Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;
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
  const { keys, lengths, drag, isHorizontal } = list;
  const index = keys.indexOf(itemKey);
  const { dragGesture, translation } = useItemDrag(itemKey, list, onMove);

  const style = useAnimatedStyle(() => ({
    zIndex: drag.get()?.fromIndex === index ? 1 : 0,
    transform: [
      isHorizontal ? { translateX: translation.get() } : { translateY: translation.get() },
    ],
  }));

  function storeLength({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const length = isHorizontal ? layout.width : layout.height;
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
