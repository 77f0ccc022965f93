import { and, isNull } from 'drizzle-orm';
import { points } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import { saveAlarmChanges } from '../alarms/changes.js';
import { evaluateReadings, type AlarmChange } from '../alarms/evaluation.js';
import { appendEvents, type NewEvent } from '../events/append.js';
import { findArchivedSystemIds } from '../systems/access.js';
import {
  getSystemIds,
  lockPoints,
  type PointState,
  type PointUpdate,
} from '../systems/pointStates.js';
import { applyPointUpdates } from '../systems/statusChanges.js';
import { sortDistinctReadings, type BatchReading, type ReadingBatch } from './batch.js';
import { saveCompletedBuckets } from './rollups.js';
import type { IngestResult } from './schemas.js';
import { insertLateReadings, insertNewReadings } from './storage.js';

/** Omits points that are unknown or archived, or whose system is archived. */
async function lockMonitoredPoints(transaction: TenantTransaction, pointIds: string[]) {
  const lockedPoints = await lockPoints(
    transaction,
    and(equalsAny(points.id, pointIds), isNull(points.archivedAt)),
  );
  const archivedSystemIds = await findArchivedSystemIds(transaction, getSystemIds(lockedPoints));
  return lockedPoints.filter(point => !archivedSystemIds.has(point.systemId));
}

/** A reading is new when its `ts` is after that of its point's latest reading, and late otherwise. */
function evaluateBatch({ readingsByPointId }: ReadingBatch, monitoredPoints: PointState[]) {
  const newReadings: BatchReading[] = [];
  const lateReadings: BatchReading[] = [];
  const updates: PointUpdate[] = [];
  const alarmChanges: AlarmChange[] = [];
  for (const point of monitoredPoints) {
    const pointReadings = sortDistinctReadings(readingsByPointId.get(point.id) ?? []);
    const latestTimeMs = point.latestReading?.ts.getTime() ?? -Infinity;
    const newPointReadings = pointReadings.filter(({ ts }) => ts.getTime() > latestTimeMs);
    newReadings.push(...newPointReadings);
    lateReadings.push(...pointReadings.filter(({ ts }) => ts.getTime() <= latestTimeMs));
    alarmChanges.push(...evaluateReadings(point, newPointReadings));
    const reading = newPointReadings.at(-1);
    if (reading) updates.push({ point, reading });
  }
  return { newReadings, lateReadings, updates, alarmChanges };
}

function buildResult(
  batch: ReadingBatch,
  monitoredPoints: PointState[],
  acceptedCount: number,
): IngestResult {
  const monitoredIds = new Set(monitoredPoints.map(point => point.id));
  const rejectedReadings = [...batch.rejectedReadings];
  let validCount = 0;
  for (const [pointId, pointReadings] of batch.readingsByPointId) {
    if (monitoredIds.has(pointId)) validCount += pointReadings.length;
    else
      for (const { index } of pointReadings)
        rejectedReadings.push({ index, code: 'unknown_point' });
  }
  return {
    acceptedCount,
    duplicateCount: validCount - acceptedCount,
    rejectedReadings: rejectedReadings.sort((first, second) => first.index - second.index),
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
  const monitoredPoints = await lockMonitoredPoints(transaction, [
    ...batch.readingsByPointId.keys(),
  ]);
  const now = new Date();
  const { newReadings, lateReadings, updates, alarmChanges } = evaluateBatch(
    batch,
    monitoredPoints,
  );

  await insertNewReadings(transaction, newReadings);
  const acceptedLateCount = await insertLateReadings(transaction, lateReadings);
  await saveCompletedBuckets(transaction, updates);
  const statusEvents = await applyPointUpdates(transaction, updates, now);
  const alarmEvents = await saveAlarmChanges(transaction, alarmChanges, now);
  await appendEvents(transaction, mergeEvents(statusEvents, alarmEvents));
  return buildResult(batch, monitoredPoints, newReadings.length + acceptedLateCount);
}
