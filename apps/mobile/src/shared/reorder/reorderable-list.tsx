import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { moveItem, type LengthsByKey } from './item-order';
import { ReorderableItem, type DragState, type ReorderControls } from './reorderable-item';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, controls: ReorderControls) => ReactNode;
  onReorder: (items: Item[]) => void;
  isHorizontal?: boolean;
  /** For items that are their own drag handle, so that a swipe still scrolls. */
  requiresLongPress?: boolean;
  gap?: number;
}

/** A row or column whose items, of any length, are reordered by dragging. It does not scroll. */
export function ReorderableList<Item>({
  items,
  getKey,
  renderItem,
  onReorder,
  isHorizontal = false,
  requiresLongPress = false,
  gap = 0,
}: ReorderableListProps<Item>) {
  const keys = items.map(getKey);
  const lengths = useSharedValue<LengthsByKey>({});
  const drag = useSharedValue<DragState | null>(null);
  const list = { keys, lengths, drag, isHorizontal, requiresLongPress, gap };

  return (
    <View style={{ flexDirection: isHorizontal ? 'row' : 'column', gap }}>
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
