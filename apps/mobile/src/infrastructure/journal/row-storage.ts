import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '../../shared/collections/chunk';
import type { Connection } from '../database/database';
import { boards, cards, profileSettings, routines } from '../database/schema/journal';
import { cardPhotos } from '../database/schema/media';
import type { EntityRow, EntityType } from './row-change';
import { isOneOf } from './row-selection';
import { buildSearchText } from './search-text';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 500;

const TABLES = { board: boards, card: cards, routine: routines, profileSettings } satisfies Record<
  EntityType,
  SQLiteTable
>;

function addDerivedColumns({
  entityType,
  row,
}: EntityRow): EntityRow['row'] & { searchText?: string | null } {
  return entityType === 'card' ? { ...row, searchText: buildSearchText(row) } : row;
}

async function indexCardPhotos(
  connection: Connection,
  entityRows: readonly EntityRow[],
): Promise<void> {
  const cardIds = entityRows
    .filter(({ entityType, row }) => entityType === 'card' && row.type === 'photo')
    .map(({ row }) => row.id);
  if (cardIds.length === 0) return;
  await connection.delete(cardPhotos).where(isOneOf(cardPhotos.cardId, cardIds));
  await connection.run(sql`
    INSERT INTO card_photos (card_id, media_id)
    SELECT DISTINCT cards.id, item.value FROM cards, json_each(cards.payload, '$.mediaIds') AS item
    WHERE ${isOneOf(cards.id, cardIds)}`);
}

/** Inserts or replaces rows by id. A replaced row keeps its `revision`. */
export async function upsertRows(
  connection: Connection,
  entityRows: readonly EntityRow[],
): Promise<void> {
  for (const [entityType, table] of Object.entries(TABLES)) {
    const rows = entityRows.filter((item) => item.entityType === entityType).map(addDerivedColumns);
    const assignments = Object.keys(getTableColumns(table))
      .filter((name) => name !== 'id' && name !== 'revision')
      .map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`] as const);
    for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
      await connection
        .insert(table)
        .values(chunk)
        .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(assignments) });
    }
  }
  await indexCardPhotos(connection, entityRows);
}

/** Deletes the matching cards from this device without a change for the server. Returns their number. */
export async function deleteCardRows(
  connection: Connection,
  where: SQL | undefined,
): Promise<number> {
  const deletedRows = await connection.delete(cards).where(where).returning({ id: cards.id });
  const cardIds = deletedRows.map(({ id }) => id);
  if (cardIds.length > 0)
    await connection.delete(cardPhotos).where(isOneOf(cardPhotos.cardId, cardIds));
  return cardIds.length;
}
