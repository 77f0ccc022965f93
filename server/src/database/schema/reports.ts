import {
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Measurement } from '../../modules/measurements/schemas.js';
import { alarms } from './alarms.js';
import { createTenantPolicy, createTimestampColumn } from './common.js';
import { documents } from './documents.js';
import { createSystemForeignKey } from './systems.js';
import { users } from './users.js';

export const reports = pgTable(
  'reports',
  {
    orgId: text().notNull(),
    id: text().notNull(),
    systemId: text().notNull(),
    type: text({ enum: ['installation', 'service'] }).notNull(),
    /** A `deleted` row is kept so that a replayed request cannot create the report again. */
    status: text({ enum: ['open', 'submitted', 'closed', 'deleted'] })
      .notNull()
      .default('open'),
    title: text().notNull(),
    findings: text().notNull().default(''),
    checklist: jsonb().$type<{ label: string; done: boolean }[]>().notNull().default([]),
    /** Contains copies of the points' names and limits, which may change after submission. */
    measurements: jsonb().$type<Measurement[]>().notNull().default([]),
    alarmId: text(),
    createdBy: text().notNull(),
    createdByUserId: text(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
    firstEditedAt: createTimestampColumn(),
    arrivedAt: createTimestampColumn(),
    finishedAt: createTimestampColumn(),
    submittedBy: text(),
    submittedAt: createTimestampColumn(),
    pdfDocumentId: text(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.id] }),
    createSystemForeignKey('reports_system_fk', table),
    foreignKey({
      name: 'reports_creator_fk',
      columns: [table.orgId, table.createdByUserId],
      foreignColumns: [users.orgId, users.id],
    }),
    foreignKey({
      name: 'reports_alarm_fk',
      columns: [table.orgId, table.alarmId],
      foreignColumns: [alarms.orgId, alarms.id],
    }),
    foreignKey({
      name: 'reports_pdf_document_fk',
      columns: [table.orgId, table.pdfDocumentId],
      foreignColumns: [documents.orgId, documents.id],
    }),
    index('reports_created_at_index').on(table.orgId, table.createdAt, table.id),
    index('reports_status_index').on(table.orgId, table.status, table.createdAt, table.id),
    index('reports_count_index').on(table.orgId, table.status, table.systemId, table.type),
    index('reports_system_index').on(table.orgId, table.systemId, table.submittedAt),
    index('reports_pdf_document_index').on(table.orgId, table.pdfDocumentId),
    createTenantPolicy(table.orgId),
  ],
);

export const photos = pgTable(
  'photos',
  {
    orgId: text().notNull(),
    reportId: text().notNull(),
    id: text().notNull(),
    attachmentRef: uuid().notNull().unique('photos_attachment_ref_unique'),
    thumbnailRef: uuid().notNull().unique('photos_thumbnail_ref_unique'),
    sizeBytes: integer().notNull(),
    caption: text(),
    takenAt: createTimestampColumn().notNull(),
    createdBy: text().notNull(),
    /** The order of upload within the report. */
    sortIndex: integer().notNull(),
    /** A removed photo's row is kept so that a replayed upload cannot add it again. */
    removedAt: createTimestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.reportId, table.id] }),
    foreignKey({
      name: 'photos_report_fk',
      columns: [table.orgId, table.reportId],
      foreignColumns: [reports.orgId, reports.id],
    }),
    createTenantPolicy(table.orgId),
  ],
);
