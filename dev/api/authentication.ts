import { createMiddleware } from 'hono/factory';
import type * as Schema from '../../src/networking/generated/api';
import { DEMO_ORGANIZATIONS, ORGANIZATION_KEYS } from '../demo/logins';
import type { InMemoryData, InMemorySession } from './data';
import { createHttpError, findById, getBearerToken } from './http';
import { createTenant, type Tenant } from './tenant';

export interface TenantEnvironment {
  Variables: { tenant: Tenant };
}

export interface SessionEnvironment {
  Variables: { tenant: Tenant; session: InMemorySession; user: Schema.User };
}

export function requireApiKey(data: InMemoryData) {
  return createMiddleware<TenantEnvironment>((context, next) => {
    const organizationKey = ORGANIZATION_KEYS.find(
      key => data.apiKeys[key] === getBearerToken(context),
    );
    if (!organizationKey) throw createHttpError(401, 'unauthorized', 'the API key is unknown');
    context.set('tenant', createTenant(data, DEMO_ORGANIZATIONS[organizationKey].id));
    return next();
  });
}

export function requireSession(data: InMemoryData) {
  return createMiddleware<SessionEnvironment>((context, next) => {
    const session = data.sessions.find(
      ({ accessToken }) => accessToken === getBearerToken(context),
    );
    if (!session)
      throw createHttpError(401, 'unauthorized', 'the access token is unknown or expired');
    const { id, email, displayName, orgId, organizationName, role } = findById(
      data.users,
      'user',
      session.userId,
    );
    context.set('session', session);
    context.set('user', { id, email, displayName, orgId, organizationName, role });
    context.set('tenant', createTenant(data, orgId));
    return next();
  });
}

export const rejectViewer = createMiddleware<SessionEnvironment>((context, next) => {
  const { role } = context.var.user;
  if (role === 'technician') return next();
  throw createHttpError(403, 'role_forbidden', `role is "${role}", expected "technician"`);
});
