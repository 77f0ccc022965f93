import { and, eq, lt, sql } from 'drizzle-orm';
import type { Context } from 'hono';
import type { Database } from '../database/client.js';
import { idempotencyKeys } from '../database/schema/idempotencyKeys.js';
import type { TenantTransaction } from '../database/tenant.js';
import { ApiError } from './errors.js';
import type { RouterEnvironment } from './router.js';

/** A phone can stay offline for weeks between a lost response and its retry. */
const KEY_RETENTION_DAYS = 180;

interface IdempotentWrite<Result> {
  resourceId: string;
  /** Skipped when the user has already used the request's `Idempotency-Key`. */
  applyWrite: (transaction: TenantTransaction) => Promise<void>;
  /** Receives the `resourceId` of the first request with this key. */
  readResult: (transaction: TenantTransaction, resourceId: string) => Promise<Result>;
}

/**
 * Records the request's `Idempotency-Key`, or returns the existing record. A concurrent request
 * with the same key blocks on the insert until the first one commits or rolls back.
 */
async function recordKey(
  transaction: TenantTransaction,
  context: Context<RouterEnvironment>,
  resourceId: string,
) {
  const key = context.req.header('Idempotency-Key');
  if (key === undefined) return undefined;
  const userId = context.var.user.id;
  const operation = `${context.req.method} ${context.req.path}`;
  const { rowCount } = await transaction
    .insert(idempotencyKeys)
    .values({ orgId: transaction.orgId, userId, key, operation, resourceId })
    .onConflictDoNothing();
  if (rowCount === 1) return undefined;

  const [record] = await transaction
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)));
  if (record && record.operation !== operation) {
    throw new ApiError(
      422,
      'idempotency_key_reused',
      `Idempotency-Key "${key}" was used for ${record.operation}, not ${operation}`,
    );
  }
  return record;
}

/**
 * Runs `applyWrite` at most once for a key, then `readResult`, in one transaction. A failure frees
 * the key.
 */
export function runIdempotentWrite<Result>(
  context: Context<RouterEnvironment>,
  { resourceId, applyWrite, readResult }: IdempotentWrite<Result>,
): Promise<Result> {
  return context.var.tenant.runTransaction(async transaction => {
    const existingRecord = await recordKey(transaction, context, resourceId);
    if (!existingRecord) await applyWrite(transaction);
    return readResult(transaction, existingRecord?.resourceId ?? resourceId);
  });
}

export async function deleteExpiredIdempotencyKeys(database: Database): Promise<void> {
  await database
    .delete(idempotencyKeys)
    .where(
      lt(idempotencyKeys.createdAt, sql`now() - make_interval(days => ${KEY_RETENTION_DAYS})`),
    );
}
