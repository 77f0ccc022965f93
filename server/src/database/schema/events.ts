import { bigint, boolean, foreignKey, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { EventType, PushCategory } from '../../modules/events/schemas.js';
import type { SystemStatus } from '../../modules/systems/schemas.js';
import { sessions } from './auth.js';
import { createTenantPolicy, createTimestampColumn } from './common.js';
import { createOrgIdColumn } from './organizations.js';
import { createSystemForeignKey } from './systems.js';

/** A writer holds its organisation's row until it commits, so events commit in sequence order. */
export const eventCounters = pgTable(
  'event_counters',
  {
    orgId: createOrgIdColumn().primaryKey(),
    lastSequenceNumber: bigint({ mode: 'number' }).notNull(),
  },
  table => [createTenantPolicy(table.orgId)],
);

export const events = pgTable(
  'events',
  {
    orgId: text().notNull(),
    sequenceNumber: bigint({ mode: 'number' }).notNull(),
    /** Random, because a restored database issues the same sequence numbers again. */
    id: uuid().notNull(),
    type: text().$type<EventType>().notNull(),
    systemId: text().notNull(),
    systemStatus: text().$type<SystemStatus>().notNull(),
    reportId: text(),
    alarmId: text(),
    pointId: text(),
    title: text().notNull(),
    body: text().notNull(),
    causedByUserId: text(),
    isNotificationSuppressed: boolean().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.sequenceNumber] }),
    createSystemForeignKey('events_system_fk', table),
    createTenantPolicy(table.orgId),
  ],
);

export const pushRegistrations = pgTable(
  'push_registrations',
  {
    orgId: text().notNull(),
    sessionId: uuid().notNull(),
    deviceToken: text().notNull(),
    platform: text({ enum: ['android', 'ios'] }).notNull(),
    categories: text().array().$type<PushCategory[]>().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.sessionId] }),
    foreignKey({
      name: 'push_registrations_session_fk',
      columns: [table.orgId, table.sessionId],
      foreignColumns: [sessions.orgId, sessions.id],
    }).onDelete('cascade'),
    createTenantPolicy(table.orgId),
  ],
);
