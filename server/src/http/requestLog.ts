import { randomUUID } from 'node:crypto';
import { createMiddleware } from 'hono/factory';
import type { Logger } from 'pino';
import type { RouterEnvironment } from './router.js';

/** Logs one line a request. Query strings, headers and bodies are omitted: they carry secrets. */
export function logRequests(logger: Logger) {
  return createMiddleware<RouterEnvironment>(async (context, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    context.set('requestId', requestId);
    context.header('X-Request-Id', requestId);
    await next();
    const { method, path } = context.req;
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({ requestId, method, path, status: context.res.status, durationMs }, 'request');
  });
}
