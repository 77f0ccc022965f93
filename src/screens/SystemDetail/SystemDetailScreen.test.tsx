import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { pressControl } from '../../../dev/testing/controls';
import { renderApp } from '../../../dev/testing/renderApp';

async function openMainPool(options) {
  const app = await renderApp(options);
  await pressControl(/^Main pool,/);
  await screen.findByText('Master data');
  return app;
}

function pressNotification(phone, target) {
  phone.setState({ pendingPress: target });
}

it('opens on the master data, location and components', async () => {
  await openMainPool();

  expect(screen.getByText('DS-2024-0117')).toBeVisible();
  expect(screen.getByText('52.19360, -2.22710')).toBeVisible();
  expect(await screen.findByText('Pump · SN 48-22107 · Part DP-0704')).toBeVisible();
});

it('says when a field of the master data is empty', async () => {
  await openMainPool({
    beforeLaunch: ({ server }) => server.data.systems.forEach(system => (system.customerName = '')),
  });

  expect(screen.getByText('Not recorded')).toBeVisible();
});

it.each([
  ['Open documents', 'Documents'],
  ['Open dashboard', 'Live'],
])('follows "%s" in the menu to the %s tab', async (itemName, tabName) => {
  await openMainPool();

  await pressControl('System menu');
  await pressControl(itemName);

  expect(await screen.findByRole('tab', { name: tabName, selected: true })).toBeVisible();
});

it('keeps the status in the header on the other tabs', async () => {
  await openMainPool();

  fireEvent.press(screen.getByRole('tab', { name: 'Live' }));

  expect(await screen.findByText(/^OK · Seen/)).toBeVisible();
});

it('opens the chart of the value that is outside its limits', async () => {
  await openMainPool({ beforeLaunch: ({ server }) => server.recordReading('S-100-redox', 700) });

  await pressControl(/Redox 700 mV is below 720/);

  expect(await screen.findByLabelText(/^Chart of Redox/)).toBeVisible();
});

it('does not offer a viewer to start a report', async () => {
  await openMainPool({ login: DEMO_LOGINS.viewer });

  await pressControl('System menu');

  await screen.findByRole('button', { name: 'Share datasheet' });
  expect(screen.queryByRole('button', { name: 'Start a report' })).toBeNull();
});

it('says when the open system has been removed', async () => {
  const { server } = await openMainPool();

  server.appendEvent({ type: 'system_changed', systemId: 'S-100' });
  server.data.systems = server.data.systems.filter(system => system.id !== 'S-100');

  expect(await screen.findByRole('heading', { name: 'No longer available' })).toBeVisible();
});

it('closes the report sheet when a notification opens another system', async () => {
  const { phone } = await openMainPool();
  await pressControl('System menu');
  await pressControl('Start a report');
  await screen.findByRole('button', { name: /^Service report/ });

  pressNotification(phone, { channel: 'alarms', systemId: 'S-103' });

  await screen.findByRole('heading', { name: 'Neutralisation' });
  expect(screen.queryByRole('button', { name: /^Service report/ })).toBeNull();
});

it('closes its menu when a notification covers the screen', async () => {
  const { phone } = await openMainPool();
  await pressControl('System menu');
  const menuItem = await screen.findByText('Share datasheet');

  pressNotification(phone, { channel: 'reports', reportId: 'R-1' });

  await waitFor(() => expect(menuItem).not.toBeOnTheScreen());
});
