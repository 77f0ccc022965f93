import { sql } from 'drizzle-orm';
import { doublePrecision, pgPolicy, pgRole, timestamp, type PgColumn } from 'drizzle-orm/pg-core';

/** Roles are cluster-wide, so a custom migration creates this one. */
export const tenantRole = pgRole('doseline_tenant').existing();

/** Restricts the tenant role to rows whose `orgIdColumn` equals the transaction's `app.org_id`. */
export function createTenantPolicy(orgIdColumn: PgColumn) {
  const condition = sql`${orgIdColumn} = (select nullif(current_setting('app.org_id', true), ''))`;
  return pgPolicy('tenant_isolation', { to: tenantRole, using: condition, withCheck: condition });
}

export function createTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function createLimitColumns() {
  return {
    warnLow: doublePrecision(),
    warnHigh: doublePrecision(),
    alarmLow: doublePrecision(),
    alarmHigh: doublePrecision(),
  };
}
