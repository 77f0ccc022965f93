import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { eventCounters, events } from '../../database/schema/events.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { unnestRows } from '../../database/unnest.js';
import { loadSystemStatuses } from '../systems/activity.js';
import type { SystemStatus } from '../systems/schemas.js';
import type { EventType } from './schemas.js';

export interface NewEvent {
  type: EventType;
  systemId: string;
  /** Read from the database when omitted. */
  systemStatus?: SystemStatus;
  reportId?: string;
  alarmId?: string;
  pointId?: string;
  title: string;
  body: string;
  /** This user is not notified. */
  causedByUserId?: string | null;
  isNotificationSuppressed?: boolean;
}

/** Returns the first of `eventCount` consecutive sequence numbers. */
async function reserveSequenceNumbers(
  transaction: TenantTransaction,
  eventCount: number,
): Promise<number> {
  const [counter] = await transaction
    .insert(eventCounters)
    .values({ orgId: transaction.orgId, lastSequenceNumber: eventCount })
    .onConflictDoUpdate({
      target: eventCounters.orgId,
      set: { lastSequenceNumber: sql`${eventCounters.lastSequenceNumber} + ${eventCount}` },
    })
    .returning();
  if (!counter)
    throw new Error(`the event counter upsert for orgId "${transaction.orgId}" returned no row`);
  return counter.lastSequenceNumber - eventCount + 1;
}

/** Must be the transaction's last write: it locks the organisation's event counter until commit. */
export async function appendEvents(
  transaction: TenantTransaction,
  newEvents: NewEvent[],
): Promise<void> {
  if (newEvents.length === 0) return;
  const createdAt = new Date();
  const firstSequenceNumber = await reserveSequenceNumbers(transaction, newEvents.length);
  // Read under the counter's lock, so that an event's status is not older than its predecessor's.
  const getStatus = await loadSystemStatuses(
    transaction,
    newEvents.filter(event => !event.systemStatus).map(event => event.systemId),
    createdAt,
  );
  const rows = newEvents.map((event, index) => ({
    ...event,
    orgId: transaction.orgId,
    sequenceNumber: firstSequenceNumber + index,
    id: randomUUID(),
    systemStatus: event.systemStatus ?? getStatus(event.systemId),
    isNotificationSuppressed: event.isNotificationSuppressed ?? false,
    createdAt,
  }));
  await transaction.insert(events).select(unnestRows(events, rows));
}
