import type { ApiSchemas } from '@dayleaf/types';
import { asc, inArray, lte, sql } from 'drizzle-orm';
import { z } from 'zod';

import { ApiError } from '../api/api-error';
import type { Connection } from '../database/database';
import { outbox, rejectedRows } from '../database/schema/sync';
import { storeRecords } from './record-storage';
import { rejectChanges } from './rejected-rows';
import { SYNC_TIMEOUT_MS, type SyncContext } from './sync-context';

const MAX_BATCH_SIZE = 500;
/** 500 edits of a full checklist would otherwise exceed the server's limit on the body size. */
const MAX_BATCH_CHARACTERS = 512_000;

type OutboxEntry = typeof outbox.$inferSelect;

const rejectionSchema = z.object({
  code: z.enum(rejectedRows.reason.enumValues),
  changeIds: z.array(z.string()),
});

async function readBatch(connection: Connection): Promise<OutboxEntry[]> {
  const candidates = await connection
    .select({ length: sql<number>`length(${outbox.change})` })
    .from(outbox)
    .orderBy(asc(outbox.sequence))
    .limit(MAX_BATCH_SIZE);
  let batchSize = 0;
  let characterCount = 0;
  for (const { length } of candidates) {
    if (characterCount >= MAX_BATCH_CHARACTERS) break;
    batchSize += 1;
    characterCount += length;
  }
  return connection.select().from(outbox).orderBy(asc(outbox.sequence)).limit(batchSize);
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

/** Sends the oldest changes of the outbox. Resolves with their number. */
export async function pushBatch({ api, database }: SyncContext): Promise<number> {
  const batch = await database.read(readBatch);
  const lastEntry = batch.at(-1);
  if (!lastEntry) return 0;
  try {
    const { records } = await api.request(
      (http) => http.POST('/sync/push', { body: buildPushRequest(batch) }),
      { timeoutMs: SYNC_TIMEOUT_MS },
    );
    await database.write(async (connection) => {
      await connection.delete(outbox).where(lte(outbox.sequence, lastEntry.sequence));
      await storeRecords(connection, records);
    });
  } catch (error) {
    const rejection = findRejection(error, batch);
    if (!rejection) throw error;
    const isRejected = inArray(outbox.changeId, rejection.changeIds);
    await database.write((connection) => rejectChanges(connection, isRejected, rejection.code));
  }
  return batch.length;
}
