import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { pressControl } from '../../../dev/testing/controls';
import { renderApp } from '../../../dev/testing/renderApp';
import { HOUR_MS } from '../../utils/durations';

const login = DEMO_LOGINS.secondOrganization;
const LIST_PATHS = /^\/(systems|sync)$/;

function expectCardNames(expectedNames) {
  return waitFor(() => {
    const cards = screen.getAllByLabelText(/open reports?$/);
    expect(cards.map(card => card.props.accessibilityLabel.split(',')[0])).toEqual(expectedNames);
  });
}

function raiseSpaAlarm({ server }) {
  server.recordReading('S-201-temperature', 41);
}

it('lists a system in alarm first', async () => {
  await renderApp({ login, beforeLaunch: raiseSpaAlarm });

  await expectCardNames(['Spa pool', 'Hotel pool']);
});

it("shows a card's worst value first", async () => {
  await renderApp({ login, beforeLaunch: raiseSpaAlarm });

  expect(await screen.findByLabelText(/^Spa pool.*Water temperature.*pH/)).toBeVisible();
});

it('counts the systems that need attention', async () => {
  await renderApp({ login, beforeLaunch: raiseSpaAlarm });

  expect(await screen.findByText('1 of 2 needs attention')).toBeVisible();
});

it('sorts by name', async () => {
  await renderApp({ login, beforeLaunch: raiseSpaAlarm });

  await pressControl('Sort');
  await pressControl('Name', 'radio');

  await expectCardNames(['Hotel pool', 'Spa pool']);
});

it('filters by status', async () => {
  await renderApp({ login, beforeLaunch: raiseSpaAlarm });

  await pressControl('OK, 1', 'radio');

  await expectCardNames(['Hotel pool']);
});

it('searches by serial number', async () => {
  await renderApp({ login });

  fireEvent.changeText(await screen.findByLabelText('Search systems'), ' ds-2025-0032 ');

  await expectCardNames(['Spa pool']);
});

it('clears a search that matches nothing', async () => {
  await renderApp({ login });
  fireEvent.changeText(await screen.findByLabelText('Search systems'), 'boiler');

  await pressControl('Clear');

  await expectCardNames(['Hotel pool', 'Spa pool']);
});

it('points to the status filter when it hides the searched system', async () => {
  await renderApp({ login, beforeLaunch: raiseSpaAlarm });
  await pressControl('Alarm, 1', 'radio');

  fireEvent.changeText(screen.getByLabelText('Search systems'), 'hotel');

  expect(await screen.findByText('The status filter may be hiding it.')).toBeVisible();
});

it("hides a card's tiles from the screen reader, which reads the card's label", async () => {
  await renderApp({ login });

  await screen.findByLabelText(/^Hotel pool.*Chlorine tank/);

  expect(screen.queryByText('Chlorine tank')).toBeNull();
});

it('says when the account has no systems', async () => {
  await renderApp({ login: DEMO_LOGINS.emptyOrganization });

  expect(await screen.findByText('No systems assigned to your account yet.')).toBeVisible();
});

it('loads the systems on Retry after a server error', async () => {
  let removeFault;
  await renderApp({
    login,
    beforeLaunch: ({ phone }) => {
      removeFault = phone.network.injectFault({ path: LIST_PATHS, fault: 500 });
    },
  });
  await screen.findByText('Could not load your systems');

  removeFault();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await expectCardNames(['Hotel pool', 'Spa pool']);
});

it("measures ages by the server's clock when the phone is 2 h ahead", async () => {
  const getServerDate = () => new Date(Date.now() - 2 * HOUR_MS);
  await renderApp({
    login,
    beforeLaunch: ({ phone, server }) => {
      server.data.systems.forEach(system => (system.lastSeenAt = getServerDate().toISOString()));
      phone.network.addInterceptor(async (request, forwardRequest) => {
        const response = await forwardRequest();
        response.headers.set('Date', getServerDate().toUTCString());
        return response;
      });
    },
  });

  expect(await screen.findByLabelText(/^Spa pool, OK/)).toHaveTextContent(/Seen just now/);
});
