import { pgTable, text } from 'drizzle-orm/pg-core';
import { createTenantPolicy, createTimestampColumn } from './common.js';

export const organizations = pgTable(
  'organizations',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    timeZone: text().notNull(),
  },
  table => [createTenantPolicy(table.id)],
);

export function createOrgIdColumn() {
  return text()
    .notNull()
    .references(() => organizations.id);
}

export const apiKeys = pgTable(
  'api_keys',
  {
    id: text().primaryKey(),
    orgId: createOrgIdColumn(),
    keyHash: text().notNull().unique('api_keys_key_hash_unique'),
    scope: text({ enum: ['platform', 'readings'] }).notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    revokedAt: createTimestampColumn(),
  },
  table => [createTenantPolicy(table.orgId)],
);
