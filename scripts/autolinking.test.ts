import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dependencies } from '../package.json';

const NATIVE_PACKAGES = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

function runAutolinking(command, platform) {
  const cliArguments = [command, '--json', '--platform', platform];
  return JSON.parse(
    execFileSync(process.execPath, ['node_modules/expo/bin/autolinking', ...cliArguments]),
  );
}

it.each([
  ['android', []],
  ['ios', ['react-native-vision-camera-barcode-scanner']],
])('links every native package on %s except %j', (platform, expected) => {
  const linkedPackages = [
    ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
    ...runAutolinking('resolve', platform).modules.map(({ packageName }) => packageName),
  ];

  expect(NATIVE_PACKAGES.filter(name => !linkedPackages.includes(name))).toEqual(expected);
});
