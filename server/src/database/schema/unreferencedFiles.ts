import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './common.js';

/** Stored files that no row refers to. It has no policy, so the tenant role cannot access it. */
export const unreferencedFiles = pgTable('unreferenced_files', {
  attachmentRef: uuid().primaryKey(),
  detectedAt: createTimestampColumn().notNull().defaultNow(),
}).enableRLS();
