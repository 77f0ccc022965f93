import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { Tenant } from '../database/tenant.js';
import { createValidationError } from './validation.js';

export interface SessionUser {
  id: string;
  displayName: string;
  role: 'technician' | 'viewer';
  sessionId: string;
}

export interface RouterEnvironment {
  Bindings: HttpBindings;
  Variables: {
    requestId: string;
    /** Set for app and platform operations. */
    tenant: Tenant;
    /** Set for app operations only. */
    user: SessionUser;
  };
}

/** Creates a router that answers a request which fails its route's schemas with 422. */
export function createRouter() {
  return new OpenAPIHono<RouterEnvironment>({
    defaultHook: result => {
      if (!result.success) {
        throw createValidationError(result.error, 'data' in result ? result.data : undefined);
      }
    },
  });
}
