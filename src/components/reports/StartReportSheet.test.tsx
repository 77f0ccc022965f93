import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../dev/testing/controls';
import { readOutbox } from '../../../dev/testing/outbox';
import { openReportList } from '../../../dev/testing/reportScreens';

async function openSheetOffline() {
  const app = await openReportList();
  app.phone.setState({ networkMode: 'offline' });
  await pressControl('Systems', 'tab');
  await pressControl(/^Cooling tower 2,/);
  await pressControl('Reports', 'tab');
  await pressControl('Start a report');
  return app;
}

it('offers to continue an open report of the system', async () => {
  await openSheetOffline();

  await pressControl(/\d · 1 of 8 done/);

  expect(await screen.findByRole('heading', { name: 'Second biocide pump' })).toBeVisible();
});

it('starts one report with its checklist for a double tap', async () => {
  const { session } = await openSheetOffline();
  const button = await screen.findByRole('button', { name: /^Service report/ });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Checklist · 0 of 8');
  expect(await readOutbox(session)).toMatchObject([{ operation: { type: 'createReport' } }]);
});

it('leaves nothing of a report that was started by mistake and discarded', async () => {
  const { session } = await openSheetOffline();
  await pressControl(/^Service report/);

  await pressControl('Discard this report');
  await pressControl('Discard report');

  await screen.findByRole('button', { name: 'Start a report' });
  await waitFor(() => expect(screen.queryByText('Service visit')).toBeNull());
  expect(await readOutbox(session)).toEqual([]);
});
