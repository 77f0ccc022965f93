import { expect, it } from 'vitest';
import { parseConfig } from './config.js';

const DATABASE_URL = 'postgres://doseline:secret@localhost/doseline';

it('defaults to loopback, no trusted proxy and unlimited retention, also for empty variables', () => {
  const config = parseConfig({ DATABASE_URL, HOST: '', PORT: '', READING_RETENTION_DAYS: '' });

  expect(config).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxyCount: 0,
    readingRetentionDays: undefined,
    oauthRedirectUris: ['com.doseline.mobile:/oauth/callback'],
  });
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/doseline'],
  ['PORT', '65536'],
  ['PORT', 'http'],
  ['PUBLIC_URL', 'doseline.example'],
  ['OAUTH_REDIRECT_URIS', 'https://doseline.example/callback,/relative'],
  ['TRUSTED_PROXY_COUNT', '-1'],
  ['READING_RETENTION_DAYS', '0'],
  ['LOG_LEVEL', 'verbose'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});
