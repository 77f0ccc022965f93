import { createHash, randomBytes } from 'node:crypto';
import { createApiClient } from '../../dev/demo/apiClient';
import { runSql } from '../../dev/scripts/postgres';
import { createFactories } from './factories';
import type { StackAddresses } from './stack';

export type Organization = Awaited<ReturnType<typeof createOrganization>>;

/** Inserts the rows directly, because the two CLI commands would cost every test several seconds. */
export async function createOrganization({ serverUrl, databaseUrl }: StackAddresses) {
  const id = `org-${randomBytes(6).toString('hex')}`;
  const name = 'Acme Water';
  const apiKey = `doseline_${randomBytes(32).toString('base64url')}`;
  await runSql(
    `with organization as (insert into organizations (id, name, time_zone) values ($1, $2, 'UTC'))
     insert into api_keys (id, org_id, key_hash, scope) values ($1, $1, $3, 'platform')`,
    [id, name, createHash('sha256').update(apiKey).digest('hex')],
    databaseUrl,
  );
  const platform = createApiClient(serverUrl, apiKey);
  return { id, name, apiKey, platform, ...createFactories(platform) };
}
