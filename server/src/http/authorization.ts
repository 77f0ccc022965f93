import { createMiddleware } from 'hono/factory';
import { ApiError } from './errors.js';
import type { RouterEnvironment } from './router.js';

export const requireTechnician = createMiddleware<RouterEnvironment>(async (context, next) => {
  const { id, role } = context.var.user;
  if (role !== 'technician') {
    throw new ApiError(
      403,
      'role_forbidden',
      `user "${id}" has role "${role}", expected "technician"`,
    );
  }
  await next();
});
