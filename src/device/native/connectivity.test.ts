import { addEventListener, configure } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it("disables the library's requests to Google", () => {
  createConnectivity();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: false }, true],
  [{ type: 'none', isConnected: false }, false],
])('reports %j as %s', (state, expected) => {
  const onChange = jest.fn();
  createConnectivity().subscribe(onChange);

  addEventListener.mock.lastCall[0](state);

  expect(onChange).toHaveBeenCalledWith(expected);
});
