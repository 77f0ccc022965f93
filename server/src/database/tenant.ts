import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Database } from './client.js';
import { tenantRole } from './schema/common.js';

/** A transaction in which row-level security hides every other organisation's rows. */
export type TenantTransaction = NodePgDatabase & { orgId: string };

/** The only database access that an authenticated handler has. */
export interface Tenant {
  orgId: string;
  runTransaction<Result>(
    callback: (transaction: TenantTransaction) => Promise<Result>,
  ): Promise<Result>;
}

/**
 * Runs `callback` in a transaction of the connection's own role, without row-level security.
 * The client is checked out here so that it is released when BEGIN itself fails.
 */
export async function runOwnerTransaction<Result>(
  database: Database,
  callback: (transaction: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, { casing: 'snake_case' }).transaction(callback);
  } finally {
    client.release();
  }
}

export function createTenant(database: Database, orgId: string): Tenant {
  return {
    orgId,
    runTransaction: callback =>
      runOwnerTransaction(database, async transaction => {
        await transaction.execute(
          sql`select set_config('role', ${tenantRole.name}, true), set_config('app.org_id', ${orgId}, true)`,
        );
        return callback(Object.assign(transaction, { orgId }));
      }),
  };
}
