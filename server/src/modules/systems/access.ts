import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { systems } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import { createNotFoundError } from '../../http/errors.js';

export type SystemRow = typeof systems.$inferSelect;

function selectSystem(transaction: TenantTransaction, systemId: string) {
  return transaction
    .select()
    .from(systems)
    .where(and(eq(systems.id, systemId), isNull(systems.archivedAt)));
}

/** Throws a 404 for an unknown, foreign or archived system. */
export async function requireSystem(
  transaction: TenantTransaction,
  systemId: string,
): Promise<SystemRow> {
  const [system] = await selectSystem(transaction, systemId);
  if (!system) throw createNotFoundError('system', systemId);
  return system;
}

/** Throws a 404 for an unknown or foreign system. */
export async function requireSystemIncludingArchived(
  transaction: TenantTransaction,
  systemId: string,
): Promise<SystemRow> {
  const [system] = await transaction.select().from(systems).where(eq(systems.id, systemId));
  if (!system) throw createNotFoundError('system', systemId);
  return system;
}

export async function findArchivedSystemIds(
  transaction: TenantTransaction,
  systemIds: string[],
): Promise<Set<string>> {
  const rows = await transaction
    .select({ id: systems.id })
    .from(systems)
    .where(and(equalsAny(systems.id, systemIds), isNotNull(systems.archivedAt)));
  return new Set(rows.map(row => row.id));
}

/** Like `requireSystem`, and locks the row. The lock mode does not block foreign key checks. */
export async function lockSystem(
  transaction: TenantTransaction,
  systemId: string,
): Promise<SystemRow> {
  const [system] = await selectSystem(transaction, systemId).for('no key update');
  if (!system) throw createNotFoundError('system', systemId);
  return system;
}

export type LockedSystem = Awaited<ReturnType<typeof lockSystems>>[number];

/** Locks the systems that match `condition`, in id order so that writers cannot deadlock. */
export function lockSystems(transaction: TenantTransaction, condition: SQL | undefined) {
  return transaction
    .select({
      id: systems.id,
      name: systems.name,
      addressText: systems.addressText,
      offlineDetectedAt: systems.offlineDetectedAt,
      offlineNotifiedAt: systems.offlineNotifiedAt,
      archivedAt: systems.archivedAt,
    })
    .from(systems)
    .where(condition)
    .orderBy(systems.id)
    .for('no key update');
}
