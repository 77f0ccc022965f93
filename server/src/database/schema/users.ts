import { boolean, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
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
    /** Incremented when the user's sessions are revoked, which voids sign-ins in progress. */
    credentialVersion: integer().notNull().default(0),
    disabled: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.orgId, table.id] }), createTenantPolicy(table.orgId)],
);
