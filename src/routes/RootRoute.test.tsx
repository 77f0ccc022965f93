import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../dev/testing/controls';
import { renderApp } from '../../dev/testing/renderApp';
import { findServerReport } from '../../dev/testing/serverReports';
import { App } from '../App';

const findHome = () => screen.findByRole('tab', { name: 'Settings' });
const queryHome = () => screen.queryByText('Settings', { includeHiddenElements: true });

/** `preparePhone` runs before the launch that has the lock on. */
async function launchLockedApp(preparePhone) {
  const app = await renderApp();
  await findHome();
  await app.services.preferences.setState({ biometricLock: 'on' });
  const launch = await app.relaunchApp(() => preparePhone(app.phone));
  return { ...app, ...launch };
}

describe('the biometric lock', () => {
  it('renders nothing of the session until the check passes', async () => {
    const { phone } = await launchLockedApp(phone => phone.prompts.fingerprint.setResponder(null));
    await waitFor(() => expect(phone.prompts.fingerprint.requests).toHaveLength(1));
    expect(queryHome()).toBeNull();

    phone.prompts.fingerprint.submitAnswers('match');

    expect(await findHome()).toBeOnTheScreen();
  });

  it('prompts on return when the user left the app during its launch', async () => {
    const { phone } = await launchLockedApp(phone => phone.setState({ isInForeground: false }));
    await screen.findByRole('img', { name: 'Doseline' });

    phone.setState({ isInForeground: true });

    expect(await findHome()).toBeOnTheScreen();
  });

  it('locks a new activity of a running process again', async () => {
    const { phone, services } = await launchLockedApp(() => {});
    await findHome();
    screen.unmount();
    phone.prompts.fingerprint.submitAnswers('cancel');

    render(<App services={services} />);

    expect(await screen.findByText('Doseline is locked')).toBeOnTheScreen();
  });

  it("offers another attempt, under the sensor's name, after a cancelled prompt", async () => {
    await launchLockedApp(phone => {
      phone.setState({ sensorState: { status: 'available', type: 'faceId' } });
      phone.prompts.fingerprint.submitAnswers('cancel');
    });

    await pressControl('Unlock with Face ID');

    expect(await findHome()).toBeOnTheScreen();
  });

  it('allows another attempt after three failures with no connection', async () => {
    await launchLockedApp(phone => {
      phone.setState({ networkMode: 'offline' });
      phone.prompts.fingerprint.submitAnswers('mismatch', 'mismatch', 'mismatch');
    });
    await screen.findByText('No connection – try again');

    await pressControl('Try fingerprint again');

    expect(await findHome()).toBeOnTheScreen();
  });

  it('stays locked when the sensor is unavailable and the hosted page is cancelled', async () => {
    const { services } = await launchLockedApp(phone => {
      phone.setState({ sensorState: { status: 'unavailable' } });
      phone.prompts.browser.submitAnswers(null);
    });

    await screen.findByText(/^The sensor is not available/);

    expect(queryHome()).toBeNull();
    expect(services.preferences.getState().biometricLock).toBe('on');
  });

  it('requires the password after fingerprints were removed, even once a new one is enrolled', async () => {
    const { phone, relaunchApp } = await launchLockedApp(phone => {
      phone.setState({ sensorState: { status: 'notEnrolled' } });
      phone.prompts.browser.submitAnswers(null, null);
    });
    await screen.findByText(/were removed/);

    const { services } = await relaunchApp(() =>
      phone.setState({ sensorState: { status: 'available', type: 'fingerprint' } }),
    );

    await screen.findByText(/were removed/);
    expect(phone.prompts.fingerprint.requests).toEqual([]);
    await pressControl('Sign in');
    await findHome();
    expect(services.preferences.getState().biometricLock).toBe('off');
  });
});

describe('a pressed notification', () => {
  it('opens its system after a cold start and the biometric check', async () => {
    await launchLockedApp(phone =>
      phone.setState({ pendingPress: { channel: 'alarms', systemId: 'S-100' } }),
    );

    expect(await screen.findByText('DS-2024-0117')).toBeOnTheScreen();
  });

  it('opens its report', async () => {
    const { phone } = await renderApp();

    phone.setState({ pendingPress: { channel: 'reports', systemId: 'S-100', reportId: 'R-1' } });

    expect(await screen.findByText('Clean the injection valve')).toBeOnTheScreen();
  });

  it('returns from another screen to Monitoring for a summary', async () => {
    const { phone } = await renderApp({
      phoneState: { pendingPress: { channel: 'alarms', systemId: 'S-100' } },
    });
    await screen.findByText('DS-2024-0117');

    phone.setState({ pendingPress: { channel: 'alarms' } });

    expect(
      await screen.findByRole('tab', { name: 'Monitoring', selected: true }),
    ).toBeOnTheScreen();
  });
});

it('shows Sign-in with an explanation when the session expires', async () => {
  const { server, services } = await renderApp();
  await findHome();
  server.revokeSessions();

  await services.runBackgroundTask();

  expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
});

it('keeps the findings that are being typed when the session expires', async () => {
  const { server, services } = await renderApp({
    phoneState: { pendingPress: { channel: 'reports', reportId: 'R-1' } },
  });
  fireEvent.changeText(await screen.findByLabelText('Findings'), 'Valve leaks');
  server.revokeSessions();
  await services.runBackgroundTask();

  await pressControl('Sign in');

  const report = findServerReport(server, 'R-1');
  await waitFor(() => expect(report.findings).toBe('Valve leaks'));
});
