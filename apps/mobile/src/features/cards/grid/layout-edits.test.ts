import * as fc from 'fast-check';

import { CARD_SPANS } from './card-size';
import { hasOverlap, packItems } from './grid-layout';
import { findItem, moveItem, resizeItem, stepItem } from './layout-edits';

function buildLayout(...sizes) {
  return packItems(sizes.map((size, index) => ({ id: String(index), ...CARD_SPANS[size] })));
}

describe('moveItem', () => {
  it('pushes down the item at the target cells', () => {
    const items = buildLayout('wide', 'wide');

    const layout = moveItem(items, { ...items[0], x: 2 });

    expect(findItem(layout, '1')).toMatchObject({ x: 2, y: 1 });
  });

  it('swaps with the item below when a push would change nothing', () => {
    const items = buildLayout('full', 'full', 'full');

    const layout = moveItem(items, { ...items[0], y: 2 });

    expect(layout.map((item) => item.id)).toEqual(['1', '0', '2']);
  });

  it('never overlaps or loses an item', () => {
    const sizeList = fc.array(fc.constantFrom(...Object.keys(CARD_SPANS)), { minLength: 1 });
    const property = fc.property(
      sizeList,
      fc.nat(),
      fc.nat(3),
      fc.nat(12),
      (sizes, index, x, y) => {
        const items = buildLayout(...sizes);

        const layout = moveItem(items, { ...items[index % items.length], x, y });

        expect(layout.map((item) => item.id).sort()).toEqual(items.map((item) => item.id).sort());
        for (const item of layout) {
          expect(layout.filter((otherItem) => hasOverlap(item, otherItem))).toEqual([item]);
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('stepItem', () => {
  it('moves down past a taller item', () => {
    const items = buildLayout('small', 'full');

    expect(findItem(stepItem(items, items[0], 'down'), '0').y).toBe(2);
  });

  it('moves up past a taller item', () => {
    const items = buildLayout('full', 'small');

    expect(findItem(stepItem(items, items[1], 'up'), '1').y).toBe(0);
  });

  it('leaves the layout unchanged when the last item moves down', () => {
    const items = buildLayout('full', 'small');

    expect(stepItem(items, items[1], 'down')).toEqual(items);
  });
});

describe('resizeItem', () => {
  it('shifts an item left to stay within the columns', () => {
    const items = buildLayout('wide', 'small', 'small');

    expect(findItem(resizeItem(items, items[2], 'square'), '2')).toMatchObject({
      x: 2,
      w: 2,
      h: 2,
    });
  });
});
