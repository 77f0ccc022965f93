import { waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../dev/testing/controls';
import { renderApp } from '../../../dev/testing/renderApp';

it.each([
  ['System alarms', ['reports']],
  ['Reports', ['alarms']],
])('with the switch "%s" off, registers the categories %j', async (name, expectedCategories) => {
  const { server } = await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl('Notifications', 'switch');

  await pressControl(name, 'switch');

  await waitFor(() =>
    expect(server.data.sessions[0].pushRegistration?.categories).toEqual(expectedCategories),
  );
});
