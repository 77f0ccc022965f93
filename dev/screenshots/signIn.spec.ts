import { DEMO_LOGINS } from '../demo/logins';
import { test } from './support/fixtures';
import { openReport, pressButton } from './support/navigation';

test('a first sign-in', async ({ app, phone, captureState }) => {
  const login = DEMO_LOGINS.secondOrganization;
  await captureState('idle', 'Scan a system to open it');

  await phone.setState({ networkMode: 'offline' });
  await pressButton(app, 'Sign in');
  await captureState('no-connection', 'No connection – try again');

  await phone.setState({ networkMode: 'online' });
  await phone.injectFault({ path: '/auth/token', fault: 403, count: 1 });
  await phone.signIn(login, { dismissOffer: false });
  await captureState('no-access', 'Account not found or no access');

  await pressButton(app, 'Sign in');
  await phone.hostedPage.getByLabel('Email').waitFor();
  await phone.evaluate(({ prompts }) => prompts.browser.dismissRequests());
  await phone.setState({ isInForeground: true });
  await captureState('in-progress', 'Signing in…');

  await phone.relaunchApp();
  await phone.signIn(login, { dismissOffer: false });
  await captureState('fingerprint-offer', 'Use fingerprint sign-in?');
});

test('an expired session with unsent work', async ({ app, phone, organization, captureState }) => {
  const report = await organization.createReport((await organization.createSystem()).id);
  const user = await organization.createUser();
  await phone.signIn(user);
  await openReport(app, report.title);
  await phone.setState({ networkMode: 'offline' });
  await app.getByRole('checkbox').click();
  await organization.createUser({ ...user, password: 'a changed password' });
  await phone.setState({ networkMode: 'online' });
  await captureState('session-expired', '1 unsent change');
});
