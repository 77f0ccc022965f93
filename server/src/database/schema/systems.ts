import {
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { createLimitColumns, createTenantPolicy, createTimestampColumn } from './common.js';
import { createOrgIdColumn } from './organizations.js';

export const systems = pgTable(
  'systems',
  {
    /** Unique across organisations, so that a foreign QR label never matches a user's system. */
    id: text().primaryKey(),
    orgId: createOrgIdColumn(),
    name: text().notNull(),
    serialNumber: text().notNull(),
    systemType: text().notNull(),
    installDate: date().notNull(),
    customerName: text().notNull(),
    addressText: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** Set from a `system_offline` event until the matching `system_online` event. */
    offlineDetectedAt: createTimestampColumn(),
    offlineNotifiedAt: createTimestampColumn(),
    archivedAt: createTimestampColumn(),
  },
  table => [
    unique('systems_org_id_id_unique').on(table.orgId, table.id),
    createTenantPolicy(table.orgId),
  ],
);

export function createSystemForeignKey(
  name: string,
  table: { orgId: PgColumn; systemId: PgColumn },
) {
  return foreignKey({
    name,
    columns: [table.orgId, table.systemId],
    foreignColumns: [systems.orgId, systems.id],
  });
}

export const components = pgTable(
  'components',
  {
    orgId: text().notNull(),
    systemId: text().notNull(),
    id: text().notNull(),
    sortIndex: integer().notNull(),
    name: text().notNull(),
    componentType: text().notNull(),
    serialNumber: text(),
    partNumber: text(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.systemId, table.id] }),
    createSystemForeignKey('components_system_fk', table),
    createTenantPolicy(table.orgId),
  ],
);

/** In ascending severity, so that `max()` returns the worst status. */
export const pointStatusEnum = pgEnum('point_status', ['ok', 'warning', 'alarm']);

export const points = pgTable(
  'points',
  {
    orgId: text().notNull(),
    id: text().notNull(),
    systemId: text().notNull(),
    sortIndex: integer().notNull(),
    name: text().notNull(),
    unit: text().notNull(),
    decimalPlaces: smallint().notNull(),
    ...createLimitColumns(),
    /** The newest `ts` of the point's readings. The `latest` columns are null until the first. */
    latestTs: createTimestampColumn(),
    latestValue: doublePrecision(),
    /** The status of `latestValue` under the current limits. */
    latestStatus: pointStatusEnum(),
    archivedAt: createTimestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.id] }),
    createSystemForeignKey('points_system_fk', table),
    index('points_system_index').on(table.orgId, table.systemId),
    createTenantPolicy(table.orgId),
  ],
);

export function createPointForeignKey(name: string, table: { orgId: PgColumn; pointId: PgColumn }) {
  return foreignKey({
    name,
    columns: [table.orgId, table.pointId],
    foreignColumns: [points.orgId, points.id],
  });
}
