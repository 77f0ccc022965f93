import { DEMO_LOGINS } from '../demo/logins';
import { test } from './support/fixtures';
import { openReport, openTab, pressButton } from './support/navigation';
import { LONG_PERSON_NAME } from './support/stressData';

test('the settings and their sheets', async ({ app, page, phone, captureState }) => {
  await phone.signIn(DEMO_LOGINS.technician);
  await openTab(app, 'Settings');
  await captureState('content', 'Alex Morgan');

  await app.getByRole('switch', { name: 'Notifications' }).click();
  await pressButton(page, 'Allow');
  await captureState('notifications-on', 'Battery use');

  await pressButton(app, /^Privacy/);
  await captureState('privacy', 'Your privacy');

  await pressButton(app, 'Done');
  await pressButton(app, 'Sign out');
  await captureState('sign-out', 'Sign out now');

  await pressButton(app, 'Stay signed in');
  await phone.setState({ networkMode: 'offline' });
  await openReport(app, 'Quarterly service');
  await app.getByRole('checkbox').first().click();
  await pressButton(app, 'Back');
  await openTab(app, 'Settings');
  await pressButton(app, 'Sign out');
  await captureState('sign-out-unsent-work', 'Delete and sign out');
});

test('a restricted phone', async ({ app, page, phone, organization, captureState }) => {
  const user = await organization.createUser({ displayName: LONG_PERSON_NAME });
  await phone.setState({ sensorState: { status: 'unavailable' } });
  await phone.signIn(user, { dismissOffer: false });
  await openTab(app, 'Settings');
  await captureState('no-sensor', 'Not available on this phone');

  await app.getByRole('switch', { name: 'Notifications' }).click();
  await pressButton(page, 'Don’t allow');
  await captureState('notifications-refused', 'in your device settings');
});
