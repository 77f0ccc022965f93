import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryResultRow } from 'pg';
import { DRIZZLE_OPTIONS } from './client.js';
import type { TenantTransaction } from './tenant.js';

/**
 * Builds `query` once, and lets each connection reuse its plan. Drizzle's own prepared queries are
 * bound to the pool or to one transaction. `name` must be unique.
 */
export function prepareQuery<Row extends QueryResultRow>(name: string, query: SQL) {
  const { sql: text, params } = new PgDialect(DRIZZLE_OPTIONS).sqlToQuery(query);
  return async (transaction: TenantTransaction, placeholderValues: Record<string, unknown>) => {
    const values = fillPlaceholders(params, placeholderValues);
    return (await transaction.$client.query<Row>({ name, text, values })).rows;
  };
}
