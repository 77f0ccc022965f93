import { randomUUID } from 'node:crypto';
import type { Database } from '../database/client.js';
import { sessions, tokenPairs } from '../database/schema/auth.js';
import { apiKeys, organizations } from '../database/schema/organizations.js';
import { users } from '../database/schema/users.js';
import { createTenant } from '../database/tenant.js';
import { DAY_MS } from '../durations.js';
import type { SessionUser } from '../http/router.js';
import { generateSecret, hashSecret } from '../http/secrets.js';
import { createApiClient } from './apiClient.js';

const SESSION_LIFETIME_MS = DAY_MS;

interface RunningServer {
  url: string;
  database: Database;
}

/** Inserts a user with a session, bypassing the hosted sign-in page. */
export async function createSignedInUser(
  server: RunningServer,
  orgId: string,
  role: SessionUser['role'],
) {
  const { database } = server;
  const userId = randomUUID();
  const sessionId = randomUUID();
  const accessToken = generateSecret();
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
  await database.insert(users).values({
    orgId,
    id: userId,
    email: `${userId}@example.com`,
    displayName: `Test ${role}`,
    role,
  });
  await database.insert(sessions).values({ orgId, id: sessionId, userId, expiresAt });
  await database.insert(tokenPairs).values({
    orgId,
    sessionId,
    accessTokenHash: hashSecret(accessToken),
    accessTokenExpiresAt: expiresAt,
    refreshTokenHash: hashSecret(generateSecret()),
  });
  return { ...createApiClient(server.url, accessToken), userId, sessionId, accessToken };
}

/** Inserts an organisation with an API key, a technician and a viewer. */
export async function createTestOrganization(server: RunningServer, timeZone = 'Europe/Berlin') {
  const { database } = server;
  const orgId = randomUUID();
  const apiKey = generateSecret();
  await database.insert(organizations).values({ id: orgId, name: 'Test Water', timeZone });
  await database
    .insert(apiKeys)
    .values({ id: randomUUID(), orgId, keyHash: hashSecret(apiKey), scope: 'platform' });
  return {
    orgId,
    apiKey,
    tenant: createTenant(database, orgId),
    platformClient: createApiClient(server.url, apiKey),
    technicianClient: await createSignedInUser(server, orgId, 'technician'),
    viewerClient: await createSignedInUser(server, orgId, 'viewer'),
  };
}
