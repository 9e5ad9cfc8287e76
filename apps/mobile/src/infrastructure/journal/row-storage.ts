import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '../../shared/collections/chunk';
import type { Connection } from '../database/database';
import { buildRowsQuery } from '../database/rows-query';
import { boards, cards, profileSettings, routines } from '../database/schema/journal';
import { cardPhotos } from '../database/schema/media';
import type { EntityRow, EntityType } from './row-change';
import { isOneOf } from './row-selection';
import { buildSearchText } from './search-text';

/** Bounds the memory of a statement, and the time for which building it blocks the UI. */
export const ROWS_PER_STATEMENT = 500;

const TABLES = { board: boards, card: cards, routine: routines, profileSettings } satisfies Record<
  EntityType,
  SQLiteTable
>;

/** Only a record from the server has a `revision`. */
type UpsertedRow = EntityRow & { revision?: number };

function buildTableRow({
  entityType,
  row,
  revision = 0,
}: UpsertedRow): EntityRow['row'] & { revision: number; searchText?: string | null } {
  return { ...row, revision, searchText: entityType === 'card' ? buildSearchText(row) : undefined };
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

/** Inserts or replaces rows by id. A replaced row keeps the higher `revision`. */
export async function upsertRows(
  connection: Connection,
  entityRows: readonly UpsertedRow[],
): Promise<void> {
  for (const [entityType, table] of Object.entries(TABLES)) {
    const rows = entityRows.filter((item) => item.entityType === entityType).map(buildTableRow);
    const assignments = Object.keys(getTableColumns(table))
      .filter((name) => name !== 'id')
      .map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`] as const);
    const set = {
      ...Object.fromEntries(assignments),
      revision: sql`max(revision, excluded.revision)`,
    };
    for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
      await connection
        .insert(table)
        .select(buildRowsQuery(table, chunk))
        .onConflictDoUpdate({ target: table.id, set });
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
  if (cardIds.length > 0) {
    await connection.delete(cardPhotos).where(isOneOf(cardPhotos.cardId, cardIds));
  }
  return cardIds.length;
}
