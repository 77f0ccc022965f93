import { defineSetting } from '../../database/settingsRepository';
import type { FeedEvent, PushCategory } from '../../networking/generated/api';
import { listEnabledCategories } from '../preferences';
import type { SessionContext } from '../session/sessionContext';
import { INITIAL_CHANNEL_STATE, planNotifications, type ChannelState } from './notificationPlan';
import { getChannel } from './notificationRecords';

async function updateChannel(context: SessionContext, channel: PushCategory, events: FeedEvent[]) {
  const { clock, database, device, signal } = context;
  const stateSetting = defineSetting<ChannelState>(`notifications/${channel}`);
  const plan = planNotifications({
    channel,
    events,
    state: (await database.runTransaction(stateSetting.read)) ?? INITIAL_CHANNEL_STATE,
    displayedIds: new Set(await device.notifications.listDisplayedIds()),
    time: clock.getTime(),
  });
  for (const notification of plan.notifications) {
    if (signal.aborted) throw new Error(`session ended before notification "${notification.id}"`);
    await device.notifications.displayNotification(notification);
  }
  for (const id of plan.cancelledIds) await device.notifications.cancelNotification(id);
  // Saved last: a kill then causes a silent replacement instead of a lost alarm.
  await database.runTransaction(transaction => stateSetting.write(transaction, plan.state));
}

/** Applies the user's switches too, because the server may not have received them yet. */
export async function displayEventNotifications(
  context: SessionContext,
  events: FeedEvent[],
): Promise<void> {
  for (const channel of listEnabledCategories(context.preferences.getState())) {
    const channelEvents = events.filter(event => getChannel(event) === channel);
    if (channelEvents.length > 0) await updateChannel(context, channel, channelEvents);
  }
}
