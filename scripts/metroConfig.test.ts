import { spawnSync } from 'node:child_process';

/** Prints the address that Babel inlines and Metro's cache version. */
function loadMetroConfig(serverUrl, { dev }) {
  const script = `
    const { cacheVersion, transformer } = require('./metro.config.js');
    transformer.getTransformOptions([], { dev: ${dev} });
    console.log(process.env.DOSELINE_SERVER_URL, cacheVersion);`;
  return spawnSync(process.execPath, ['--eval', script], {
    env: { ...process.env, DOSELINE_SERVER_URL: serverUrl },
    encoding: 'utf8',
  });
}

it.each([
  ['', true, 'http://localhost:3000'],
  [' HTTPS://Doseline.test/api/ ', false, 'https://doseline.test/api'],
])('inlines "%s" (dev: %s) as %s and keys the cache by it', (serverUrl, dev, expected) => {
  expect(loadMetroConfig(serverUrl, { dev }).stdout.trim()).toBe(`${expected} ${expected}`);
});

it.each([
  ['', '"http://localhost:3000", but a release build requires an https:// URL'],
  ['doseline.test', '"doseline.test", expected an http:// or https:// URL'],
])('fails a release build with the address "%s"', (serverUrl, expectedMessage) => {
  expect(loadMetroConfig(serverUrl, { dev: false })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
