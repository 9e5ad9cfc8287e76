import type { Card, CardPayload } from '@dayleaf/types';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { and, desc, eq, gt, isNull, notExists, or } from 'drizzle-orm';

import type { Connection } from '../../../infrastructure/database/database';
import { cards, isLinkWithoutTitle } from '../../../infrastructure/database/schema/journal';
import { linkPreviewFailures } from '../../../infrastructure/database/schema/link-previews';
import type { JournalWriter } from '../../../infrastructure/journal/journal-store';
import { selectCards } from '../../../infrastructure/journal/row-selection';
import { findCard } from '../storage/card-repository';

const RETRY_DELAYS_MS = [5 * millisecondsInMinute, millisecondsInHour, millisecondsInDay];

/** Returns the newest links of `userId` that have no title and are due for a request at `timestamp`. */
export function listPendingLinks(
  connection: Connection,
  { userId, timestamp, limit }: { userId: string; timestamp: string; limit: number },
): Promise<Card<'link'>[]> {
  const { cardId, cardUpdatedAt, retryAt } = linkPreviewFailures;
  const blockingFailure = connection
    .select({ cardId })
    .from(linkPreviewFailures)
    .where(
      and(
        eq(cardId, cards.id),
        eq(cardUpdatedAt, cards.updatedAt),
        or(isNull(retryAt), gt(retryAt, timestamp)),
      ),
    );
  return selectCards<'link'>(connection, {
    where: and(
      isLinkWithoutTitle,
      or(isNull(cards.authorId), eq(cards.authorId, userId)),
      notExists(blockingFailure),
    ),
    orderBy: [desc(cards.createdAt)],
    limit,
  });
}

/** Has no effect if the card's URL has changed since `preview` was requested. */
export async function saveLinkPreview(
  writer: JournalWriter,
  cardId: string,
  preview: CardPayload<'link'>,
): Promise<void> {
  const card = await findCard(writer.connection, cardId);
  if (card?.type !== 'link' || card.deletedAt !== null || card.payload.url !== preview.url) return;
  if (card.payload.title === preview.title && card.payload.imageUrl === preview.imageUrl) return;
  // `updatedAt` is unchanged, so that a preview never wins against an edit on another device.
  await writer.applyChanges([
    { entityType: 'card', before: card, after: { ...card, payload: preview } },
  ]);
}

export async function recordPreviewFailure(
  { connection, timestamp }: JournalWriter,
  card: Card<'link'>,
  { isRetryable }: { isRetryable: boolean },
): Promise<void> {
  const [previous] = await connection
    .select()
    .from(linkPreviewFailures)
    .where(eq(linkPreviewFailures.cardId, card.id));
  const previousCount = previous?.cardUpdatedAt === card.updatedAt ? previous.attemptCount : 0;
  const delayMs = isRetryable ? RETRY_DELAYS_MS[previousCount] : undefined;
  const failure = {
    cardId: card.id,
    cardUpdatedAt: card.updatedAt,
    attemptCount: previousCount + 1,
    retryAt: delayMs === undefined ? null : new Date(Date.parse(timestamp) + delayMs).toISOString(),
  };
  await connection
    .insert(linkPreviewFailures)
    .values(failure)
    .onConflictDoUpdate({ target: linkPreviewFailures.cardId, set: failure });
}
