import { sizes } from '@dayleaf/tokens';

import { clamp } from '../../../shared/math/clamp';
import { CARD_SIZE_OPTIONS, CARD_SPANS, type CardSize } from './card-size';
import { COLUMN_COUNT, hasOverlap, type LayoutItem } from './grid-layout';
import { getCellPitch, getSpanLength, type Frame } from './grid-metrics';

/** In points from the grid's top left corner. */
export type GridPoint = Pick<Frame, 'left' | 'top'>;

export function findItemAtPoint(
  items: readonly LayoutItem[],
  { left, top }: GridPoint,
  gridWidth: number,
): LayoutItem | undefined {
  'worklet';
  const pitch = getCellPitch(gridWidth);
  const x = Math.floor((left + sizes.gridGap / 2) / pitch);
  const y = Math.floor((top + sizes.gridGap / 2) / pitch);
  return items.find((item) => hasOverlap(item, { x, y, w: 1, h: 1 }));
}

/** Returns `item` at the position within the grid's columns that is nearest to the given point. */
export function snapToGrid(
  item: LayoutItem,
  { left, top }: GridPoint,
  gridWidth: number,
): LayoutItem {
  'worklet';
  const pitch = getCellPitch(gridWidth);
  const x = clamp(Math.round(left / pitch), 0, COLUMN_COUNT - item.w);
  return { ...item, x, y: Math.max(Math.round(top / pitch), 0) };
}

export function getNearestSize(
  { width, height }: Pick<Frame, 'width' | 'height'>,
  gridWidth: number,
): CardSize {
  'worklet';
  const distances = CARD_SIZE_OPTIONS.map(({ size }) => {
    const { w, h } = CARD_SPANS[size];
    return Math.hypot(width - getSpanLength(w, gridWidth), height - getSpanLength(h, gridWidth));
  });
  return CARD_SIZE_OPTIONS[distances.indexOf(Math.min(...distances))]?.size ?? 'small';
}
