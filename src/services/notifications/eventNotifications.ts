import { defineSetting } from '../../database/settingsRepository';
import type { FeedEvent, PushCategory } from '../../networking/generated/api';
import type { EventListener } from '../events/eventFeed';
import { listEnabledCategories } from '../preferences';
import type { SessionContext } from '../session/sessionContext';
import { INITIAL_CHANNEL_STATE, planNotifications, type ChannelState } from './notificationPlan';
import { getChannel } from './notificationRecords';

/** Returns a listener that displays and updates the notifications of its events. */
export function createEventNotifier(context: SessionContext): EventListener {
  const { clock, database, device, preferences, signal } = context;
  // While the storage is full nothing is saved, and the same events are delivered repeatedly.
  const states = new Map<PushCategory, ChannelState>();

  async function updateChannel(channel: PushCategory, events: FeedEvent[]) {
    const stateSetting = defineSetting<ChannelState>(`notifications/${channel}`);
    const state = states.get(channel) ?? (await database.runTransaction(stateSetting.readValue));
    const plan = planNotifications({
      channel,
      events,
      state: state ?? INITIAL_CHANNEL_STATE,
      displayedIds: new Set(await device.notifications.listDisplayedIds()),
      time: clock.getTime(),
    });
    for (const notification of plan.notifications) {
      if (signal.aborted) throw new Error(`session ended before notification "${notification.id}"`);
      await device.notifications.displayNotification(notification);
    }
    for (const id of plan.cancelledIds) await device.notifications.cancelNotification(id);
    states.set(channel, plan.state);
    // Saved last: a kill then causes a silent replacement instead of a lost alarm.
    await database.runTransaction(transaction => stateSetting.writeValue(transaction, plan.state));
  }

  return async events => {
    // The server may not have received the user's latest switches yet.
    for (const channel of listEnabledCategories(preferences.getState())) {
      const channelEvents = events.filter(event => getChannel(event) === channel);
      if (channelEvents.length > 0) await updateChannel(channel, channelEvents);
    }
  };
}
