import type { PhoneControls } from '../../../e2e/support/phoneControls';
import type { CaptureState } from './fixtures';
import { getSkeleton } from './navigation';

/** Holds the sync and the requests to `path` open, so that none of their data is stored. */
export async function stallRequests(phone: PhoneControls, path: string | RegExp): Promise<void> {
  await phone.injectFault({ path: '/sync', fault: 'noResponse' });
  await phone.injectFault({ path, fault: 'noResponse' });
}

/** Captures the states of a screen whose requests `stallRequests` is holding open. */
export async function captureQueryStates(phone: PhoneControls, captureState: CaptureState) {
  const { app } = phone;
  const getMessage = (hasText: RegExp) =>
    app
      .getByRole('heading')
      .or(app.getByRole('status'))
      .or(app.getByRole('alert'))
      .filter({ hasText });
  await captureState('loading', getSkeleton(app));

  await phone.setState({ networkMode: 'offline' });
  await captureState('offline-nothing-stored', getMessage(/No connection|back online/));

  await phone.evaluate(({ network }) => network.clearInterceptors());
  await phone.injectFault({ path: /^\/(sync|systems|points|reports)/, fault: 500 });
  await phone.setState({ networkMode: 'online' });
  await captureState('failed', getMessage(/could not/i));
}
