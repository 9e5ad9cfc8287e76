import type { Card, CardType } from '@dayleaf/types';
import { and, getTableColumns, isNull, sql, type Column, type SQL } from 'drizzle-orm';

import type { Connection } from '../database/database';
import { boards, cards, profileSettings, routines } from '../database/schema/journal';

function omitRevision<Columns extends { revision: unknown }>({
  revision,
  ...columns
}: Columns): Omit<Columns, 'revision'> {
  return columns;
}

const { searchText, ...storedCardColumns } = getTableColumns(cards);

// The columns that make up a row of `@dayleaf/types`, without those that only this device uses.
export const boardColumns = omitRevision(getTableColumns(boards));
const cardColumns = omitRevision(storedCardColumns);
export const routineColumns = omitRevision(getTableColumns(routines));
export const profileSettingsColumns = omitRevision(getTableColumns(profileSettings));

/** Matches the cards of the user's own journal that are not deleted. */
export const isLiveJournalCard = and(isNull(cards.boxId), isNull(cards.deletedAt));

/** Binds `ids` as one parameter, where `inArray` would build and bind one for each. */
export function isOneOf(column: Column, ids: readonly (string | number)[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}

interface CardQuery {
  where: SQL | undefined;
  orderBy?: SQL[];
  limit?: number;
}

/** Pass `Type` only when `where` restricts the result to those card types. */
export async function selectCards<Type extends CardType = CardType>(
  connection: Connection,
  { where, orderBy = [], limit = -1 }: CardQuery,
): Promise<Card<Type>[]> {
  const rows = await connection
    .select(cardColumns)
    .from(cards)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  // Column types cannot express that `payload` depends on `type`; the write path validates it.
  return rows as Card<Type>[];
}
