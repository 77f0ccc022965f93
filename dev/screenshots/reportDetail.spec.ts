import { getButton } from '../../e2e/support/locators';
import { DEMO_LOGINS } from '../demo/logins';
import { test } from './support/fixtures';
import { openReport, pressButton } from './support/navigation';
import { captureQueryStates, stallRequests } from './support/queryStates';
import { createStressSystem, LONG_PERSON_NAME, LONG_TITLE } from './support/stressData';

const getFindingsField = app => app.getByRole('textbox', { name: 'Findings' });

test('an open report', async ({ app, phone, captureState }) => {
  await phone.signIn(DEMO_LOGINS.technician);
  await openReport(app, 'Acid pump loses prime');
  await captureState('open', getFindingsField(app));
  await captureState('measurements', getButton(app, /^pH,/));

  await pressButton(app, /^pH,/);
  await captureState('handheld-value', app.getByRole('dialog').getByRole('textbox'));
});

test('read-only reports', async ({ app, phone, captureState }) => {
  await phone.signIn(DEMO_LOGINS.viewer);
  await openReport(app, 'Acid pump loses prime');
  await captureState('viewer', 'Findings');

  await pressButton(app, 'Back');
  await app.getByRole('radio', { name: 'Closed' }).click();
  await pressButton(app, /^Acid overdose after backwash,/);
  await captureState('closed', 'Report PDF');
});

test('a submission', async ({ app, phone, organization, captureState }) => {
  const system = await organization.createSystem();
  await organization.sendReading(system.pointId, 7.2);
  const report = await organization.createReport(system.id);
  await phone.signIn(await organization.createUser());
  await openReport(app, report.title);
  await pressButton(app, 'Submit');
  await captureState('blocked-submit', 'Add findings or a photo');

  await phone.setState({ networkMode: 'offline' });
  await getFindingsField(app).fill('Replaced the foot valve.');
  await pressButton(app, 'Submit');
  await captureState('confirm', 'Submit this report?');

  await pressButton(app, 'Submit report');
  await captureState('submit-queued', 'Withdraw');

  await phone.setState({ networkMode: 'online' });
  await captureState('submitted', /Submitted .* by Alex Morgan/);
});

test('findings that the server does not accept', async ({
  app,
  phone,
  organization,
  captureState,
}) => {
  const { platform } = organization;
  const report = await organization.createReport((await organization.createSystem()).id);
  await phone.signIn(await organization.createUser());
  await openReport(app, report.title);
  await phone.setState({ networkMode: 'offline' });
  await getFindingsField(app).fill('Replaced the foot valve.');
  await captureState('offline', 'Saved on this phone');

  const findings = 'The customer reports a leak.';
  await platform.requestJson('PATCH', `/platform/reports/${report.id}`, { findings });
  await phone.setState({ networkMode: 'online' });
  await captureState('findings-conflict', 'Keep both');

  await phone.injectFault({ method: 'PATCH', fault: 403, body: { code: 'role_forbidden' } });
  await pressButton(app, 'Keep both');
  await captureState('rejected-work', 'Your changes were not sent');
});

test('extreme data', async ({ app, phone, organization, captureState }) => {
  const system = await createStressSystem(organization);
  await organization.createReport(system.id, {
    title: LONG_TITLE,
    createdBy: LONG_PERSON_NAME,
    checklist: [{ label: LONG_TITLE }],
  });
  await phone.signIn(await organization.createUser());
  await openReport(app, LONG_TITLE);
  await captureState('stress', LONG_PERSON_NAME);
  await captureState('stress-measurements', getButton(app, /^Conductivity/));

  await pressButton(app, 'Show all 30 points');
  await captureState('stress-all-measurements', app.getByRole('dialog').getByRole('heading'));
});

test('a notification of a report that is not stored', async ({ app, phone, captureState }) => {
  await stallRequests(phone, /^\/reports/);
  await phone.signIn(DEMO_LOGINS.technician);
  await phone.setState({
    pendingPress: { channel: 'reports', systemId: 'S-100', reportId: 'R-0' },
  });
  await captureQueryStates(phone, captureState);

  await phone.evaluate(({ network }) => network.clearInterceptors());
  await pressButton(app, 'Retry');
  await captureState('removed', 'No longer available');
});
