import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './connection';

// A list travels as one JSON parameter. The statement is then the same for any length, and is prepared only once.

export function among(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export function amongPairs(columns: [SQLWrapper, SQLWrapper], pairs: readonly [unknown, unknown][]): SQL {
  return sql`${columns} in (select value ->> 0, value ->> 1 from json_each(${JSON.stringify(pairs)}))`;
}

/** For `putAll`: where a key is taken, these columns get the new row's values. */
export function overwriting(columns: Record<string, SQLiteColumn>): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(columns).map(([field, { name }]) => [field, sql`excluded.${sql.identifier(name)}`])
  );
}

/** Inserts rows, in one statement. Where a key is taken the row is overwritten, unless `whenTaken` says otherwise. */
export async function putAll<T extends SQLiteTable>(
  db: Db,
  table: T,
  key: SQLiteColumn[],
  rows: readonly T['$inferInsert'][],
  whenTaken?: Record<string, SQL>
): Promise<void> {
  if (rows.length === 0) return;
  const columns: [string, SQLiteColumn][] = Object.entries(getTableColumns(table));
  const tuples = rows.map((row: Record<string, unknown>) =>
    columns.map(([name, column]) => row[name] ?? column.default)
  );
  const cells = sql.raw(columns.map((_, index) => `tuple ->> ${index}`).join());
  // The offset keeps SQLite from folding this into the outer query, where it would parse a tuple again for each cell.
  const parsed = sql`select jsonb(value) as tuple from json_each(${JSON.stringify(tuples)}) limit -1 offset 0`;
  const overwritten = columns.filter(([, column]) => !key.includes(column));
  await db
    .insert<SQLiteTable>(table)
    .select(sql`select ${cells} from (${parsed}) where true`)
    .onConflictDoUpdate({
      target: key,
      set: whenTaken ?? overwriting(Object.fromEntries(overwritten)),
    });
}
