import { eq } from 'drizzle-orm';

import type { Connection } from '../../../infrastructure/database/database';
import { outbox } from '../../../infrastructure/database/schema/sync';
import { deriveBoardId } from '../../../infrastructure/journal/derived-ids';
import type { JournalWriter } from '../../../infrastructure/journal/journal-store';
import type { LocalDate } from '../../../shared/dates/local-date';
import { getBoard, updateBoard } from '../../cards/storage/board-repository';

/** An empty `recipientIds` makes the day private. */
export async function saveRecipients(
  writer: JournalWriter,
  date: LocalDate,
  recipientIds: string[],
): Promise<void> {
  await updateBoard(writer, await getBoard(writer.connection, date), {
    sharedWithCircle: recipientIds.length > 0,
    sharedWith: recipientIds,
    sharingChangeId: writer.createUuid(),
  });
}

/** Whether the outbox holds a change to who can see `date`. */
export async function hasPendingSharingChange(
  connection: Connection,
  date: LocalDate,
): Promise<boolean> {
  const entries = await connection
    .select({ change: outbox.change })
    .from(outbox)
    .where(eq(outbox.entityId, deriveBoardId(date)));
  return entries.some(
    ({ change }) =>
      change.entityType === 'board' &&
      change.after.sharingChangeId !== (change.before?.sharingChangeId ?? null),
  );
}
