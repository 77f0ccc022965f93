import { and, inArray, isNull } from 'drizzle-orm';
import { points, systems } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import { saveAlarmChanges } from '../alarms/changes.js';
import { evaluateReadings } from '../alarms/evaluation.js';
import { appendEvents, type NewEvent } from '../events/append.js';
import { lockSystems } from '../systems/access.js';
import { loadPointStates, type PointState } from '../systems/pointStates.js';
import { applyPointUpdates } from '../systems/statusChanges.js';
import { sortDistinctReadings, type BatchReading, type ReadingBatch } from './batch.js';
import type { IngestResult } from './schemas.js';
import { insertReadings } from './storage.js';

/** Omits points that are unknown or archived, or whose system is archived. */
async function lockPoints(transaction: TenantTransaction, pointIds: string[]) {
  const isRequested = and(equalsAny(points.id, pointIds), isNull(points.archivedAt));
  const systemIdQuery = transaction.select({ id: points.systemId }).from(points).where(isRequested);
  const lockedSystems = await lockSystems(
    transaction,
    and(inArray(systems.id, systemIdQuery), isNull(systems.archivedAt)),
  );
  const pointStates = await loadPointStates(
    transaction,
    lockedSystems.map(system => system.id),
    isRequested,
  );
  return { lockedSystems, pointsById: new Map(pointStates.map(point => [point.id, point])) };
}

function evaluatePoint(point: PointState, pointReadings: BatchReading[]) {
  const distinctReadings = sortDistinctReadings(pointReadings);
  const latestTimeMs = point.latestReading?.ts.getTime() ?? -Infinity;
  const newReadings = distinctReadings.filter(reading => reading.ts.getTime() > latestTimeMs);
  const reading = newReadings.at(-1);
  return {
    distinctReadings,
    alarmChanges: evaluateReadings(point, newReadings),
    update: reading && { point, reading },
  };
}

/** An alarm event carries its system's status, which makes a `system_changed` beside it redundant. */
function mergeEvents(statusEvents: NewEvent[], alarmEvents: NewEvent[]): NewEvent[] {
  const alarmSystemIds = new Set(alarmEvents.map(event => event.systemId));
  return statusEvents
    .filter(event => event.type !== 'system_changed' || !alarmSystemIds.has(event.systemId))
    .concat(alarmEvents);
}

export async function ingestBatch(
  transaction: TenantTransaction,
  batch: ReadingBatch,
): Promise<IngestResult> {
  const { lockedSystems, pointsById } = await lockPoints(transaction, [
    ...batch.readingsByPointId.keys(),
  ]);
  const now = new Date();
  const rejectedReadings = [...batch.rejectedReadings];
  const evaluations = [];
  let validCount = 0;
  for (const [pointId, pointReadings] of batch.readingsByPointId) {
    const point = pointsById.get(pointId);
    if (point) {
      evaluations.push(evaluatePoint(point, pointReadings));
      validCount += pointReadings.length;
    } else {
      rejectedReadings.push(
        ...pointReadings.map(({ index }) => ({ index, code: 'unknown_point' })),
      );
    }
  }

  const acceptedCount = await insertReadings(
    transaction,
    evaluations.flatMap(({ distinctReadings }) => distinctReadings),
  );
  const updates = evaluations.flatMap(({ update }) => update ?? []);
  const statusEvents = await applyPointUpdates(transaction, lockedSystems, updates, now);
  const alarmChanges = evaluations.flatMap(evaluation => evaluation.alarmChanges);
  const alarmEvents = await saveAlarmChanges(transaction, alarmChanges, now);
  await appendEvents(transaction, mergeEvents(statusEvents, alarmEvents));
  return {
    acceptedCount,
    duplicateCount: validCount - acceptedCount,
    rejectedReadings: rejectedReadings.sort((first, second) => first.index - second.index),
  };
}
