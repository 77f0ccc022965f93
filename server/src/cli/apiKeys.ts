import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/client.js';
import { apiKeys, organizations } from '../database/schema/organizations.js';
import { generateSecret, hashSecret } from '../http/secrets.js';

export interface ApiKeyOptions {
  organization: string;
  scope: (typeof apiKeys.scope.enumValues)[number];
}

async function assertOrganizationExists(database: Database, orgId: string): Promise<void> {
  if ((await database.$count(organizations, eq(organizations.id, orgId))) === 0) {
    throw new Error(`organization "${orgId}" was not found: create it with create-organization`);
  }
}

export async function createApiKey(database: Database, { organization, scope }: ApiKeyOptions) {
  await assertOrganizationExists(database, organization);
  const id = randomUUID();
  // The prefix identifies a leaked key, and keeps a key from starting with "-" in a shell.
  const apiKey = `doseline_${generateSecret()}`;
  await database
    .insert(apiKeys)
    .values({ id, orgId: organization, scope, keyHash: hashSecret(apiKey) });
  console.error(`Created API key ${id} with scope "${scope}". The key is shown only once:`);
  console.log(apiKey);
}

export async function listApiKeys(database: Database, orgId?: string) {
  if (orgId !== undefined) await assertOrganizationExists(database, orgId);
  const rows = await database
    .select()
    .from(apiKeys)
    .where(orgId === undefined ? undefined : eq(apiKeys.orgId, orgId))
    .orderBy(apiKeys.orgId, apiKeys.createdAt);
  console.log(['id', 'organization', 'scope', 'createdAt', 'status'].join('\t'));
  for (const row of rows) {
    const status = row.revokedAt ? 'revoked' : 'active';
    console.log([row.id, row.orgId, row.scope, row.createdAt.toISOString(), status].join('\t'));
  }
}

export async function revokeApiKey(database: Database, id: string) {
  const result = await database
    .update(apiKeys)
    .set({ revokedAt: sql`coalesce(${apiKeys.revokedAt}, now())` })
    .where(eq(apiKeys.id, id));
  if (result.rowCount === 0) {
    throw new Error(`API key id "${id}" was not found: list-api-keys shows the ids`);
  }
  console.log(`Revoked API key ${id}.`);
}
