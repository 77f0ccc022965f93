import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Alarm, Report, ReportStatus, ReportType } from '../networking/generated/api';
import type { Operation } from './operations';

/** The latest response of each endpoint that is read as a whole, such as a system's points. */
export const responses = sqliteTable(
  'responses',
  {
    key: text().primaryKey(),
    systemId: text(),
    data: text({ mode: 'json' }).notNull(),
    /** Server time, in milliseconds since the epoch. */
    refreshedAt: integer().notNull(),
  },
  table => [index('responses_system_index').on(table.systemId)],
);

export const reports = sqliteTable(
  'reports',
  {
    id: text().primaryKey(),
    systemId: text().notNull(),
    status: text().$type<ReportStatus>().notNull(),
    type: text().$type<ReportType>().notNull(),
    createdAt: integer().notNull(),
    /** The first edit on this phone. The server knows only when it received that edit. */
    firstEditedAt: text(),
    data: text({ mode: 'json' }).$type<Report>().notNull(),
  },
  table => [
    index('reports_created_index').on(table.createdAt),
    // Covers the status counts, which would otherwise read every row.
    index('reports_status_index').on(table.status, table.createdAt, table.id, table.type),
    index('reports_system_index').on(table.systemId, table.createdAt),
  ],
);

export const alarms = sqliteTable(
  'alarms',
  {
    id: text().primaryKey(),
    systemId: text().notNull(),
    pointId: text().notNull(),
    isActive: integer({ mode: 'boolean' }).notNull(),
    startedAt: integer().notNull(),
    data: text({ mode: 'json' }).$type<Alarm>().notNull(),
  },
  table => [index('alarms_system_index').on(table.systemId, table.isActive, table.startedAt)],
);

export const outbox = sqliteTable('outbox', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  /** Sent as the Idempotency-Key. */
  id: text().notNull().unique(),
  systemId: text().notNull(),
  /** The id of the report or alarm that the operation changes. */
  subjectId: text().notNull(),
  operation: text({ mode: 'json' }).$type<Operation>().notNull(),
  /** Once true, the server may have applied the operation, which therefore never changes again. */
  isAttempted: integer({ mode: 'boolean' }).notNull().default(false),
  retryCount: integer().notNull().default(0),
  /** Null while pending. Otherwise the API's error code, or `retries_exhausted`. */
  failureCode: text(),
});

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
