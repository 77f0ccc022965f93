import { sql, type Column } from 'drizzle-orm';

/** Keeps a multi-row insert below SQLite's limit of 32,766 parameters. */
const MAX_INSERT_ROW_COUNT = 500;

export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let index = 0; index < rows.length; index += MAX_INSERT_ROW_COUNT) {
    batches.push(rows.slice(index, index + MAX_INSERT_ROW_COUNT));
  }
  return batches;
}

/** Like `inArray`, but binds one parameter for any number of values. */
export function isOneOf(column: Column, values: string[]) {
  return sql`(${column} in (select value from json_each(${JSON.stringify(values)})))`;
}
