import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { pressControl } from '../../../../dev/testing/controls';
import { openReport } from '../../../../dev/testing/reportScreens';

async function typeReference(text) {
  await pressControl(/^pH, /);
  fireEvent.changeText(await screen.findByLabelText('Handheld value'), text);
}

function waitForReference(serverReport, value) {
  return waitFor(() => expect(serverReport.measurements).toMatchObject([{ reference: { value } }]));
}

it.each(['7,25', '7.25'])(
  'stores a measurement typed as %s as 7.25, and shows its deviation',
  async text => {
    const { serverReport } = await openReport('R-1');

    await typeReference(text);
    await pressControl('Save');

    await waitForReference(serverReport, 7.25);
    expect(
      await screen.findByText('Handheld 7.25 · 0.05 above the sensor at that time'),
    ).toBeVisible();
  },
);

it('moves the focus from the screen to the field of the open sheet', async () => {
  await openReport('R-1');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const focusInput = jest.spyOn(TextInput.prototype, 'focus').mockClear();

  await pressControl(/^pH, /);

  await waitFor(() => expect(focusInput).toHaveBeenCalled());
  expect(dismissKeyboard).toHaveBeenCalled();
});

it('refuses 7,2,5 with a message', async () => {
  const { serverReport } = await openReport('R-1');

  await typeReference('7,2,5');
  await pressControl('Save');

  expect(await screen.findByRole('alert', { name: /^Enter one number/ })).toBeOnTheScreen();
  expect(serverReport.measurements).toEqual([]);
});

it('asks what 1,840 means', async () => {
  const { serverReport } = await openReport('R-1');

  await typeReference('1,840');
  await pressControl('Save');
  await pressControl('1840');

  await waitForReference(serverReport, 1840);
});

it('makes a value negative with the sign button', async () => {
  await openReport('R-1');
  await typeReference('120');

  await pressControl('Change sign');

  expect(screen.getByLabelText('Handheld value')).toHaveDisplayValue('-120');
});

it('removes a handheld value', async () => {
  const { serverReport } = await openReport('R-3');

  await pressControl(/^pH, /);
  await pressControl('Remove');

  await waitFor(() => expect(serverReport.measurements).toEqual([]));
});

it('keeps the value as found offline, and withdraws the value as left', async () => {
  const { phone } = await openReport('R-3');
  await screen.findByLabelText(/^pH, As found \d.*, As left 7.20 OK/);

  phone.setState({ networkMode: 'offline' });

  expect(await screen.findByLabelText(/^pH, As found \d.*, As left no value/)).toBeVisible();
  expect(screen.getByText(/filled in when the report is sent/)).toBeVisible();
});

it('finds one of 200 points by its name', async () => {
  await openReport('R-1', {
    beforeLaunch: ({ server: { data } }) => {
      const point = data.points.find(({ id }) => id === 'S-100-ph');
      for (let index = 5; index <= 200; index++) {
        data.points.push({ ...point, id: `P-${index}`, name: `Probe ${index}` });
      }
    },
  });

  await pressControl('Show all 200 points');
  fireEvent.changeText(await screen.findByLabelText('Search points'), '187');
  await pressControl(/^Probe 187, /);

  expect(await screen.findByRole('heading', { name: 'Probe 187' })).toBeOnTheScreen();
});
