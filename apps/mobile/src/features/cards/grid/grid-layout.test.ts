import { compactLayout, findFreeRect, packItems, placeItem, resolveLayout } from './grid-layout';

function buildItem(id, x, y, w = 1, h = 1) {
  return { id, x, y, w, h };
}

describe('findFreeRect', () => {
  it('skips a gap that is too narrow', () => {
    const items = [buildItem('a', 0, 0, 2), buildItem('b', 3, 0)];

    expect(findFreeRect(items, { w: 2, h: 1 })).toEqual({ x: 0, y: 1, w: 2, h: 1 });
  });
});

describe('packItems', () => {
  it('fills an earlier gap with a later item', () => {
    const items = packItems([
      { w: 1, h: 1 },
      { w: 4, h: 2 },
      { w: 1, h: 1 },
    ]);

    expect(items[2]).toMatchObject({ x: 1, y: 0 });
  });
});

describe('placeItem', () => {
  it('pushes the item at the target cell down', () => {
    const items = [buildItem('a', 0, 0), buildItem('b', 2, 0, 2, 2)];

    expect(placeItem(items, buildItem('b', 0, 0, 2, 2))).toEqual([
      buildItem('b', 0, 0, 2, 2),
      buildItem('a', 0, 2),
    ]);
  });

  it('keeps a widened item inside the grid', () => {
    expect(placeItem([buildItem('a', 3, 0)], buildItem('a', 3, 0, 4, 2))).toEqual([
      buildItem('a', 0, 0, 4, 2),
    ]);
  });

  it('leaves no empty row above an item that is dropped far below', () => {
    const items = [buildItem('a', 0, 0), buildItem('b', 1, 0)];

    expect(placeItem(items, buildItem('b', 1, 9))).toContainEqual(buildItem('b', 1, 1));
  });
});

describe('compactLayout', () => {
  it('moves an item up into a vacated cell', () => {
    expect(compactLayout([buildItem('a', 0, 0), buildItem('b', 1, 1)])).toContainEqual(
      buildItem('b', 1, 0),
    );
  });
});

describe('resolveLayout', () => {
  it('orders items at the same cell by id', () => {
    expect(resolveLayout([buildItem('b', 0, 0), buildItem('a', 0, 0)])).toEqual([
      buildItem('a', 0, 0),
      buildItem('b', 0, 1),
    ]);
  });
});
