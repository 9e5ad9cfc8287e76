import { ApiError } from '../api/api-error';
import { pushBatch, readBatch } from './push-batch';
import type { SyncContext } from './sync-context';

const MAX_BATCH_SIZE = 500;
/** Bounds the requests of one sync to a server that refuses every card. */
const MAX_SKIPPED_CARD_COUNT = 10;

/** Whether a smaller batch can succeed. Neither the server's 413 nor a proxy's has a JSON body. */
function isBatchRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status === 413 || (error.status === 422 && error.kind === 'refused');
}

/**
 * Sends the outbox, and halves a batch that is refused as a whole. Such a refusal indicates a
 * misconfigured server, so a card that is refused alone is skipped and stays queued for the next
 * sync. Resolves with the refusal of the last skipped card, or with null if the outbox is empty.
 */
export async function pushOutbox(
  context: SyncContext,
  onBatchSent: (changeCount: number) => void,
): Promise<ApiError | null> {
  const skippedCardIds: string[] = [];
  let refusal: ApiError | null = null;
  let maxBatchSize = MAX_BATCH_SIZE;
  while (true) {
    const batch = await context.database.read((connection) =>
      readBatch(connection, maxBatchSize, skippedCardIds),
    );
    const [firstEntry] = batch;
    if (!firstEntry) return refusal;
    try {
      await pushBatch(context, batch);
      onBatchSent(batch.length);
      maxBatchSize = Math.min(2 * maxBatchSize, MAX_BATCH_SIZE);
    } catch (error) {
      if (!isBatchRefusal(error)) throw error;
      maxBatchSize = Math.ceil(batch.length / 2);
      if (batch.length > 1) continue;
      // Other rows are small, and the server must receive a board's sharing before the next pull.
      if (firstEntry.change.entityType !== 'card') throw error;
      if (skippedCardIds.length === MAX_SKIPPED_CARD_COUNT) throw error;
      skippedCardIds.push(firstEntry.entityId);
      refusal = error;
    }
  }
}
