import type { LocalNotification } from '../../device/notifications';
import type { FeedEvent, PushCategory } from '../../networking/generated/api';
import { MINUTE_MS } from '../../utils/durations';
import {
  applyEventsToRecords,
  getNotificationId,
  getSummaryId,
  type NotificationRecord,
} from './notificationRecords';
import { createSummary } from './summary';

/** More than this many within `BURST_WINDOW_MS` become a summary, which sounds once per window. */
const MAX_SEPARATE_COUNT = 3;
const BURST_WINDOW_MS = MINUTE_MS;

export interface ChannelState {
  records: NotificationRecord[];
  lastEventId: string | null;
  summaryAlertTime: number | null;
}

export const INITIAL_CHANNEL_STATE: ChannelState = {
  records: [],
  lastEventId: null,
  summaryAlertTime: null,
};

interface PlanInput {
  channel: PushCategory;
  state: ChannelState;
  /** May begin with the events of the previous call, which a kill has had delivered again. */
  events: FeedEvent[];
  displayedIds: Set<string>;
  time: number;
}

interface NotificationPlan {
  state: ChannelState;
  notifications: LocalNotification[];
  cancelledIds: string[];
}

/** Decides what one channel displays after `events`. A dismissed notification never returns. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const { channel, state, displayedIds, time } = input;
  const events = input.events.slice(
    input.events.findIndex(({ id }) => id === state.lastEventId) + 1,
  );
  const eventIds = new Set(events.map(event => event.id));
  const isNew = (record: NotificationRecord) => eventIds.has(record.event.id);
  const isRecent = (startTime: number) => time - startTime < BURST_WINDOW_MS;

  const previousRecords = new Set(
    state.records.filter(record => displayedIds.has(getNotificationId(record))),
  );
  let records = applyEventsToRecords([...previousRecords], events, time);
  const isBurst =
    records.some(isNew) &&
    records.filter(record => isRecent(record.receivedAt)).length > MAX_SEPARATE_COUNT;
  if (isBurst) records = records.map(record => ({ ...record, isSummarized: true }));

  const changedRecords = records.filter(record => !previousRecords.has(record));
  const notifications = changedRecords
    .filter(record => !record.isSummarized)
    .map((record): LocalNotification => {
      const { title, body, event } = record;
      const id = getNotificationId(record);
      const isSilent = displayedIds.has(id);
      return {
        id,
        channel,
        title,
        body,
        isSilent,
        systemId: event.systemId,
        reportId: event.reportId,
      };
    });

  const summarizedRecords = records.filter(record => record.isSummarized);
  const hasSummaryChanged =
    changedRecords.some(record => record.isSummarized) ||
    summarizedRecords.length < [...previousRecords].filter(record => record.isSummarized).length;
  const hasJustAlerted =
    displayedIds.has(getSummaryId(channel)) && isRecent(state.summaryAlertTime ?? time);
  const shouldAlert = isBurst && !hasJustAlerted;
  if (hasSummaryChanged && summarizedRecords.length > 0) {
    notifications.push(createSummary(channel, summarizedRecords, !shouldAlert));
  }

  const retainedIds = new Set(records.map(getNotificationId));
  const previousIds = new Set([...previousRecords].map(getNotificationId));
  const alertTime = shouldAlert ? time : (state.summaryAlertTime ?? time);
  return {
    notifications,
    cancelledIds: [...previousIds].filter(id => !retainedIds.has(id)),
    state: {
      records,
      lastEventId: events.at(-1)?.id ?? state.lastEventId,
      summaryAlertTime: summarizedRecords.length > 0 ? alertTime : null,
    },
  };
}
