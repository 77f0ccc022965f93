import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/**
 * Builds the source of `insert(table).select(...)` with one array parameter for each column.
 * Unlike `values(rows)`, it is cheap to build and cannot exceed the limit of 65,535 parameters.
 * An omitted field is stored as null, not as the column's default.
 */
export function unnestRows<Table extends PgTable>(
  table: Table,
  rows: Table['$inferInsert'][],
): SQL {
  const arrays = Object.entries<PgColumn>(getTableColumns(table)).map(([key, column]) => {
    const values = rows.map((row: Record<string, unknown>) => {
      const value = row[key] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    });
    return sql`${sql.param(values)}::${sql.raw(column.getSQLType())}[]`;
  });
  return sql`select * from unnest(${sql.join(arrays, sql`, `)})`;
}

/** Like `inArray`, with one parameter for any number of values. */
export function equalsAny(column: PgColumn, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
