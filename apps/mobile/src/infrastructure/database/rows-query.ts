import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/**
 * Builds the query for `insert(table).select()`. It binds `rows` as one JSON parameter, which is
 * several times faster than `values()` with a parameter for each value. An omitted property
 * becomes NULL, not the column's default.
 */
export function buildRowsQuery<Table extends SQLiteTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
): SQL {
  const columns = Object.keys(getTableColumns(table)).map((name) => sql`item ->> ${name}`);
  // MATERIALIZED parses a row once instead of once for each column. Without the WHERE clause,
  // SQLite would read the ON of a following ON CONFLICT as part of a join.
  return sql`
    WITH items AS MATERIALIZED (SELECT jsonb(value) AS item FROM json_each(${JSON.stringify(rows)}))
    SELECT ${sql.join(columns, sql`, `)} FROM items WHERE true`;
}
