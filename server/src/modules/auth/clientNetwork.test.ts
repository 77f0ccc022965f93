import { expect, it } from 'vitest';
import { getClientNetwork } from './clientNetwork.js';

it.each([
  [undefined, 0, '10.0.0.1'],
  ['192.0.2.1', 0, '10.0.0.1'],
  [undefined, 1, '10.0.0.1'],
  ['192.0.2.1', 1, '192.0.2.1'],
  ['192.0.2.9, 192.0.2.1', 1, '192.0.2.1'],
  ['192.0.2.9, 192.0.2.1, 10.0.0.2', 2, '192.0.2.1'],
  ['unknown', 1, '10.0.0.1'],
  ['::ffff:192.0.2.1', 1, '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', 1, '2001:db8:1:2::'],
])('maps X-Forwarded-For %j with %i trusted proxies to %s', (header, proxyCount, expected) => {
  expect(getClientNetwork('10.0.0.1', header, proxyCount)).toBe(expected);
});
