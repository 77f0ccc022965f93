import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../dev/testing/controls';
import { queuePhoto } from '../../../dev/testing/outbox';
import { renderApp } from '../../../dev/testing/renderApp';
import { updateDraftPhotos } from '../../services/photos/draftRecords';

const BLOCKED_MESSAGE = 'Blocked in your device settings';

async function openSettings(phoneState = {}) {
  const app = await renderApp({ phoneState });
  await pressControl('Settings', 'tab');
  return app;
}

it('shows the account with its organisation and role', async () => {
  await openSettings();

  for (const text of [
    'Alex Morgan',
    'technician@example.com',
    'Clearwater Services',
    'Technician',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('shows the app version', async () => {
  await openSettings();

  expect(await screen.findByText('Doseline 1.0.0 (1)')).toBeOnTheScreen();
});

it('shows the privacy note', async () => {
  await openSettings();

  expect(await screen.findByText('No tracking, analytics or advertising')).toBeOnTheScreen();
});

it('leaves fingerprint sign-in off when the confirming check fails', async () => {
  const { phone } = await openSettings();
  phone.prompts.fingerprint.submitAnswers('mismatch', 'mismatch', 'mismatch');

  await pressControl(/Fingerprint/, 'switch');

  await screen.findByText(/not recognised/);
  expect(screen.getByRole('switch', { name: /Fingerprint/ })).not.toBeChecked();
});

it('turns fingerprint sign-in off when the fingerprints are removed while the app runs', async () => {
  const { phone } = await openSettings();
  await pressControl(/Fingerprint/, 'switch');
  await screen.findByRole('switch', { name: /Fingerprint/, checked: true });
  await pressControl('Systems', 'tab');
  phone.setState({ sensorState: { status: 'notEnrolled' } });

  await pressControl('Settings', 'tab');

  expect(
    await screen.findByRole('switch', { name: /Fingerprint/, disabled: true }),
  ).not.toBeChecked();
});

it('leaves notifications off and links to the device settings after a refusal', async () => {
  const { phone } = await openSettings();
  phone.prompts.permission.submitAnswers('blocked');

  await pressControl(/Notifications/, 'switch');
  await screen.findByText(BLOCKED_MESSAGE);
  await pressControl('Open');

  expect(screen.getByRole('switch', { name: /Notifications/ })).not.toBeChecked();
  expect(phone.prompts.settings.requests).toEqual(['permissions']);
});

it('warns when the permission was withdrawn while notifications are on', async () => {
  const { services } = await openSettings();

  services.preferences.setState({ areNotificationsEnabled: true });

  expect(await screen.findByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
});

it.each([
  ['android', /even with Doseline closed/, 1],
  ['ios', /iOS decides when to check/, 0],
])('says what delivery to expect on %s', async (platform, hint, batteryLinkCount) => {
  await openSettings({ platform });

  await pressControl(/Notifications/, 'switch');

  expect(await screen.findByText(hint)).toBeOnTheScreen();
  expect(screen.queryAllByText('Battery use')).toHaveLength(batteryLinkCount);
});

it('counts queued and unattached photos before signing out', async () => {
  const { phone, session } = await openSettings();
  await session.sync.syncNow();
  phone.setState({ networkMode: 'offline' });
  await queuePhoto(phone, session, 'R-1', 'pump');
  await session.database.runTransaction(transaction =>
    updateDraftPhotos(transaction, () => [{ id: 'draft', reportId: 'R-1' }]),
  );
  await session.queries.publishStoredChange();

  await pressControl(/Sign out/);

  expect(
    await screen.findByText('2 photos have not been sent and will be lost.'),
  ).toBeOnTheScreen();
});
