import type { IncomingMessage } from 'node:http';
import { createMiddleware } from 'hono/factory';
import type { RouterEnvironment } from './router.js';

export function hasRequestBody({ headers }: IncomingMessage): boolean {
  return headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
}

/** Many clients send a Content-Type with every POST; the router would then parse the absent body. */
export const allowEmptyBody = createMiddleware<RouterEnvironment>(async (context, next) => {
  if (!hasRequestBody(context.env.incoming)) context.req.raw.headers.delete('Content-Type');
  await next();
});
