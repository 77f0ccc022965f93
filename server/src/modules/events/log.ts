import { z } from '@hono/zod-openapi';
import { desc, gte, lt, max } from 'drizzle-orm';
import { events } from '../../database/schema/events.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { decodeCursor, encodeCursor } from '../../http/cursor.js';
import { ApiError } from '../../http/errors.js';

const EVENT_PAGE_SIZE = 500;

const sortKeySchema = z.tuple([z.int().min(0), z.uuid().nullable()]);

export type EventRow = typeof events.$inferSelect;

/** Identifies the last event that a client has received. */
export interface EventPosition {
  sequenceNumber: number;
  id: string | null;
}

const INITIAL_POSITION: EventPosition = { sequenceNumber: 0, id: null };

export function encodePosition({ sequenceNumber, id }: EventPosition): string {
  return encodeCursor([sequenceNumber, id]);
}

export function decodePosition(cursor: string): EventPosition {
  const [sequenceNumber, id] = decodeCursor(cursor, sortKeySchema);
  return { sequenceNumber, id };
}

export async function getLatestPosition(transaction: TenantTransaction): Promise<EventPosition> {
  const [latestEvent] = await transaction
    .select()
    .from(events)
    .orderBy(desc(events.sequenceNumber))
    .limit(1);
  return latestEvent ?? INITIAL_POSITION;
}

/** Throws a 410 when the event at `position` has expired, or was lost in a restore. */
export async function listEventsAfter(
  transaction: TenantTransaction,
  position: EventPosition,
): Promise<EventRow[]> {
  const rows = await transaction
    .select()
    .from(events)
    .where(gte(events.sequenceNumber, position.sequenceNumber))
    .orderBy(events.sequenceNumber)
    .limit(EVENT_PAGE_SIZE + 1);
  const [firstRow] = rows;
  const isLogComplete = !firstRow || firstRow.sequenceNumber === 1;
  if (position.sequenceNumber === 0 && isLogComplete) return rows.slice(0, EVENT_PAGE_SIZE);
  if (firstRow?.id === position.id) return rows.slice(1);
  throw new ApiError(
    410,
    'cursor_expired',
    `cursor "${encodePosition(position)}" matches no retained event; omit it to get a new one`,
  );
}

/** Keeps the newest of the expired events, because a cursor that points to it has missed nothing. */
export async function deleteEventsBefore(
  transaction: TenantTransaction,
  cutoff: Date,
): Promise<void> {
  const newestExpired = transaction
    .select({ sequenceNumber: max(events.sequenceNumber) })
    .from(events)
    .where(lt(events.createdAt, cutoff));
  await transaction.delete(events).where(lt(events.sequenceNumber, newestExpired));
}
