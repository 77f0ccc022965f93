import { getButton } from '../../e2e/support/locators';
import { DEMO_LOGINS } from '../demo/logins';
import { test } from './support/fixtures';
import { openSystem, openTab, pressButton } from './support/navigation';
import { captureQueryStates, stallRequests } from './support/queryStates';
import { createStressSystem } from './support/stressData';

const STATUS_CASES = [
  ['ok', 'Main pool', 'All values within limits'],
  ['warning', 'Cooling tower 2', 'is below'],
  ['alarm', 'Neutralisation', 'is above'],
  ['system-offline', 'Greenhouse fertigation', 'No readings since'],
];

test('each status', async ({ app, phone, captureState }) => {
  await phone.signIn(DEMO_LOGINS.technician);
  for (const [stateName, systemName, headline] of STATUS_CASES) {
    await openSystem(app, systemName);
    await captureState(stateName, headline);
    await pressButton(app, 'Back');
  }
});

test('the tabs and sheets', async ({ app, phone, captureState }) => {
  await phone.signIn(DEMO_LOGINS.technician);
  await openSystem(app, 'Main pool');
  await captureState('components', 'pH electrode');

  await pressButton(app, 'System menu');
  await captureState('menu', 'Share datasheet');

  await pressButton(app, 'Open dashboard');
  await captureState('live', getButton(app, /^Free chlorine,/));

  await openTab(app, 'Reports');
  await captureState('reports', 'Quarterly service');

  await phone.setState({ networkMode: 'offline' });
  await captureState('offline', 'Offline – last updated');

  await pressButton(app, 'Start a report');
  await captureState('start-report', 'Continue an open report');
});

test('a new system that is then removed', async ({ app, phone, organization, captureState }) => {
  const system = await organization.createSystem({ components: [], points: [] });
  await phone.signIn(await organization.createUser());
  await openSystem(app, system.name);
  await captureState('never-seen', 'Waiting for it to connect');

  await openTab(app, 'Live');
  await captureState('live-empty', 'No alarms so far');

  await organization.platform.requestJson('DELETE', `/platform/systems/${system.id}`);
  await captureState('removed', 'No longer available');
});

test('nothing stored', async ({ app, phone, captureState }) => {
  await stallRequests(phone, '/systems/S-100');
  await phone.signIn(DEMO_LOGINS.technician);
  await openSystem(app, 'Main pool');
  await captureQueryStates(phone, captureState);
});

test('extreme data', async ({ app, phone, organization, captureState }) => {
  const system = await createStressSystem(organization);
  await phone.signIn(await organization.createUser());
  await openSystem(app, system.name);
  await captureState('stress', 'is above');

  await openTab(app, 'Live');
  await captureState('stress-live', '0.004');
});
