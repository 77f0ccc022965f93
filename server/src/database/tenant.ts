import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { DRIZZLE_OPTIONS, type Database } from './client.js';
import { tenantRole } from './schema/common.js';

type Transaction = NodePgDatabase & { $client: pg.PoolClient };

/** A transaction in which row-level security hides every other organisation's rows. */
export type TenantTransaction = Transaction & { orgId: string };

/** The only database access that an authenticated handler has. */
export interface Tenant {
  orgId: string;
  runTransaction<Result>(
    callback: (transaction: TenantTransaction) => Promise<Result>,
  ): Promise<Result>;
}

/**
 * Drizzle's `transaction` cannot send other statements in the round trip of BEGIN, and does not
 * release its client when BEGIN fails.
 */
async function runTransaction<Result>(
  database: Database,
  beginStatements: string,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query(beginStatements);
    const result = await callback(drizzle(client, DRIZZLE_OPTIONS));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}

/** Runs `callback` in a transaction of the connection's own role, without row-level security. */
export function runOwnerTransaction<Result>(
  database: Database,
  callback: (transaction: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, 'begin', callback);
}

export function createTenant(database: Database, orgId: string): Tenant {
  const beginStatements = `begin; set local role ${tenantRole.name}; set local app.org_id = ${pg.escapeLiteral(orgId)}`;
  return {
    orgId,
    runTransaction: callback =>
      runTransaction(database, beginStatements, transaction =>
        callback(Object.assign(transaction, { orgId })),
      ),
  };
}
