import { desc, eq, type SQL } from 'drizzle-orm';

import type { Connection } from '../database/database';
import { boards, cards, profileSettings, routines } from '../database/schema/journal';
import { outbox, rejectedRows } from '../database/schema/sync';
import { deleteCardRows } from '../journal/row-storage';
import { clearCursor } from './account-link';

export type RejectedRow = typeof rejectedRows.$inferSelect;

/** Moves each row with an outbox entry that matches `where` from the journal to `rejected_rows`. */
export async function rejectChanges(
  connection: Connection,
  where: SQL,
  reason: RejectedRow['reason'],
): Promise<void> {
  const entries = await connection
    .selectDistinct({ id: outbox.entityId })
    .from(outbox)
    .where(where);
  for (const { id } of entries) {
    const [lastEntry] = await connection
      .select()
      .from(outbox)
      .where(eq(outbox.entityId, id))
      .orderBy(desc(outbox.sequence))
      .limit(1);
    if (lastEntry) {
      await connection.insert(rejectedRows).values({ reason, change: lastEntry.change });
    }
    await connection.delete(outbox).where(eq(outbox.entityId, id));
    await deleteCardRows(connection, eq(cards.id, id));
    for (const table of [boards, routines, profileSettings]) {
      await connection.delete(table).where(eq(table.id, id));
    }
  }
  // A full pull brings back the server's version of each row, if it has one.
  await clearCursor(connection);
}

export async function listRejectedRows(connection: Connection): Promise<RejectedRow[]> {
  return connection.select().from(rejectedRows).orderBy(desc(rejectedRows.id));
}

/** Resolves with false if the row was already discarded. */
export async function discardRejectedRow(connection: Connection, id: number): Promise<boolean> {
  const rows = await connection.delete(rejectedRows).where(eq(rejectedRows.id, id)).returning();
  return rows.length > 0;
}
