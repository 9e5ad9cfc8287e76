import { sizes } from '@dayleaf/tokens';

import { CARD_SIZE_OPTIONS, CARD_SPANS, type CardSize } from './card-size';
import { COLUMN_COUNT, hasOverlap, type LayoutItem } from './grid-layout';
import { getCellPitch, getSpanLength, type Frame } from './grid-metrics';

/** The height in points of the areas at the viewport's top and bottom in which a drag scrolls. */
const EDGE_HEIGHT = 72;
/** In points per millisecond. */
const MAX_SCROLL_VELOCITY = 0.8;
const MIN_SCROLL_TRANSLATION = 12;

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
  const x = Math.min(Math.max(Math.round(left / pitch), 0), COLUMN_COUNT - item.w);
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

/**
 * Returns points per millisecond, negative for upward. `startY` is where the drag began in the
 * viewport. A drag that begins near an edge scrolls only after it has moved toward that edge.
 */
export function getEdgeScrollVelocity(
  startY: number,
  translationY: number,
  viewportHeight: number,
): number {
  'worklet';
  const pointerY = startY + translationY;
  const edgeDistance = translationY < 0 ? pointerY : viewportHeight - pointerY;
  if (Math.abs(translationY) < MIN_SCROLL_TRANSLATION || edgeDistance >= EDGE_HEIGHT) return 0;
  return (
    Math.sign(translationY) * Math.min(1 - edgeDistance / EDGE_HEIGHT, 1) * MAX_SCROLL_VELOCITY
  );
}
