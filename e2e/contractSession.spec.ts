import { expect } from '@playwright/test';
import { createContractClient, readValidatedResponse } from './contract/client';
import { DEMO_LOGINS } from '../dev/demo/logins';
import { OAUTH_CLIENT, postForm, signIn } from '../dev/demo/signIn';
import { describeEachServer } from './contract/fixtures';

async function refreshTokens(serverUrl, refreshToken) {
  const fields = {
    grant_type: 'refresh_token',
    client_id: OAUTH_CLIENT.client_id,
    refresh_token: refreshToken,
  };
  return readValidatedResponse('POST', await postForm(`${serverUrl}/auth/refresh`, fields));
}

describeEachServer(test => {
  test('answers /health without a credential, with the server time', async ({ demoServer }) => {
    const response = await readValidatedResponse('GET', await fetch(`${demoServer.url}/health`));

    expect(response.status).toBe(200);
    expect(Date.parse(response.headers.get('Date'))).not.toBeNaN();
  });

  test('refuses a wrong password on the hosted form', async ({ demoServer }) => {
    const credentials = { email: DEMO_LOGINS.viewer.email, password: 'wrong-password' };

    await expect(signIn(demoServer.url, credentials)).rejects.toThrow('returned 401');
  });

  test('identifies the signed-in user', async ({ viewer }) => {
    const { body } = await viewer.sendRequest('GET', '/me');

    expect(body).toMatchObject({
      email: 'viewer@example.com',
      role: 'viewer',
      organizationName: 'Clearwater Services',
    });
  });

  for (const path of ['/systems', '/platform/systems']) {
    test(`returns 401 for an unknown credential on ${path}`, async ({ demoServer }) => {
      const response = await createContractClient(demoServer.url, 'unknown').sendRequest(
        'GET',
        path,
      );

      expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    });
  }

  test('exchanges a refresh token for a valid access token', async ({ demoServer: { url } }) => {
    const tokens = await signIn(url, DEMO_LOGINS.viewer);

    const { body } = await refreshTokens(url, tokens.refresh_token);

    expect(
      (await createContractClient(url, body.access_token).sendRequest('GET', '/me')).status,
    ).toBe(200);
  });

  test('rejects both tokens after sign-out', async ({ demoServer: { url } }) => {
    const tokens = await signIn(url, DEMO_LOGINS.viewer);
    const client = createContractClient(url, tokens.access_token);

    await client.sendRequest('POST', '/auth/sign-out');

    expect((await client.sendRequest('GET', '/me')).status).toBe(401);
    expect(await refreshTokens(url, tokens.refresh_token)).toMatchObject({
      status: 400,
      body: { error: 'invalid_grant' },
    });
  });

  test('accepts and deletes a push registration', async ({ viewer }) => {
    const registration = { deviceToken: 'token', platform: 'android', categories: ['alarms'] };

    expect((await viewer.sendRequest('PUT', '/push/registration', registration)).status).toBe(204);
    expect((await viewer.sendRequest('DELETE', '/push/registration')).status).toBe(204);
  });

  test('ends a long poll when a reading puts a system in alarm', async ({ demoServer }) => {
    const tokens = await signIn(demoServer.url, DEMO_LOGINS.secondOrganization);
    const client = createContractClient(demoServer.url, tokens.access_token);
    const platform = createContractClient(demoServer.url, demoServer.apiKeys.second);
    const { nextCursor } = (await client.sendRequest('GET', '/events')).body;
    const pendingPoll = client.sendRequest('GET', `/events?cursor=${nextCursor}&waitSeconds=50`);

    const readings = [{ pointId: 'S-200-ph', ts: new Date().toISOString(), value: 9 }];
    await platform.sendRequest('POST', '/platform/readings', { readings });

    expect((await pendingPoll).body.items[0]).toMatchObject({
      systemId: 'S-200',
      systemStatus: 'alarm',
    });
  });
});
