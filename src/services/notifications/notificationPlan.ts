import type { LocalNotification } from '../../device/notifications';
import type { FeedEvent, PushCategory } from '../../networking/generated/api';
import { MINUTE_MS } from '../../utils/durations';
import {
  applyEventsToRecords,
  getChannel,
  getNotificationId,
  getSummaryId,
  type NotificationRecord,
} from './notificationRecords';
import { createSummary } from './summary';

/** More than this many within `BURST_WINDOW_MS` become a summary, which sounds once per window. */
const MAX_RECENT_COUNT = 3;
const BURST_WINDOW_MS = MINUTE_MS;
/** Older records join the summary: Android can drop every new notification once an app shows 24. */
const MAX_SEPARATE_COUNT = 8;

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

function summarizeOlderRecords(records: NotificationRecord[], separateCount: number) {
  return records.map((record, index) =>
    record.isSummarized || index >= records.length - separateCount
      ? record
      : { ...record, isSummarized: true },
  );
}

function createNotification(record: NotificationRecord, isSilent: boolean): LocalNotification {
  const { title, body, event } = record;
  const { systemId, reportId } = event;
  const id = getNotificationId(record);
  return { id, channel: getChannel(event), title, body, isSilent, systemId, reportId };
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
  const updatedRecords = applyEventsToRecords([...previousRecords], events, time);
  const isBurst =
    updatedRecords.some(isNew) &&
    updatedRecords.filter(record => isRecent(record.receivedAt)).length > MAX_RECENT_COUNT;
  const records = summarizeOlderRecords(updatedRecords, isBurst ? 0 : MAX_SEPARATE_COUNT);

  const changedRecords = records.filter(record => !previousRecords.has(record));
  const notifications = changedRecords
    .filter(record => !record.isSummarized)
    .map(record => createNotification(record, displayedIds.has(getNotificationId(record))));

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
