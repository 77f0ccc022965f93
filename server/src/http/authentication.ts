import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';
import type { Database } from '../database/client.js';
import { matchSession, matchUser } from '../database/joins.js';
import { sessions, tokenPairs } from '../database/schema/auth.js';
import { apiKeys } from '../database/schema/organizations.js';
import { users } from '../database/schema/users.js';
import { createTenant } from '../database/tenant.js';
import { ApiError } from './errors.js';
import type { RouterEnvironment } from './router.js';
import { hashSecret } from './secrets.js';

function getCredentialHash(context: Context): string {
  const credential = /^Bearer +(\S+)$/i.exec(context.req.header('Authorization') ?? '')?.[1];
  if (credential === undefined) {
    throw new ApiError(
      401,
      'unauthorized',
      'expected the header "Authorization: Bearer <credential>"',
    );
  }
  return hashSecret(credential);
}

export function authenticateUser(database: Database) {
  const query = database
    .select({
      orgId: users.orgId,
      id: users.id,
      displayName: users.displayName,
      role: users.role,
      sessionId: sessions.id,
    })
    .from(tokenPairs)
    .innerJoin(sessions, matchSession(tokenPairs))
    .innerJoin(users, matchUser(sessions))
    .where(
      and(
        eq(tokenPairs.accessTokenHash, sql.placeholder('credentialHash')),
        gt(tokenPairs.accessTokenExpiresAt, sql`now()`),
        gt(sessions.expiresAt, sql`now()`),
        eq(users.disabled, false),
      ),
    )
    .prepare('authenticate_user');

  return createMiddleware<RouterEnvironment>(async (context, next) => {
    const [user] = await query.execute({ credentialHash: getCredentialHash(context) });
    if (!user) throw new ApiError(401, 'unauthorized', 'the access token is invalid or expired');
    context.set('user', user);
    context.set('tenant', createTenant(database, user.orgId));
    await next();
  });
}

export function authenticateApiKey(database: Database) {
  const query = database
    .select({ orgId: apiKeys.orgId, scope: apiKeys.scope })
    .from(apiKeys)
    .where(and(eq(apiKeys.keyHash, sql.placeholder('credentialHash')), isNull(apiKeys.revokedAt)))
    .prepare('authenticate_api_key');

  return createMiddleware<RouterEnvironment>(async (context, next) => {
    const [apiKey] = await query.execute({ credentialHash: getCredentialHash(context) });
    if (!apiKey) throw new ApiError(401, 'unauthorized', 'the API key is invalid or revoked');
    if (apiKey.scope === 'readings' && context.req.path !== '/platform/readings') {
      throw new ApiError(
        403,
        'scope_forbidden',
        `an API key with scope "readings" cannot call ${context.req.path}`,
      );
    }
    context.set('tenant', createTenant(database, apiKey.orgId));
    await next();
  });
}
