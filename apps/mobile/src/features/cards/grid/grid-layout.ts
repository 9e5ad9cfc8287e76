// Arrange mode calls these functions on the UI thread, so they are worklets. A worklet captures
// the functions that it calls when it is defined: each one must stay below its callees.
import { clamp } from '../../../shared/math/clamp';
import type { CellSpan } from './card-size';

export const COLUMN_COUNT = 4;

export interface CellRect extends CellSpan {
  x: number;
  y: number;
}

export interface LayoutItem extends CellRect {
  id: string;
}

export function hasOverlap(first: CellRect, second: CellRect): boolean {
  'worklet';
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

function isFree(rect: CellRect, items: readonly CellRect[]): boolean {
  'worklet';
  return !items.some((item) => hasOverlap(item, rect));
}

export function countRows(items: readonly CellRect[]): number {
  'worklet';
  return items.reduce((rowCount, item) => Math.max(rowCount, item.y + item.h), 0);
}

export function sortInReadingOrder<Item extends LayoutItem>(items: readonly Item[]): Item[] {
  'worklet';
  return [...items].sort(
    (first, second) => first.y - second.y || first.x - second.x || (first.id < second.id ? -1 : 1),
  );
}

/** Returns the first position, in reading order, at which `span` overlaps none of `items`. */
export function findFreeRect(items: readonly CellRect[], { w, h }: CellSpan): CellRect {
  for (let y = 0; ; y++) {
    for (let x = 0; x + w <= COLUMN_COUNT; x++) {
      if (isFree({ x, y, w, h }, items)) return { x, y, w, h };
    }
  }
}

/** Positions `items` one after another, ignoring any position that they had. */
export function packItems<Item extends CellSpan>(items: readonly Item[]): (Item & CellRect)[] {
  const packedItems: (Item & CellRect)[] = [];
  for (const item of items) packedItems.push({ ...item, ...findFreeRect(packedItems, item) });
  return packedItems;
}

/** Moves each of `items` down until it overlaps neither `fixedItems` nor an earlier item. */
function pushDown<Item extends LayoutItem>(
  items: readonly Item[],
  fixedItems: readonly Item[],
): Item[] {
  'worklet';
  const placedItems = [...fixedItems];
  for (const item of sortInReadingOrder(items)) {
    const placedItem = { ...item };
    while (!isFree(placedItem, placedItems)) placedItem.y++;
    placedItems.push(placedItem);
  }
  return placedItems.slice(fixedItems.length);
}

/** Moves each of `items` up until one of `fixedItems` or an earlier item blocks it. */
function pullUp<Item extends LayoutItem>(
  items: readonly Item[],
  fixedItems: readonly Item[],
): Item[] {
  'worklet';
  const placedItems = [...fixedItems];
  for (const item of sortInReadingOrder(items)) {
    const areaAbove = { x: item.x, y: 0, w: item.w, h: item.y };
    const y = countRows(placedItems.filter((placedItem) => hasOverlap(placedItem, areaAbove)));
    placedItems.push({ ...item, y });
  }
  return placedItems.slice(fixedItems.length);
}

function removeEmptyRows<Item extends LayoutItem>(items: readonly Item[]): Item[] {
  'worklet';
  let nextRowIndex = 0;
  let emptyRowCount = 0;
  return sortInReadingOrder(items).map((item) => {
    emptyRowCount += Math.max(item.y - nextRowIndex, 0);
    nextRowIndex = Math.max(nextRowIndex, item.y + item.h);
    return { ...item, y: item.y - emptyRowCount };
  });
}

/**
 * Returns the layout to display, in reading order. Stored positions can overlap after a merge;
 * the result depends only on the rows, so every device draws the same grid.
 */
export function resolveLayout<Item extends LayoutItem>(items: readonly Item[]): Item[] {
  return removeEmptyRows(pushDown(items, []));
}

/** Closes the gaps in a layout that has no overlap. */
export function compactLayout<Item extends LayoutItem>(items: readonly Item[]): Item[] {
  return pullUp(items, []);
}

/** Puts `target` at its position and size. Items in its way move down, and the rest move up. */
export function placeItem<Item extends LayoutItem>(items: readonly Item[], target: Item): Item[] {
  'worklet';
  const x = clamp(target.x, 0, COLUMN_COUNT - target.w);
  const fixedItems = [{ ...target, x, y: Math.max(target.y, 0) }];
  const otherItems = items.filter((item) => item.id !== target.id);
  return removeEmptyRows([...fixedItems, ...pullUp(pushDown(otherItems, fixedItems), fixedItems)]);
}
