import type { PhoneState } from '../fakes/phoneState';
import { startServices, type TestOptions } from './startServices';

/** Signs in, completes a sync, and then switches the phone's network to `networkMode`. */
export async function startSyncedServices(
  networkMode: PhoneState['networkMode'] = 'online',
  options?: TestOptions,
) {
  const app = await startServices(options);
  if (!(await app.session?.sync.syncNow())) throw new Error('the initial sync was incomplete');
  app.phone.setState({ networkMode });
  return app;
}
