import { DEMO_LOGINS } from '../demo/logins';
import { test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { captureQueryStates, stallRequests } from './support/queryStates';
import { createStressSystem } from './support/stressData';

test('the demo systems', async ({ app, phone, captureState }) => {
  await phone.signIn(DEMO_LOGINS.technician);
  await captureState('content', 'Outlet pH');

  await app.getByRole('searchbox').fill('Sauna');
  await captureState('no-match', 'No matching systems');

  await pressButton(app, 'Clear');
  await phone.setState({ networkMode: 'offline' });
  await captureState('offline', 'Offline – last updated');

  await pressButton(app, 'Sort');
  await captureState('sort-menu', 'Sort by');
});

test('no systems', async ({ phone, captureState }) => {
  await phone.signIn(DEMO_LOGINS.emptyOrganization);
  await captureState('empty', 'No systems assigned');
});

test('nothing stored', async ({ phone, captureState }) => {
  await stallRequests(phone, '/systems');
  await phone.signIn(DEMO_LOGINS.technician);
  await captureQueryStates(phone, captureState);
});

test('extreme data', async ({ phone, organization, captureState }) => {
  await createStressSystem(organization);
  await organization.createSystem();
  await phone.signIn(await organization.createUser());
  await captureState('stress', '12,500');
});
