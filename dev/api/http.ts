import { randomUUID } from 'node:crypto';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type * as Schema from '../../src/networking/generated/api';

export function createHttpError(status: ContentfulStatusCode, code: string, message: string) {
  const body: Schema.ErrorBody = { code, message, requestId: randomUUID() };
  return new HTTPException(status, { message, res: Response.json(body) });
}

export function findById<Row extends { id: string }>(
  rows: Row[],
  entityName: string,
  id: string,
): Row {
  const row = rows.find(candidate => candidate.id === id);
  if (row) return row;
  throw createHttpError(404, `${entityName}_not_found`, `${entityName} "${id}" was not found`);
}

export function getBearerToken(context: Context): string | undefined {
  return context.req.header('Authorization')?.replace(/^Bearer /, '');
}

/** A cursor is the offset of its page's first row. */
export function paginateRows<Row>(rows: Row[], pageSize: number, cursor = '0') {
  const endIndex = Number(cursor) + pageSize;
  return {
    items: rows.slice(Number(cursor), endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}

export function createFileResponse(
  bytes: Uint8Array,
  mimeType: string,
  attachmentRef?: string,
): Response {
  return new Response(new Uint8Array(bytes), {
    headers: {
      'Content-Type': mimeType,
      'Content-Length': String(bytes.length),
      ...(attachmentRef && { ETag: `"${attachmentRef}"` }),
    },
  });
}

export function rejectUnknownRoute({ req: request }: Context): never {
  throw createHttpError(
    404,
    'route_not_found',
    `no route matches ${request.method} ${request.path}`,
  );
}
