import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';

it('shows the count of open reports as a badge on the Reports tab', async () => {
  await renderApp();

  const tab = await screen.findByRole('tab', { name: 'Reports, 3 open' });

  expect(within(tab).getByText('3')).toBeVisible();
});
