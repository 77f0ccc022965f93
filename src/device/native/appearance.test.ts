import { Appearance, AppState } from 'react-native';
import { createAppearance } from './appearance';

beforeEach(() => {
  jest.spyOn(Appearance, 'getColorScheme').mockReturnValue('dark');
  jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();
});

it('reports an override to subscribers without waiting for the native event', () => {
  const appearance = createAppearance();
  const schemes = [];
  appearance.subscribe(() => schemes.push(appearance.getColorScheme()));

  appearance.setOverride('light');
  appearance.setOverride(null);

  expect(schemes).toEqual(['light', 'dark']);
});

it('clears the native override with "unspecified"', () => {
  createAppearance().setOverride(null);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

it('applies the override again when the app becomes active', () => {
  createAppearance().setOverride('light');
  Appearance.setColorScheme.mockClear();

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(Appearance.setColorScheme).toHaveBeenCalledWith('light');
});

it('is light when the phone reports no scheme', () => {
  Appearance.getColorScheme.mockReturnValue(null);

  expect(createAppearance().getColorScheme()).toBe('light');
});
