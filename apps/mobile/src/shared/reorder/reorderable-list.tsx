import type { ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';

import { moveItem, type LengthsByKey } from './item-order';
import { ReorderableItem, type ReorderControls } from './reorderable-item';
import type { DragState } from './use-item-drag';
import { useScrollingPointer } from './use-scrolling-pointer';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, controls: ReorderControls) => ReactNode;
  onReorder: (items: Item[]) => void;
  isHorizontal?: boolean;
  /** For items that are their own drag handle, so that a swipe still scrolls. */
  requiresLongPress?: boolean;
}

/**
 * A row or column whose items, of any length, are reordered by dragging. A drag near an edge
 * scrolls the view of the nearest `ScrollViewRefContext`.
 */
export function ReorderableList<Item>({
  items,
  getKey,
  renderItem,
  onReorder,
  isHorizontal = false,
  requiresLongPress = false,
}: ReorderableListProps<Item>) {
  const keys = items.map(getKey);
  const lengths = useSharedValue<LengthsByKey>({});
  const drag = useSharedValue<DragState | null>(null);
  const listRef = useAnimatedRef<HostInstance>();
  const scrollingPointer = useScrollingPointer(listRef, isHorizontal);
  const list = { keys, lengths, drag, isHorizontal, requiresLongPress, ...scrollingPointer };

  return (
    <View
      ref={listRef}
      collapsable={false}
      style={{ flexDirection: isHorizontal ? 'row' : 'column' }}
    >
      {items.map((item, index) => (
        <ReorderableItem
          key={getKey(item)}
          itemKey={getKey(item)}
          list={list}
          onMove={(toIndex) => onReorder(moveItem(items, index, toIndex))}
          renderContent={(controls) => renderItem(item, controls)}
        />
      ))}
    </View>
  );
}
