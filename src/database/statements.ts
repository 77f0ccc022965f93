import { getTableColumns, sql, type Column, type Table } from 'drizzle-orm';

/**
 * The source of an `insert(table).select(…)`, with one parameter for any number of rows. Drizzle's
 * `values` builds SQL for each value, which is slow without a JIT. An omitted value is null.
 */
export function selectRows<RowTable extends Table>(
  table: RowTable,
  rows: RowTable['$inferInsert'][],
) {
  const fields = Object.entries(getTableColumns(table)).map(([name, { dataType }]) =>
    dataType === 'json' ? sql`value -> ${name}` : sql`value ->> ${name}`,
  );
  // Without a `where`, SQLite parses a following `on conflict` as a join constraint.
  return sql`select ${sql.join(fields, sql`, `)} from json_each(${JSON.stringify(rows)}) where true`;
}

/** Like `inArray`, but binds one parameter for any number of values. */
export function isOneOf(column: Column, values: string[]) {
  return sql`(${column} in (select value from json_each(${JSON.stringify(values)})))`;
}
