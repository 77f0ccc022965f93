import { defineSetting } from '../../database/settingsRepository';
import { createCoalescedTask } from '../../utils/coalescedTask';
import { listEnabledCategories } from '../preferences';
import type { SessionContext } from '../session/sessionContext';
import type { PushService } from './pushService';

/** True from before a registration is sent until its deletion is confirmed. */
const mayBeRegisteredSetting = defineSetting<boolean>('mayBeRegisteredForPush');

/** Returns a function that sends the user's switches to `pushService`, unless it has them. */
export function createRegistrationUpdater(
  { database, preferences }: SessionContext,
  pushService: PushService,
): () => Promise<void> {
  let confirmedCategories: string | null = null;
  const saveMayBeRegistered = (value: boolean) =>
    database.runTransaction(transaction => mayBeRegisteredSetting.writeValue(transaction, value));

  return createCoalescedTask(async () => {
    const categories = listEnabledCategories(preferences.getState());
    if (categories.join() === confirmedCategories) return;
    // A request whose response is lost may still have been applied.
    confirmedCategories = null;
    if (categories.length > 0) {
      await saveMayBeRegistered(true);
      await pushService.register(categories);
    } else if (await database.runTransaction(mayBeRegisteredSetting.readValue)) {
      await pushService.unregister();
      await saveMayBeRegistered(false);
    }
    confirmedCategories = categories.join();
  });
}
