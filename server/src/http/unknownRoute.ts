import { createMiddleware } from 'hono/factory';
import { matchedRoutes } from 'hono/route';
import { ApiError } from './errors.js';

/** Answers 404 before authentication. Only middleware is registered under the method `ALL`. */
export const rejectUnknownRoute = createMiddleware(async (context, next) => {
  if (matchedRoutes(context).every(route => route.method === 'ALL')) {
    const { method, path } = context.req;
    throw new ApiError(404, 'route_not_found', `no operation matches ${method} ${path}`);
  }
  await next();
});
