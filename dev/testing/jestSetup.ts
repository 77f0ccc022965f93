import { setMaxListeners } from 'node:events';

// A session's signal has one listener for each service, pending request and delay.
setMaxListeners(50);

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
