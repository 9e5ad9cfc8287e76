import { findItemAtPoint, getNearestSize, snapToGrid } from './drag-geometry';

/** Gives cells of 90 points at a pitch of 100. */
const GRID_WIDTH = 390;
const ITEM = { id: 'a', x: 1, y: 0, w: 2, h: 2 };

describe('findItemAtPoint', () => {
  it('finds an item by any of its cells', () => {
    expect(findItemAtPoint([ITEM], { left: 280, top: 180 }, GRID_WIDTH)).toBe(ITEM);
  });

  it('finds nothing in an empty cell', () => {
    expect(findItemAtPoint([ITEM], { left: 40, top: 40 }, GRID_WIDTH)).toBeUndefined();
  });
});

describe('snapToGrid', () => {
  it('rounds to the nearest cell', () => {
    expect(snapToGrid(ITEM, { left: 49, top: 151 }, GRID_WIDTH)).toMatchObject({ x: 0, y: 2 });
  });

  it('stays within the grid', () => {
    expect(snapToGrid(ITEM, { left: 900, top: -300 }, GRID_WIDTH)).toMatchObject({ x: 2, y: 0 });
  });
});

describe('getNearestSize', () => {
  it.each([
    [120, 120, 'small'],
    [160, 100, 'wide'],
    [160, 160, 'square'],
    [350, 100, 'full'],
  ])('maps %i×%i points to %s', (width, height, expectedSize) => {
    expect(getNearestSize({ width, height }, GRID_WIDTH)).toBe(expectedSize);
  });
});
