import type { Card } from '@dayleaf/types';

import type { RowChange } from '../../infrastructure/journal/row-change';
import { ERASURE_TIMESTAMP } from '../recently-deleted/card-erasure';
import { buildDefaultRoutineCard, isRoutineCard } from '../routines/routine-card';

function buildRestoration(card: Card, updatedAt: string): RowChange {
  const before = { ...card, deletedAt: ERASURE_TIMESTAMP };
  return { entityType: 'card', before, after: { ...card, updatedAt } };
}

/**
 * A card that a synced device lacks can be purged on the server, where a new row would lose against
 * the deletion. A restoration wins against it, and overwrites no field of a card that exists.
 */
export function buildRestorationChanges(card: Card, updatedAt: string): RowChange[] {
  if (!isRoutineCard(card)) return [buildRestoration(card, updatedAt)];
  // If another device has generated this card, the second change adds the items that it lacks. The
  // server would ignore them if the first had already listed their routines as applied.
  return [
    buildRestoration({ ...card, payload: { ...card.payload, appliedRoutineIds: [] } }, updatedAt),
    { entityType: 'card', before: buildDefaultRoutineCard(card.date), after: card },
  ];
}
