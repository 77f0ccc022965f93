import { DEMO_LOGINS } from '../demo/logins';
import { test } from './support/fixtures';
import { pressButton } from './support/navigation';

test.beforeEach(({ phone }) => phone.signIn(DEMO_LOGINS.emptyOrganization));

test('without the camera', async ({ app, page, phone, captureState }) => {
  await pressButton(app, 'Scan');
  await captureState('asking', 'Allow camera access');

  await pressButton(page, 'Don’t allow');
  await captureState('refused', 'Camera access is off');

  await pressButton(app, 'Back');
  await phone.evaluate(({ setPermission }) => setPermission('camera', 'granted'));
  await phone.setState({ hasCamera: false });
  await pressButton(app, 'Scan');
  await captureState('no-camera', 'No camera available');
});

test('each scan result', async ({ app, page, phone, captureState }) => {
  await pressButton(app, 'Scan');
  await pressButton(page, 'Allow');
  await captureState('scanning', app.getByRole('img', { name: 'Scanner running' }));

  await phone.setState({ qrPayload: 'sys:S-100' });
  await captureState('not-in-account', 'This system is not in your account');

  await phone.setState({ qrPayload: 'WIFI:S:Guest;;' });
  await captureState('not-a-system-code', 'This is not a system code');

  await phone.setState({ networkMode: 'unresponsive', qrPayload: 'sys:S-101' });
  await captureState('checking', 'Checking this system…');

  await phone.setState({ networkMode: 'offline' });
  await captureState('offline-unknown', 'This system is not on your phone');
});
