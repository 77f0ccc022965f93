import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { unlistSystem } from '../../../dev/testing/archivedSystem';
import { pressControl } from '../../../dev/testing/controls';
import { readOutbox } from '../../../dev/testing/outbox';
import { openReport, typeFindings } from '../../../dev/testing/reportScreens';
import { readStoredReport } from '../../../dev/testing/storedData';

it.each([
  ['a viewer', 'R-3', DEMO_LOGINS.viewer],
  ['a submitted report', 'R-4', DEMO_LOGINS.technician],
])('shows no editing control for %s', async (_name, reportId, login) => {
  await openReport(reportId, { login });
  await screen.findByRole('heading', { name: 'Measurements' });

  expect(screen.queryByRole('button', { name: /Submit|Add photo|handheld|Discard/ })).toBeNull();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByLabelText('Findings')).toBeNull();
});

it('sends a ticked checklist item', async () => {
  const { serverReport } = await openReport('R-1');

  await pressControl(serverReport.checklist[1].label, 'checkbox');

  await screen.findByText('Checklist · 1 of 3');
  await waitFor(() => expect(serverReport.checklist[1].done).toBe(true));
});

it('stays readable when its system is archived', async () => {
  const { phone, session } = await openReport('R-1');
  await waitFor(() => expect(session.queries.client.isFetching()).toBe(0));
  unlistSystem(phone, 'S-100');

  await session.sync.syncAfterRunning();

  await waitFor(async () => expect(await readStoredReport(session, 'R-1')).toBeDefined());
  expect(await screen.findByLabelText('Findings')).toBeVisible();
});

it('removes the editing controls once the server refuses the role', async () => {
  const { server, serverReport } = await openReport('R-1');
  server.data.users.find(user => user.id === 'U-1').role = 'viewer';

  await pressControl(serverReport.checklist[0].label, 'checkbox');

  await screen.findByText(/^Your account can no longer make changes/);
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

it('is no longer available once the unsent work of a removed report is discarded', async () => {
  const { server, session } = await openReport('R-1');
  await waitFor(() => expect(session.queries.client.isFetching()).toBe(0));
  server.data.reports = server.data.reports.filter(report => report.id !== 'R-1');
  typeFindings('Replaced the valve');

  await pressControl('Discard');
  await pressControl('Discard changes');

  expect(await screen.findByText('No longer available')).toBeVisible();
});

describe('Submit', () => {
  it('sends the corrected visit times', async () => {
    const { serverReport } = await openReport('R-3');
    await pressControl('Submit');

    await pressControl(/^Arrived, /);
    await pressControl('Arrived 1 hour earlier');
    await pressControl('Submit report');

    await screen.findByText(/Submitted .* by Alex Morgan/);
    expect(Date.parse(serverReport.firstEditedAt) - Date.parse(serverReport.arrivedAt)).toBe(
      3_600_000,
    );
  });

  it('keeps the finish between the arrival and now', async () => {
    const { serverReport } = await openReport('R-1');
    typeFindings('Done');
    await pressControl('Submit');
    await pressControl(/^Finished, /);
    expect(screen.getByRole('button', { name: 'Finished 1 min later' })).toBeDisabled();

    await pressControl('Finished 1 day earlier');
    await pressControl('Submit report');

    await waitFor(() => expect(serverReport.status).toBe('submitted'));
    expect(serverReport.finishedAt).toBe(serverReport.arrivedAt);
  });

  it('can be withdrawn while it is queued', async () => {
    const { phone, session } = await openReport('R-3');
    phone.setState({ networkMode: 'offline' });
    await pressControl('Submit');
    await pressControl('Submit report');

    await pressControl('Withdraw');

    expect(await screen.findByLabelText('Findings')).toBeVisible();
    expect(await readOutbox(session)).toEqual([]);
  });
});

describe('work that the server refused', () => {
  async function createRefusedFindings(code) {
    const app = await openReport('R-1');
    app.phone.network.injectFault({ method: 'PATCH', fault: 409, count: 1, body: { code } });
    typeFindings('Replaced the valve');
    await screen.findByText('Your changes were not sent');
    return app;
  }

  it('can be shared', async () => {
    const { phone } = await createRefusedFindings('report_not_found');

    await pressControl('Share text');

    await waitFor(() =>
      expect(phone.prompts.share.requests).toMatchObject([{ text: 'Replaced the valve' }]),
    );
  });

  it('can be retried when its cause can pass', async () => {
    const { serverReport } = await createRefusedFindings('role_forbidden');

    await pressControl('Retry');

    await waitFor(() => expect(serverReport.findings).toBe('Replaced the valve'));
  });

  it('is discarded after a confirmation', async () => {
    await createRefusedFindings('report_not_found');

    await pressControl('Discard');
    await pressControl('Discard changes');

    await waitFor(() => expect(screen.getByLabelText('Findings')).toHaveDisplayValue(''));
  });
});
