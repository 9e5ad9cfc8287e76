import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '../../shared/collections/chunk';
import type { Connection } from '../database/database';
import { boards, cards, profileSettings, routines } from '../database/schema/journal';
import type { EntityRow, EntityType } from './row-change';
import { buildSearchText } from './search-text';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 500;

const TABLES = { board: boards, card: cards, routine: routines, profileSettings } satisfies Record<
  EntityType,
  SQLiteTable
>;

function addDerivedColumns({ entityType, row }: EntityRow) {
  return entityType === 'card' ? { ...row, searchText: buildSearchText(row) } : row;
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
}
