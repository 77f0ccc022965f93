import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { pressControl } from '../../../dev/testing/controls';
import { queuePhoto } from '../../../dev/testing/outbox';
import { openReportList } from '../../../dev/testing/reportScreens';

it('combines the status and type filters, and counts within the type', async () => {
  await openReportList();

  await pressControl('Open, 3', 'radio');
  await pressControl('Installation', 'radio');

  await screen.findByRole('radio', { name: 'Open, 1', checked: true });
  expect(await screen.findByText('Second biocide pump')).toBeVisible();
  expect(screen.queryByText('Quarterly service')).toBeNull();
});

it('clears filters that match nothing', async () => {
  await openReportList();
  await pressControl(/^Submitted/, 'radio');
  await pressControl('Installation', 'radio');

  await pressControl('Clear');

  await waitFor(() => expect(screen.getByRole('radio', { name: /^All/ })).toBeChecked());
});

it('shows the progress and the waiting photos of an open report', async () => {
  const { phone, session } = await openReportList();
  phone.setState({ networkMode: 'offline' });

  await queuePhoto(phone, session, 'R-2', 'pump');

  expect(await screen.findByText('1 of 8 done · 1 photo waiting')).toBeVisible();
});

it('says offline that older reports need a connection', async () => {
  const { phone } = await openReportList();
  phone.setState({ networkMode: 'offline' });

  await pressControl(/^Submitted/, 'radio');

  expect(await screen.findByText('Older reports need a connection')).toBeVisible();
});

it('explains an account without reports', async () => {
  await openReportList({ login: DEMO_LOGINS.emptyOrganization });

  expect(await screen.findByText('No reports yet')).toBeVisible();
});
