import { and, eq, isNull, not, or, sql } from 'drizzle-orm';
import { components, points, systems } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { saveAlarmChanges } from '../alarms/changes.js';
import { closeAlarm, evaluateLimits } from '../alarms/evaluation.js';
import { appendEvents, type NewEvent } from '../events/append.js';
import { lockSystems } from './access.js';
import { lockPoints, saveLatestReadings } from './pointStates.js';
import { getSystem } from './queries.js';
import type { System, SystemInput } from './schemas.js';
import { createSystemEvent } from './systemEvents.js';

const DEFAULT_DECIMAL_PLACES = 2;

function matchListedPoints(inputs: SystemInput['points']) {
  return equalsAny(
    points.id,
    inputs.map(input => input.id),
  );
}

/**
 * Locks the system's points and those of `inputs`, which must precede the lock of its row. The
 * advisory lock prevents a concurrent change from adding a point that this one would not lock.
 */
async function lockConfiguration(
  transaction: TenantTransaction,
  systemId: string,
  inputs: SystemInput['points'],
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${transaction.orgId}), hashtext(${systemId}))`,
  );
  await lockPoints(transaction, or(eq(points.systemId, systemId), matchListedPoints(inputs)));
}

/** Leaves the row locked. */
async function upsertSystemRow(
  transaction: TenantTransaction,
  id: string,
  input: Omit<SystemInput, 'components' | 'points'>,
): Promise<void> {
  const fields = { ...input, lat: input.lat ?? null, lng: input.lng ?? null, archivedAt: null };
  // ON CONFLICT DO UPDATE would raise a row-level security error for another organisation's row.
  await transaction
    .insert(systems)
    .values({ ...fields, id, orgId: transaction.orgId })
    .onConflictDoNothing();
  const { rowCount } = await transaction.update(systems).set(fields).where(eq(systems.id, id));
  if (rowCount === 0) {
    throw new ApiError(
      409,
      'system_id_conflict',
      `system id "${id}" belongs to another organisation`,
    );
  }
}

async function replaceComponents(
  transaction: TenantTransaction,
  systemId: string,
  inputs: SystemInput['components'],
): Promise<void> {
  await transaction.delete(components).where(eq(components.systemId, systemId));
  if (inputs.length === 0) return;
  const { orgId } = transaction;
  await transaction
    .insert(components)
    .values(inputs.map((input, sortIndex) => ({ ...input, orgId, systemId, sortIndex })));
}

async function upsertPoints(
  transaction: TenantTransaction,
  systemId: string,
  inputs: SystemInput['points'],
): Promise<void> {
  if (inputs.length === 0) return;
  const { orgId } = transaction;
  // Sorted, so that two systems that claim the same ids cannot deadlock.
  const rows = inputs
    .map((input, sortIndex) => ({
      ...input,
      decimalPlaces: input.decimalPlaces ?? DEFAULT_DECIMAL_PLACES,
      orgId,
      systemId,
      sortIndex,
    }))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const storedRows = await transaction
    .insert(points)
    .values(rows)
    .onConflictDoUpdate({
      target: [points.orgId, points.id],
      setWhere: eq(points.systemId, systemId),
      set: {
        sortIndex: sql`excluded.sort_index`,
        name: sql`excluded.name`,
        unit: sql`excluded.unit`,
        decimalPlaces: sql`excluded.decimal_places`,
        warnLow: sql`excluded.warn_low`,
        warnHigh: sql`excluded.warn_high`,
        alarmLow: sql`excluded.alarm_low`,
        alarmHigh: sql`excluded.alarm_high`,
        archivedAt: null,
      },
    })
    .returning({ id: points.id });
  const storedIds = new Set(storedRows.map(row => row.id));
  const conflictingPoint = inputs.find(input => !storedIds.has(input.id));
  if (conflictingPoint) {
    throw new ApiError(
      409,
      'point_id_conflict',
      `point id "${conflictingPoint.id}" belongs to another system`,
    );
  }
}

async function archiveOmittedPoints(
  transaction: TenantTransaction,
  systemId: string,
  inputs: SystemInput['points'],
): Promise<void> {
  await transaction
    .update(points)
    .set({ archivedAt: new Date() })
    .where(
      and(eq(points.systemId, systemId), isNull(points.archivedAt), not(matchListedPoints(inputs))),
    );
}

/** Updates statuses and alarms to match the stored configuration, and returns the alarm events. */
async function reevaluatePoints(
  transaction: TenantTransaction,
  systemId: string,
  { isSystemArchived }: { isSystemArchived: boolean },
): Promise<NewEvent[]> {
  const now = new Date();
  const pointStates = await lockPoints(transaction, eq(points.systemId, systemId));
  await saveLatestReadings(
    transaction,
    pointStates.flatMap(point =>
      point.latestReading ? { point, reading: point.latestReading } : [],
    ),
  );
  const changes = pointStates.flatMap(point => {
    if (!isSystemArchived && !point.isArchived) return evaluateLimits(point, now);
    return point.activeAlarm ? closeAlarm(point.activeAlarm, 'archived', now) : [];
  });
  return saveAlarmChanges(transaction, changes, now);
}

/** Creates or replaces a system. An archived system or point that `input` lists is restored. */
export async function saveSystem(
  transaction: TenantTransaction,
  id: string,
  input: SystemInput,
): Promise<System> {
  const { components: componentInputs, points: pointInputs, ...fields } = input;
  await lockConfiguration(transaction, id, pointInputs);
  await upsertSystemRow(transaction, id, fields);
  await replaceComponents(transaction, id, componentInputs);
  await upsertPoints(transaction, id, pointInputs);
  await archiveOmittedPoints(transaction, id, pointInputs);
  const alarmEvents = await reevaluatePoints(transaction, id, { isSystemArchived: false });
  const system = await getSystem(transaction, id);
  await appendEvents(transaction, [
    ...alarmEvents,
    createSystemEvent('system_changed', system, 'was updated'),
  ]);
  return system;
}

/** Archiving an archived system succeeds and changes nothing. */
export async function archiveSystem(transaction: TenantTransaction, id: string): Promise<void> {
  await lockConfiguration(transaction, id, []);
  const [system] = await lockSystems(transaction, eq(systems.id, id));
  if (!system) throw createNotFoundError('system', id);
  if (system.archivedAt) return;
  await transaction.update(systems).set({ archivedAt: new Date() }).where(eq(systems.id, id));
  const alarmEvents = await reevaluatePoints(transaction, id, { isSystemArchived: true });
  await appendEvents(transaction, [
    ...alarmEvents,
    createSystemEvent('system_changed', system, 'was archived'),
  ]);
}
