import type { ApiSchemas } from '@dayleaf/types';
import { and, asc, eq, inArray, ne, notInArray } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { boxes } from '../../infrastructure/database/schema/boxes';
import { drafts } from '../../infrastructure/database/schema/drafts';

export type Box = typeof boxes.$inferSelect;
export type BoxMember = ApiSchemas['BoxMemberResponse'];
export type BoxResponse = ApiSchemas['BoxResponse'];

/** Oldest first. Includes the boxes whose `isMember` is false. */
export async function listBoxes(connection: Connection, accountId: string): Promise<Box[]> {
  return connection
    .select()
    .from(boxes)
    .where(eq(boxes.accountId, accountId))
    .orderBy(asc(boxes.createdAt));
}

export async function findBox(connection: Connection, boxId: string): Promise<Box | null> {
  const [box] = await connection.select().from(boxes).where(eq(boxes.id, boxId));
  return box ?? null;
}

export async function storeBox(
  connection: Connection,
  accountId: string,
  response: BoxResponse,
): Promise<void> {
  const box = { ...response, accountId, isMember: true };
  await connection.insert(boxes).values(box).onConflictDoUpdate({ target: boxes.id, set: box });
}

/** Stores the server's complete list. Returns the boxes that it omits for the first time. */
export async function storeBoxList(
  connection: Connection,
  accountId: string,
  responses: readonly BoxResponse[],
): Promise<Box[]> {
  for (const response of responses) await storeBox(connection, accountId, response);
  const listedIds = responses.map(({ id }) => id);
  return connection
    .update(boxes)
    .set({ isMember: false })
    .where(and(eq(boxes.isMember, true), notInArray(boxes.id, listedIds)))
    .returning();
}

/** The sync engine deletes the box's cards. */
export async function deleteStoredBox(connection: Connection, boxId: string): Promise<void> {
  await connection.delete(boxes).where(eq(boxes.id, boxId));
}

/** Also deletes their drafts. With a null `accountId` it deletes every box. Returns their number. */
export async function deleteBoxesOfOtherAccounts(
  connection: Connection,
  accountId: string | null,
): Promise<number> {
  const isOtherAccount = accountId === null ? undefined : ne(boxes.accountId, accountId);
  const boxIds = connection.select({ id: boxes.id }).from(boxes).where(isOtherAccount);
  await connection.delete(drafts).where(inArray(drafts.boxId, boxIds));
  return (await connection.delete(boxes).where(isOtherAccount).returning({ id: boxes.id })).length;
}
