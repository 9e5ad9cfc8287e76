import type { Card } from '@dayleaf/types';

/**
 * The `deletedAt` of a card that was deleted permanently. The server purges a card with exactly
 * this value without delay, and on every device it is past the retention period.
 */
export const ERASURE_TIMESTAMP = '2000-01-01T00:00:00.000Z';

export function isErasedCard({ deletedAt }: Card): boolean {
  return deletedAt !== null && Date.parse(deletedAt) === Date.parse(ERASURE_TIMESTAMP);
}
