import { findDropIndex, moveItem } from './item-order';

describe('moveItem', () => {
  it('moves an item forward', () => {
    expect(moveItem(['a', 'b', 'c'], 0, 2)).toEqual(['b', 'c', 'a']);
  });

  it('moves an item backward', () => {
    expect(moveItem(['a', 'b', 'c'], 2, 1)).toEqual(['a', 'c', 'b']);
  });
});

describe('findDropIndex', () => {
  const lengths = { a: 40, b: 60, c: 100 };

  it.each([
    [-500, 0],
    [-21, 0],
    [-19, 1],
    [49, 1],
    [51, 2],
    [500, 2],
  ])('passes a neighbor at half its length: translation %d gives %d', (translation, expected) => {
    expect(findDropIndex(['a', 'b', 'c'], 'b', translation, lengths)).toBe(expected);
  });
});
