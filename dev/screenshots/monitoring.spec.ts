import { getButton } from '../../e2e/support/locators';
import { DEMO_LOGINS } from '../demo/logins';
import { test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import { captureQueryStates, stallRequests } from './support/queryStates';
import { createStressSystem } from './support/stressData';

async function openMonitoring(phone, login) {
  await phone.signIn(login);
  await openTab(phone.app, 'Monitoring');
}

test('the demo systems', async ({ app, phone, captureState }) => {
  await openMonitoring(phone, DEMO_LOGINS.technician);
  await captureState('notification-offer', 'Get notified of alarms');

  await pressButton(app, 'No thanks');
  await captureState('live', getButton(app, /^Outlet pH/));

  await pressButton(app, 'Search');
  await app.getByRole('searchbox').fill('Boiler');
  await captureState('stale-point', getButton(app, /^Dissolved oxygen/));

  await app.getByRole('searchbox').fill('Sauna');
  await captureState('no-match', 'No matching systems');

  await pressButton(app, 'Close search');
  await phone.setState({ networkMode: 'offline' });
  await captureState('offline', 'Showing the last known values');
});

test('no systems, then no points', async ({ app, phone, organization, captureState }) => {
  await openMonitoring(phone, await organization.createUser());
  await captureState('empty', app.getByRole('heading', { name: 'No systems assigned' }));

  await organization.createSystem({ points: [] });
  await organization.createSystem({ name: 'Spa pool' });
  await captureState('no-points', 'No measuring points');
});

test('nothing stored', async ({ phone, captureState }) => {
  await stallRequests(phone, '/systems');
  await openMonitoring(phone, DEMO_LOGINS.technician);
  await captureQueryStates(phone, captureState);
});

test('extreme data', async ({ app, phone, organization, captureState }) => {
  await createStressSystem(organization);
  await openMonitoring(phone, await organization.createUser());
  await pressButton(app, 'No thanks');
  await captureState('stress', getButton(app, /^Chlorine dioxide/));
  await captureState('stress-end', 'Show all 30 values');
});
