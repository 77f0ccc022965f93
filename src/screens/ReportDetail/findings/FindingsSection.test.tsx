import { screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { pressControl } from '../../../../dev/testing/controls';
import { openReport, typeFindings } from '../../../../dev/testing/reportScreens';

async function createConflict(serverFindings) {
  const app = await openReport('R-1');
  app.phone.setState({ networkMode: 'offline' });
  typeFindings('Mine');
  await screen.findByText('Saved on this phone, not sent yet');
  app.serverReport.findings = serverFindings;
  const body = { code: 'findings_conflict' };
  app.phone.network.injectFault({ method: 'PATCH', fault: 409, count: 1, body });
  app.phone.setState({ networkMode: 'online' });
  await screen.findByText('Their version');
  return app;
}

it('keeps text typed offline across a restart', async () => {
  const { phone, relaunchApp } = await openReport('R-1');
  phone.setState({ networkMode: 'offline' });
  typeFindings('Vented the pump');
  await screen.findByText('Saved on this phone, not sent yet');

  await relaunchApp();
  await pressControl('1 change not sent yet');
  await pressControl(/Quarterly service/);

  expect(await screen.findByDisplayValue('Vented the pump')).toBeVisible();
});

it('shows a change made on the platform after the typed text was sent', async () => {
  const { server, serverReport } = await openReport('R-1');
  typeFindings('Mine');
  await screen.findByText('Saved and sent');

  serverReport.findings = 'Corrected by the office';
  server.appendEvent({ type: 'report_changed', systemId: 'S-100', reportId: 'R-1' });

  expect(await screen.findByDisplayValue('Corrected by the office')).toBeVisible();
});

it('keeps the text when storage is full, and saves it later', async () => {
  const { phone, serverReport } = await openReport('R-1');
  const text = 'Leak at the foot valve. '.repeat(800);
  phone.setState({ networkMode: 'offline' });
  await screen.findByText(/^Offline/);
  phone.disk.setFreeBytes(0);
  typeFindings(text);
  await screen.findByText(/^Could not save/);

  phone.disk.setFreeBytes(1e9);
  phone.setState({ networkMode: 'online' });
  await pressControl('Save again');

  await waitFor(() => expect(serverReport.findings).toBe(text));
});

it('names the excess of a paste past the limit', async () => {
  await openReport('R-1');

  typeFindings('x'.repeat(20_012));

  expect(await screen.findByText(/^12 characters too long/)).toBeVisible();
});

it('refuses Submit while the findings are too long', async () => {
  await openReport('R-1');
  typeFindings('x'.repeat(20_001));
  await screen.findByText(/^1 character too long/);

  await pressControl('Submit');

  expect(await screen.findByText('The findings are not saved yet')).toBeVisible();
});

it('asks before leaving with findings that are too long', async () => {
  await openReport('R-1');
  typeFindings('x'.repeat(20_001));
  await screen.findByText(/^1 character too long/);

  await pressControl('Back');
  await pressControl('Leave without saving');

  expect(await screen.findByRole('heading', { name: 'Reports' })).toBeVisible();
});

it('replaces the action bar with Done while the keyboard is open', async () => {
  await openReport('R-1');

  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300, screenY: 500 } });
  await screen.findByRole('button', { name: 'Done' });
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();

  DeviceEventEmitter.emit('keyboardDidHide', {});
  expect(await screen.findByRole('button', { name: 'Submit' })).toBeVisible();
});

it.each([
  [['Keep both'], 'Theirs\n\nMine'],
  [['Keep mine', 'Delete their version'], 'Mine'],
  [['Keep theirs', 'Delete my version'], 'Theirs'],
])('resolves a conflict with %j', async (buttonNames, expectedFindings) => {
  const { serverReport } = await createConflict('Theirs');

  for (const name of buttonNames) await pressControl(name);

  await screen.findByText('Saved and sent');
  expect(serverReport.findings).toBe(expectedFindings);
  expect(screen.getByLabelText('Findings')).toHaveDisplayValue(expectedFindings);
});

it('does not keep both texts when together they exceed the limit', async () => {
  await createConflict('x'.repeat(19_999));

  expect(screen.getByRole('button', { name: 'Keep both' })).toBeDisabled();
  expect(screen.getByText(/^Together they are 5 characters too long/)).toBeVisible();
});
