import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createAccount, createSignInClient } from './testing/signInClient.js';
import { startTestServer } from './testing/testServer.js';

const server = await startTestServer();

it('logs no secret of setting a password, signing in and refreshing', async () => {
  const client = createSignInClient(server.url);
  const account = await createAccount(server);
  const linkPath = await account.createPasswordLink();
  await client.postForm(linkPath, { password: account.password });
  await client.submitCredentials({ ...account, password: 'mistyped' });
  const code = await client.requestCode(account);
  const tokens = (await client.exchangeCode(code)).body;
  await client.getCurrentUser(tokens);
  await client.refreshTokens(tokens);
  const secrets = [
    account.apiKey,
    account.password,
    'mistyped',
    linkPath.split('=')[1],
    code,
    client.codeVerifier,
    tokens.access_token,
    tokens.refresh_token,
  ];

  const log = server.logLines.join('');

  expect(log).toContain('"path":"/auth/refresh","status":200');
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});

it('logs a failed query without its parameters or its row', async () => {
  const error = await server.database
    .execute(sql`insert into users (password_hash) values (${'bound-secret'})`)
    .catch(queryError => queryError);

  server.logger.error({ error }, 'request failed');

  expect(server.logLines.at(-1)).toContain('"code":"23502"');
  expect(server.logLines.at(-1)).not.toContain('bound-secret');
});
