import { getButton } from '../../e2e/support/locators';
import { DEMO_LOGINS } from '../demo/logins';
import { test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import { captureQueryStates, stallRequests } from './support/queryStates';
import { LONG_SYSTEM_NAME, LONG_TITLE } from './support/stressData';

async function openReports(phone, login) {
  await phone.signIn(login);
  await openTab(phone.app, 'Reports');
}

test('the demo reports', async ({ app, phone, captureState }) => {
  await openReports(phone, DEMO_LOGINS.technician);
  await captureState('content', 'Quarterly service');

  await app.getByRole('radio', { name: 'Submitted' }).click();
  await app.getByRole('radio', { name: 'Installation' }).click();
  await captureState('no-match', 'No matching reports');

  await pressButton(app, 'Clear');
  await phone.setState({ networkMode: 'offline' });
  await pressButton(app, /^Quarterly service,/);
  await app.getByRole('checkbox').first().click();
  await pressButton(app, 'Back');
  await captureState('offline', getButton(app, '1 change not sent yet'));

  await pressButton(app, '1 change not sent yet');
  await captureState('unsent-work', 'Unsent work');
});

test('no reports, then long names', async ({ phone, organization, captureState }) => {
  const system = await organization.createSystem({ name: LONG_SYSTEM_NAME });
  await openReports(phone, await organization.createUser());
  await captureState('empty', 'No reports yet');

  await organization.createReport(system.id, { title: LONG_TITLE });
  await captureState('stress', LONG_TITLE);
});

test('nothing stored', async ({ phone, captureState }) => {
  await stallRequests(phone, '/reports');
  await openReports(phone, DEMO_LOGINS.technician);
  await captureQueryStates(phone, captureState);
});
