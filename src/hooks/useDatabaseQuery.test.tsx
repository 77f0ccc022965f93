import { screen } from '@testing-library/react-native';
import { pressControl } from '../../dev/testing/controls';
import { openReport } from '../../dev/testing/reportScreens';
import { getStoredQueryKey } from '../services/resources/queryCache';

async function checkFirstItem() {
  await pressControl('Check lines and valves for leaks', 'checkbox');
  await screen.findByRole('checkbox', { checked: true });
}

it('does not read the data of a covered screen after a change', async () => {
  const { queries } = (await openReport('R-1')).session;
  const queryKey = getStoredQueryKey(['reports', 'list']);

  await queries.publishStoredChange(['reports']);

  const listQuery = queries.client.getQueryCache().find({ queryKey, exact: false });
  expect(listQuery.state).toMatchObject({ isInvalidated: true, fetchStatus: 'idle' });
});

it('shows a change made offline when the covered screen regains focus', async () => {
  const { phone } = await openReport('R-1');
  phone.setState({ networkMode: 'offline' });
  await checkFirstItem();

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: /^Quarterly service,.*1 of 3/ })).toBeVisible();
});
