import { v4 as createUuidV4 } from 'uuid';

export interface SeededRandom {
  /** From `min`, inclusive, to `max`, exclusive. */
  getNumber: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns at most `count` distinct items. */
  pickItems: <Item>(items: readonly Item[], count: number) => Item[];
  createUuid: () => string;
}

/** The finalizer of MurmurHash3. */
function hashInteger(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return (second ^ (second >>> 16)) >>> 0;
}

/** Each `streamIndex` gives an independent sequence for the same `seed`. */
export function createSeededRandom(seed: number, streamIndex: number): SeededRandom {
  const key = hashInteger(hashInteger(seed) + streamIndex);
  let counter = 0;

  function getNumber(min: number, max: number): number {
    return min + ((max - min) * hashInteger(key ^ hashInteger(++counter))) / 2 ** 32;
  }

  function pickItems<Item>(items: readonly Item[], count: number): Item[] {
    const remainingItems = [...items];
    return Array.from({ length: count }).flatMap(() =>
      remainingItems.splice(Math.floor(getNumber(0, remainingItems.length)), 1),
    );
  }

  return {
    getNumber,
    pickItems,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem(items) {
      const [item] = pickItems(items, 1);
      if (item === undefined) throw new Error('items is empty');
      return item;
    },
    createUuid: () => createUuidV4({ random: new Uint8Array(16).map(() => getNumber(0, 256)) }),
  };
}
