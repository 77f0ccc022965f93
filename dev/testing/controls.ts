import { fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}
