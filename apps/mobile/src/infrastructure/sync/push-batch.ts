import type { ApiSchemas } from '@dayleaf/types';
import { asc, inArray, notInArray, sql } from 'drizzle-orm';
import { z } from 'zod/v3';

import { ApiError } from '../api/api-error';
import type { Connection } from '../database/database';
import { outbox, rejectedRows } from '../database/schema/sync';
import { isOneOf } from '../journal/row-selection';
import { storeRecords } from './record-storage';
import { rejectChanges } from './rejected-rows';
import { SYNC_TIMEOUT_MS, type SyncContext } from './sync-context';

/** 500 edits of a full checklist would otherwise exceed the server's limit on the body size. */
const MAX_BATCH_CHARACTERS = 512_000;

type OutboxEntry = typeof outbox.$inferSelect;

const rejectionSchema = z.object({
  code: z.enum(rejectedRows.reason.enumValues),
  changeIds: z.array(z.string()),
});

/** Returns up to `maxSize` of the oldest entries, without those of the rows in `skippedIds`. */
export async function readBatch(
  connection: Connection,
  maxSize: number,
  skippedIds: string[],
): Promise<OutboxEntry[]> {
  const isSendable = notInArray(outbox.entityId, skippedIds);
  const candidates = await connection
    .select({ length: sql<number>`length(${outbox.change})` })
    .from(outbox)
    .where(isSendable)
    .orderBy(asc(outbox.sequence))
    .limit(maxSize);
  let batchSize = 0;
  let characterCount = 0;
  for (const { length } of candidates) {
    if (characterCount >= MAX_BATCH_CHARACTERS) break;
    batchSize += 1;
    characterCount += length;
  }
  return connection
    .select()
    .from(outbox)
    .where(isSendable)
    .orderBy(asc(outbox.sequence))
    .limit(batchSize);
}

function buildPushRequest(batch: OutboxEntry[]): ApiSchemas['PushRequest'] {
  return {
    changes: batch.map(({ changeId, scopeId, entityId, change }) => ({
      changeId,
      scopeId,
      entityId,
      ...change,
    })),
  };
}

/** Returns the refusal in `error` if it names a change of `batch`. */
function findRejection(
  error: unknown,
  batch: OutboxEntry[],
): z.infer<typeof rejectionSchema> | undefined {
  const { data } = rejectionSchema.safeParse(error instanceof ApiError ? error.body : undefined);
  return batch.some(({ changeId }) => data?.changeIds.includes(changeId)) ? data : undefined;
}

/** Sends `batch`, and removes from the outbox what the server accepted or rejected by name. */
export async function pushBatch(
  { api, database }: SyncContext,
  batch: OutboxEntry[],
): Promise<void> {
  try {
    const { records } = await api.request(
      (http) => http.POST('/sync/push', { body: buildPushRequest(batch) }),
      { timeoutMs: SYNC_TIMEOUT_MS },
    );
    const sequences = batch.map(({ sequence }) => sequence);
    await database.write(async (connection) => {
      await connection.delete(outbox).where(isOneOf(outbox.sequence, sequences));
      // An edit that lost the merge raised no revision, and its record must still revert it.
      await storeRecords(connection, records, { replacesEqualRevision: true });
    });
  } catch (error) {
    const rejection = findRejection(error, batch);
    if (!rejection) throw error;
    const isRejected = inArray(outbox.changeId, rejection.changeIds);
    await database.write((connection) => rejectChanges(connection, isRejected, rejection.code));
  }
}
