import { foreignKey, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createTenantPolicy, createTimestampColumn } from './common.js';
import { users } from './users.js';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    orgId: text().notNull(),
    userId: text().notNull(),
    key: text().notNull(),
    /** The request's method and path. */
    operation: text().notNull(),
    /** The id of the report or photo that the request wrote. */
    resourceId: text().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.userId, table.key] }),
    foreignKey({
      name: 'idempotency_keys_user_fk',
      columns: [table.orgId, table.userId],
      foreignColumns: [users.orgId, users.id],
    }),
    createTenantPolicy(table.orgId),
  ],
);
