import { createMiddleware } from 'hono/factory';

export const setResponseHeaders = createMiddleware(async (context, next) => {
  context.header('Cache-Control', 'no-store');
  context.header('X-Content-Type-Options', 'nosniff');
  await next();
});
