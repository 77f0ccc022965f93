import { doublePrecision, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createTenantPolicy, createTimestampColumn } from './common.js';

/**
 * Has no foreign key, which would halve the insert rate: ingest checks the point, and points are
 * never deleted. A custom migration adds `value` to the primary key's index.
 */
export const readings = pgTable(
  'readings',
  {
    orgId: text().notNull(),
    pointId: text().notNull(),
    ts: createTimestampColumn().notNull(),
    value: doublePrecision().notNull(),
  },
  table => [
    // With the most selective column first, most index comparisons end after it.
    primaryKey({ name: 'readings_pk', columns: [table.pointId, table.orgId, table.ts] }),
    createTenantPolicy(table.orgId),
  ],
);

export const ROLLUP_BUCKET_SECONDS = 1800;

/**
 * Aggregates of `readings` for each completed bucket. The bucket of a point's latest reading is
 * open and has no row, because rewriting that row would cost more than inserting a reading.
 */
export const readingRollups = pgTable(
  'reading_rollups',
  {
    orgId: text().notNull(),
    pointId: text().notNull(),
    bucketStart: createTimestampColumn().notNull(),
    min: doublePrecision().notNull(),
    max: doublePrecision().notNull(),
    sum: doublePrecision().notNull(),
    readingCount: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.pointId, table.bucketStart] }),
    createTenantPolicy(table.orgId),
  ],
);
