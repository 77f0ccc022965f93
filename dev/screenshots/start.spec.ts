import { getButton } from '../../e2e/support/locators';
import { DEMO_LOGINS } from '../demo/logins';
import { test } from './support/fixtures';
import { pressButton } from './support/navigation';

test('the fingerprint lock', async ({ app, page, phone, captureState }) => {
  await phone.signIn(DEMO_LOGINS.emptyOrganization, { dismissOffer: false });
  await pressButton(app, 'Use fingerprint');
  await pressButton(page, 'Touch the sensor');
  await phone.relaunchApp();
  await captureState('fingerprint-prompt', getButton(page, 'Touch the sensor'));

  // A dismissed prompt never answers, so the screen stays in its first state.
  await phone.evaluate(({ prompts }) => prompts.fingerprint.dismissRequests());
  await captureState('checking', app.getByRole('img', { name: 'Doseline' }));

  await phone.relaunchApp();
  await pressButton(page, 'Close');
  await captureState('prompt-cancelled', 'Doseline is locked');
});
