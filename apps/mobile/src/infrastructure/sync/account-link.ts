import type { Connection } from '../database/database';
import { accountLink } from '../database/schema/sync';

type AccountLink = typeof accountLink.$inferSelect;

export async function findAccountLink(connection: Connection): Promise<AccountLink | null> {
  const [link] = await connection.select().from(accountLink);
  return link ?? null;
}

/** Makes the next pull start from the beginning. */
export async function clearCursor(connection: Connection): Promise<void> {
  await connection.update(accountLink).set({ cursor: null });
}
