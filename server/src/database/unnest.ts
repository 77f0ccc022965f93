import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** Builds one parameter of the type `elementType[]`, with an element for each of `items`. */
export function createArrayParameter<Item>(
  elementType: string,
  items: Item[],
  getElement: (item: Item) => unknown,
): SQL {
  const values = items.map(getElement);
  // Without a backslash, JSON elements are also valid in an array literal. The driver's own
  // encoding, which escapes every element, is several times slower.
  const json = JSON.stringify(values);
  const parameter = json.includes('\\') ? values : `{${json.slice(1, -1)}}`;
  return sql`${sql.param(parameter)}::${sql.raw(elementType)}[]`;
}

/**
 * Builds the source of `insert(table).select(...)` with one array parameter for each column.
 * Unlike `values(rows)`, it is cheap to build and cannot exceed the limit of 65,535 parameters.
 * An omitted field is stored as null, not as the column's default.
 */
export function unnestRows<Table extends PgTable>(
  table: Table,
  rows: Table['$inferInsert'][],
): SQL {
  const arrays = Object.entries<PgColumn>(getTableColumns(table)).map(([key, column]) =>
    createArrayParameter(column.getSQLType(), rows, ({ [key]: field }: Record<string, unknown>) =>
      field === undefined || field === null ? null : column.mapToDriverValue(field),
    ),
  );
  return sql`select * from unnest(${sql.join(arrays, sql`, `)})`;
}

/** Like `inArray`, with one parameter for any number of values. */
export function equalsAny(column: PgColumn, values: string[]): SQL {
  return sql`${column} = any(${createArrayParameter(column.getSQLType(), values, String)})`;
}
