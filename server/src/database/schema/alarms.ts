import { isNull } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { createTenantPolicy, createTimestampColumn } from './common.js';
import { createPointForeignKey, createSystemForeignKey } from './systems.js';

export const alarms = pgTable(
  'alarms',
  {
    orgId: text().notNull(),
    id: text().notNull(),
    systemId: text().notNull(),
    pointId: text().notNull(),
    direction: text({ enum: ['above', 'below'] }).notNull(),
    limitValue: doublePrecision().notNull(),
    extremeValue: doublePrecision().notNull(),
    startedAt: createTimestampColumn().notNull(),
    /** The `ts` of the first reading within limits since the last violation. */
    recoveryStartedAt: createTimestampColumn(),
    endedAt: createTimestampColumn(),
    /** The technician's display name at `acknowledgedAt`. */
    acknowledgedBy: text(),
    acknowledgedAt: createTimestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.id] }),
    createSystemForeignKey('alarms_system_fk', table),
    createPointForeignKey('alarms_point_fk', table),
    uniqueIndex('alarms_active_unique')
      .on(table.orgId, table.systemId, table.pointId)
      .where(isNull(table.endedAt)),
    index('alarms_history_index').on(table.orgId, table.systemId, table.startedAt, table.id),
    createTenantPolicy(table.orgId),
  ],
);
