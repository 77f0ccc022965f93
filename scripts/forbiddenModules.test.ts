import { findForbiddenModules } from './forbiddenModules';

it.each([
  'dev/fakes/keychain.ts',
  'server/src/app.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/expo/node_modules/react-native-web/dist/index.js',
])('forbids %s', modulePath => {
  expect(findForbiddenModules([`/home/app/${modulePath}`], '/home/app')).toEqual([modulePath]);
});

it.each(['src/device/native/keychain.ts', 'node_modules/library/dev/index.js'])(
  'allows %s, also in a checkout below a dev directory',
  modulePath => {
    expect(findForbiddenModules([`/home/dev/app/${modulePath}`], '/home/dev/app')).toEqual([]);
  },
);
