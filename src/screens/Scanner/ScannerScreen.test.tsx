import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../dev/testing/controls';
import { renderApp } from '../../../dev/testing/renderApp';

const FOREIGN_MESSAGE = 'This system is not in your account';

const findScanner = state => screen.findByRole('img', { name: `Scanner ${state}` });

async function openScanner(options) {
  const app = await renderApp(options);
  await app.session.sync.syncNow();
  await pressControl(/^Scan/);
  return app;
}

it.each(['offline', 'unresponsive'])(
  'opens a stored system once when the network is %s',
  async networkMode => {
    const { phone } = await openScanner();

    phone.setState({ networkMode, qrPayload: 'https://host/#/systems/S-100' });

    expect(await screen.findByText('DS-2024-0117')).toBeVisible();
    await pressControl('Back');
    expect(await screen.findByRole('heading', { name: 'Systems' })).toBeVisible();
  },
);

it('opens a system that was added after the last sync', async () => {
  const { phone, server } = await openScanner();
  server.data.systems.push({ ...server.data.systems[0], id: 'S-199', serialNumber: 'DS-NEW' });

  phone.setState({ qrPayload: 'sys:S-199' });

  expect(await screen.findByText('DS-NEW')).toBeVisible();
});

it('requests a foreign system once, never its URL, and keeps scanning', async () => {
  const { phone } = await openScanner();

  phone.setState({ qrPayload: 'https://host/systems/S-200' });
  await screen.findByText(FOREIGN_MESSAGE);
  phone.setState({ qrPayload: 'sys:S-100' });

  expect(await screen.findByText('DS-2024-0117')).toBeVisible();
  const urls = phone.network.requests.map(({ url }) => url).filter(url => url.includes('S-200'));
  expect(urls).toEqual(['https://doseline.test/systems/S-200']);
});

it.each([
  [403, FOREIGN_MESSAGE],
  [503, 'Could not check this system'],
  ['noResponse', 'Checking this system…'],
])('answers the lookup fault %s with "%s"', async (fault, expectedText) => {
  const { phone } = await openScanner();
  phone.network.injectFault({ path: '/systems/S-200', fault });

  phone.setState({ qrPayload: 'sys:S-200' });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('checks an unknown system once the connection returns', async () => {
  const { phone } = await openScanner();
  phone.setState({ networkMode: 'offline', qrPayload: 'sys:S-200' });
  await screen.findByText('It cannot be checked without a connection.');

  phone.setState({ networkMode: 'online' });

  expect(await screen.findByText(FOREIGN_MESSAGE)).toBeVisible();
});

it('stays open and requests nothing for a code that names no system', async () => {
  const { phone } = await openScanner();

  phone.setState({ qrPayload: 'https://host/reports/S-100' });

  await screen.findByText('This is not a system code');
  expect(await findScanner('running')).toBeVisible();
  expect(phone.network.requests.filter(({ path }) => path.endsWith('/S-100'))).toEqual([]);
});

it('stops the camera and the torch in the background', async () => {
  const { phone } = await openScanner();
  await pressControl('Turn torch on');
  await findScanner('running with torch');

  phone.setState({ isInForeground: false });

  expect(await findScanner('stopped')).toBeVisible();
});

it('starts scanning when the user returns from allowing the camera in the settings', async () => {
  const { phone } = await openScanner({
    beforeLaunch: ({ phone }) => phone.setPermission('camera', 'blocked'),
  });
  await screen.findByText('Camera access is off');

  phone.setPermission('camera', 'granted');
  await pressControl('Open settings');

  expect(await findScanner('running')).toBeVisible();
});

it('offers the search on a phone without a camera', async () => {
  await openScanner({ phoneState: { hasCamera: false } });
  await screen.findByText('No camera available');

  await pressControl('Search instead');

  expect(await screen.findByPlaceholderText('Name or serial number')).toBeVisible();
});
