import { boolean, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createTenantPolicy } from './common.js';
import { createOrgIdColumn } from './organizations.js';

export const users = pgTable(
  'users',
  {
    orgId: createOrgIdColumn(),
    id: text().notNull(),
    /** Trimmed and in lower case. */
    email: text().notNull().unique(),
    displayName: text().notNull(),
    role: text({ enum: ['technician', 'viewer'] }).notNull(),
    passwordHash: text(),
    disabled: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.orgId, table.id] }), createTenantPolicy(table.orgId)],
);
