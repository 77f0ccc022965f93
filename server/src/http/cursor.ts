import { z } from '@hono/zod-openapi';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { ApiError } from './errors.js';
import { idSchema, timestampSchema } from './schemas.js';

const timeAndIdSchema = z.tuple([timestampSchema, idSchema]);

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<Schema extends z.ZodType>(cursor: string, sortKeySchema: Schema) {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(
      422,
      'invalid_cursor',
      `cursor "${cursor}" was not issued by this operation`,
    );
  }
}

/** Matches the rows after `cursor` in descending order of `timeColumn`, then `idColumn`. */
export function createCursorCondition(cursor: string, timeColumn: Column, idColumn: Column): SQL {
  const [time, id] = decodeCursor(cursor, timeAndIdSchema);
  return sql`(${timeColumn}, ${idColumn}) < (${new Date(time)}, ${id})`;
}

/** Splits the result of a query with `limit(pageSize + 1)` into a page and the next page's cursor. */
export function createPage<Row>(rows: Row[], pageSize: number, getSortKey: (row: Row) => unknown) {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > pageSize && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getSortKey(lastItem)) : null };
}
