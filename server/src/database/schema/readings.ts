import {
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { createTenantPolicy, createTimestampColumn } from './common.js';
import { createPointForeignKey, createSystemForeignKey } from './systems.js';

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
    primaryKey({ name: 'readings_pk', columns: [table.orgId, table.pointId, table.ts] }),
    createTenantPolicy(table.orgId),
  ],
);

export const ROLLUP_BUCKET_SECONDS = 1800;

/** Aggregates of `readings`, written by the statement that inserts them. */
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

/** In ascending severity, so that `max()` returns the worst status. */
export const pointStatusEnum = pgEnum('point_status', ['ok', 'warning', 'alarm']);

/** The reading with the newest `ts` of each point. */
export const latestReadings = pgTable(
  'latest_readings',
  {
    orgId: text().notNull(),
    pointId: text().notNull(),
    systemId: text().notNull(),
    ts: createTimestampColumn().notNull(),
    value: doublePrecision().notNull(),
    /** The status of `value` under the point's current limits; null while the point is archived. */
    status: pointStatusEnum(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.pointId] }),
    createPointForeignKey('latest_readings_point_fk', table),
    createSystemForeignKey('latest_readings_system_fk', table),
    index('latest_readings_system_index').on(table.orgId, table.systemId),
    createTenantPolicy(table.orgId),
  ],
);
