import type { z } from '@hono/zod-openapi';
import { ApiError } from './errors.js';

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

/** Splits the result of a query with `limit(pageSize + 1)` into a page and the next page's cursor. */
export function createPage<Row>(rows: Row[], pageSize: number, getSortKey: (row: Row) => unknown) {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > pageSize && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getSortKey(lastItem)) : null };
}
