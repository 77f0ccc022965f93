import type { FeedEvent, PushCategory } from '../../networking/generated/api';

/** An event that is on display, by itself or in its channel's summary. */
export interface NotificationRecord {
  event: FeedEvent;
  title: string;
  body: string;
  receivedAt: number;
  isResolved: boolean;
  isSummarized: boolean;
}

export function getChannel({ type }: FeedEvent): PushCategory {
  return type.startsWith('report_') ? 'reports' : 'alarms';
}

/** Whether `event` changes the text of an earlier event's notification. */
export function isUpdateEvent({ type }: FeedEvent): boolean {
  return type === 'alarm_closed' || type === 'alarm_acknowledged' || type === 'system_online';
}

export const getSummaryId = (channel: PushCategory) => `summary-${channel}`;

export function getNotificationId({ event, isSummarized }: NotificationRecord): string {
  return isSummarized ? getSummaryId(getChannel(event)) : `event-${event.id}`;
}

function getSubjectKey({ systemId, reportId, pointId, alarmId }: FeedEvent): string {
  return [systemId, reportId, pointId ?? alarmId].join('/');
}

function updateRecord(record: NotificationRecord, update: FeedEvent): NotificationRecord {
  if (record.isResolved || record.event.alarmId !== update.alarmId) return record;
  if (update.type === 'alarm_acknowledged') return { ...record, body: update.title };
  return {
    ...record,
    title: update.title,
    body: `Earlier – ${record.event.title}`,
    isResolved: true,
  };
}

/** Keeps one record for each point, system and report. An unchanged record keeps its identity. */
export function applyEventsToRecords(
  records: NotificationRecord[],
  events: FeedEvent[],
  receivedAt: number,
): NotificationRecord[] {
  const recordsBySubject = new Map(records.map(record => [getSubjectKey(record.event), record]));
  for (const event of events) {
    const subjectKey = getSubjectKey(event);
    const record = recordsBySubject.get(subjectKey);
    if (!isUpdateEvent(event)) {
      const { title, body } = event;
      recordsBySubject.delete(subjectKey);
      recordsBySubject.set(subjectKey, {
        event,
        title,
        body,
        receivedAt,
        isResolved: false,
        isSummarized: false,
      });
    } else if (record) {
      recordsBySubject.set(subjectKey, updateRecord(record, event));
    }
  }
  return [...recordsBySubject.values()];
}
