import { expect, it } from 'vitest';
import { createApiClient } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

const client = createApiClient((await startTestServer()).url);

it.each([
  ['/openapi.json', 'br, gzip', 'gzip'],
  ['/openapi.json', 'gzip;q=0', null],
  ['/openapi.json', 'identity', null],
  ['/health', 'gzip', null],
])(
  'sends %s for Accept-Encoding "%s" with Content-Encoding %s',
  async (path, accepted, expected) => {
    const control = await client.get(path, { 'Accept-Encoding': 'identity' });

    const { headers, body } = await client.get(path, { 'Accept-Encoding': accepted });

    expect(headers.get('Content-Encoding')).toBe(expected);
    expect(headers.get('Cache-Control')).toBe('no-store');
    expect(body).toEqual(control.body);
  },
);
