import { eq } from 'drizzle-orm';

import type { Connection } from '../../../infrastructure/database/database';
import { drafts } from '../../../infrastructure/database/schema/drafts';

type StoredDraft = typeof drafts.$inferSelect;

export async function findDraft(
  connection: Connection,
  cardId: string,
): Promise<StoredDraft | null> {
  const [draft] = await connection.select().from(drafts).where(eq(drafts.cardId, cardId));
  return draft ?? null;
}

export async function listDrafts(connection: Connection): Promise<StoredDraft[]> {
  return connection.select().from(drafts);
}

export async function saveDraft(connection: Connection, draft: StoredDraft): Promise<void> {
  await connection
    .insert(drafts)
    .values(draft)
    .onConflictDoUpdate({ target: drafts.cardId, set: draft });
}

export async function deleteDraft(connection: Connection, cardId: string): Promise<void> {
  await connection.delete(drafts).where(eq(drafts.cardId, cardId));
}
