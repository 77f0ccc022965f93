import type { TenantTransaction } from '../../database/tenant.js';
import type { SessionUser } from '../../http/router.js';
import { encodePosition, listEventsAfter, type EventPosition, type EventRow } from './log.js';
import { createSessionEndedError, loadPushCategories } from './push.js';
import type { EventPage, EventType, PushCategory } from './schemas.js';

const CATEGORIES_BY_EVENT_TYPE: Partial<Record<EventType, PushCategory>> = {
  alarm_opened: 'alarms',
  system_offline: 'alarms',
  report_created: 'reports',
  report_submitted: 'reports',
  report_closed: 'reports',
};

/** The result of one read of the log, from which each session gets its own page. */
export interface EventBatch {
  rows: EventRow[];
  categoriesBySessionId: Map<string, PushCategory[]>;
  nextCursor: string;
}

/** Returns null when there is no event after `position`. */
export async function readEventBatch(
  transaction: TenantTransaction,
  position: EventPosition,
  sessionIds: string[],
): Promise<EventBatch | null> {
  const rows = await listEventsAfter(transaction, position);
  const lastRow = rows.at(-1);
  if (!lastRow) return null;
  const categoriesBySessionId = await loadPushCategories(transaction, sessionIds);
  return { rows, categoriesBySessionId, nextCursor: encodePosition(lastRow) };
}

/** `user` is null for the platform, which has no push registration. */
export function createEventPage(batch: EventBatch, user: SessionUser | null): EventPage {
  const categories = user ? batch.categoriesBySessionId.get(user.sessionId) : [];
  if (!categories) throw createSessionEndedError();
  const items = batch.rows.map(row => ({
    id: row.id,
    type: row.type,
    systemId: row.systemId,
    systemStatus: row.systemStatus,
    reportId: row.reportId ?? undefined,
    alarmId: row.alarmId ?? undefined,
    pointId: row.pointId ?? undefined,
    title: row.title,
    body: row.body,
    createdAt: row.createdAt.toISOString(),
    shouldNotify:
      !row.isNotificationSuppressed &&
      row.causedByUserId !== user?.id &&
      categories.some(category => category === CATEGORIES_BY_EVENT_TYPE[row.type]),
  }));
  return { items, nextCursor: batch.nextCursor };
}
