import { eq } from 'drizzle-orm';

import type { Connection } from '../../../infrastructure/database/database';
import { cachedCircles } from '../../../infrastructure/database/schema/circle';
import type { Circle } from '../circle-types';

export async function findCachedCircle(
  connection: Connection,
  userId: string,
): Promise<Circle | null> {
  const [row] = await connection
    .select()
    .from(cachedCircles)
    .where(eq(cachedCircles.userId, userId));
  return row?.circle ?? null;
}

/** Replaces the cached circle. Returns the ids of the friends that only the previous one listed. */
export async function cacheCircle(
  connection: Connection,
  userId: string,
  circle: Circle,
): Promise<string[]> {
  const previousFriends = (await findCachedCircle(connection, userId))?.friends ?? [];
  await deleteCachedCircle(connection);
  await connection.insert(cachedCircles).values({ userId, circle });
  const friendIds = new Set(circle.friends.map(({ id }) => id));
  return previousFriends.map(({ id }) => id).filter((id) => !friendIds.has(id));
}

export async function deleteCachedCircle(connection: Connection): Promise<void> {
  await connection.delete(cachedCircles);
}
