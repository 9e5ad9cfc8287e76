import type { Card } from '@dayleaf/types';

import { isErasedCard } from '../recently-deleted/card-erasure';
import { isRoutineCard } from '../routines/routine-card';

type ImportAction = 'add' | 'merge' | 'skip_existing' | 'skip_deleted';

/**
 * Two phones give a day's routine card the same id, so the stored one can lack items of the
 * imported one. Returns `storedCard` with those items, or null if there are none.
 */
export function mergeRoutineCard(importedCard: Card, storedCard: Card): Card | null {
  if (storedCard.deletedAt !== null || storedCard.type !== 'checklist') return null;
  if (!isRoutineCard(importedCard)) return null;
  const { items, appliedRoutineIds } = storedCard.payload;
  const newItems = importedCard.payload.items.filter(
    ({ id, routineId }) =>
      !items.some((item) => item.id === id) &&
      (routineId === null || !appliedRoutineIds.includes(routineId)),
  );
  if (newItems.length === 0) return null;
  const routineIds = new Set([...appliedRoutineIds, ...importedCard.payload.appliedRoutineIds]);
  return {
    ...storedCard,
    payload: { items: [...items, ...newItems], appliedRoutineIds: [...routineIds] },
  };
}

/** `storedCard` is the device's card with the same id, if it has one. */
export function getImportAction(importedCard: Card, storedCard: Card | undefined): ImportAction {
  if (!storedCard || isErasedCard(storedCard)) return 'add';
  if (storedCard.deletedAt !== null) return 'skip_deleted';
  return mergeRoutineCard(importedCard, storedCard) ? 'merge' : 'skip_existing';
}
