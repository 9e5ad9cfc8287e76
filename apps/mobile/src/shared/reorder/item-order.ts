// A drag calls these functions on the UI thread. A worklet must stay below its callees.

/** The length in points of each item along the list's axis. */
export type LengthsByKey = Record<string, number>;

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  'worklet';
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

export function getItemOffset(keys: readonly string[], key: string, lengths: LengthsByKey): number {
  'worklet';
  return keys
    .slice(0, keys.indexOf(key))
    .reduce((offset, precedingKey) => offset + (lengths[precedingKey] ?? 0), 0);
}

/** Returns the index nearest to the item `key` after it has moved by `translation` points. */
export function findDropIndex(
  keys: readonly string[],
  key: string,
  translation: number,
  lengths: LengthsByKey,
): number {
  'worklet';
  let remainingOffset = getItemOffset(keys, key, lengths) + translation;
  let dropIndex = 0;
  for (const otherKey of keys) {
    if (otherKey === key) continue;
    const length = lengths[otherKey] ?? 0;
    if (remainingOffset < length / 2) break;
    remainingOffset -= length;
    dropIndex++;
  }
  return dropIndex;
}
