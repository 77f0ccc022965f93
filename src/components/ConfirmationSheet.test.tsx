import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ConfirmationSheet } from './ConfirmationSheet';

const INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

function RemovalSheet({ onConfirm }) {
  const [selectedName, setSelectedName] = useState('photo 1');
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <ConfirmationSheet
        isVisible={selectedName !== null}
        onClose={() => setSelectedName(null)}
        title={`Remove ${selectedName}?`}
        message="This cannot be undone."
        confirmLabel="Remove"
        onConfirm={onConfirm}
      />
    </SafeAreaInsetsContext>
  );
}

const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));
const isSheetShown = () => screen.queryByRole('heading') !== null;

it('runs onConfirm only after the sheet has closed', async () => {
  const onConfirm = jest.fn(isSheetShown);
  render(<RemovalSheet onConfirm={onConfirm} />);

  pressButton('Remove');

  await waitFor(() => expect(onConfirm).toHaveReturnedWith(false));
});

it('runs onConfirm once after a double tap', async () => {
  const onConfirm = jest.fn();
  render(<RemovalSheet onConfirm={onConfirm} />);

  pressButton('Remove');
  pressButton('Remove');

  await waitFor(() => expect(isSheetShown()).toBe(false));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it.each([
  ['Cancel', () => pressButton('Cancel')],
  ['the scrim', () => pressButton('Dismiss')],
  ["Android's back", () => fireEvent(screen.getByRole('heading'), 'requestClose')],
])('closes without confirming on %s', async (_trigger, dismissSheet) => {
  const onConfirm = jest.fn();
  render(<RemovalSheet onConfirm={onConfirm} />);

  dismissSheet();

  await waitFor(() => expect(isSheetShown()).toBe(false));
  expect(onConfirm).not.toHaveBeenCalled();
});

it('keeps its text while closing after the selection is cleared', () => {
  render(<RemovalSheet onConfirm={jest.fn()} />);

  pressButton('Cancel');

  expect(screen.getByRole('heading')).toHaveTextContent('Remove photo 1?');
});
