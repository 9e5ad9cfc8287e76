import { sizes } from '@dayleaf/tokens';

import { COLUMN_COUNT, type CellRect } from './grid-layout';

const GAP = sizes.gridGap;

/** Position and size in points. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The distance in points from one cell to the next, which includes one gap. */
export function getCellPitch(gridWidth: number): number {
  'worklet';
  return (gridWidth + GAP) / COLUMN_COUNT;
}

/** The length in points of `cellCount` adjacent cells. */
export function getSpanLength(cellCount: number, gridWidth: number): number {
  'worklet';
  return Math.max(cellCount * getCellPitch(gridWidth) - GAP, 0);
}

export function getFrame({ x, y, w, h }: CellRect, gridWidth: number): Frame {
  'worklet';
  const pitch = getCellPitch(gridWidth);
  return {
    left: x * pitch,
    top: y * pitch,
    width: getSpanLength(w, gridWidth),
    height: getSpanLength(h, gridWidth),
  };
}
