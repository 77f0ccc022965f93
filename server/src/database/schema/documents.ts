import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createTenantPolicy, createTimestampColumn } from './common.js';
import { createSystemForeignKey } from './systems.js';

export const documents = pgTable(
  'documents',
  {
    orgId: text().notNull(),
    id: text().notNull(),
    systemId: text().notNull(),
    category: text({ enum: ['document', 'log', 'report'] }).notNull(),
    title: text().notNull(),
    sizeBytes: integer().notNull(),
    attachmentRef: uuid().notNull().unique('documents_attachment_ref_unique'),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.id] }),
    createSystemForeignKey('documents_system_fk', table),
    index('documents_system_index').on(table.orgId, table.systemId),
    createTenantPolicy(table.orgId),
  ],
);
