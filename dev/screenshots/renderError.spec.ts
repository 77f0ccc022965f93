import { DEMO_LOGINS } from '../demo/logins';
import { test } from './support/fixtures';

test('a response that cannot be rendered', async ({ phone, browserProblems, captureState }) => {
  await phone.signIn(DEMO_LOGINS.emptyOrganization);
  await phone.injectFault({ path: '/systems', fault: 200, body: { items: [{ id: 'malformed' }] } });
  await captureState('render-error', 'Back to start');

  // React logs the error that this test provokes.
  browserProblems.length = 0;
});
