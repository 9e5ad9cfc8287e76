import { CARD_SPANS, type CardSize } from './card-size';
import { countRows, hasOverlap, placeItem, type LayoutItem } from './grid-layout';

export type Direction = 'up' | 'down' | 'left' | 'right';

export function findItem(items: readonly LayoutItem[], id: string): LayoutItem | undefined {
  'worklet';
  return items.find((item) => item.id === id);
}

/**
 * Puts `target` at its position and pushes the items in its way down. When the rows that it left
 * would close and undo that push, it swaps with the items that occupy exactly its rows instead.
 */
export function moveItem(items: readonly LayoutItem[], target: LayoutItem): LayoutItem[] {
  'worklet';
  const layout = placeItem(items, target);
  if (findItem(layout, target.id)?.y === target.y) return layout;
  const canSwap = items.some(
    (item) => item.y === target.y && item.h === target.h && hasOverlap(item, target),
  );
  return canSwap ? placeItem(items, { ...target, y: target.y + target.h }) : layout;
}

/** Moves `item` by the smallest distance in `direction` that changes its position, if any does. */
export function stepItem(
  items: readonly LayoutItem[],
  item: LayoutItem,
  direction: Direction,
): readonly LayoutItem[] {
  if (direction === 'left') return placeItem(items, { ...item, x: item.x - 1 });
  if (direction === 'right') return placeItem(items, { ...item, x: item.x + 1 });
  if (direction === 'up') return placeItem(items, { ...item, y: item.y - 1 });
  for (let y = item.y + 1; y <= countRows(items); y++) {
    const layout = placeItem(items, { ...item, y });
    if (findItem(layout, item.id)?.y !== item.y) return layout;
  }
  return items;
}

export function resizeItem(
  items: readonly LayoutItem[],
  item: LayoutItem,
  size: CardSize,
): LayoutItem[] {
  return placeItem(items, { ...item, ...CARD_SPANS[size] });
}
