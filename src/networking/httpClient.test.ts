import { createFakeHttpAdapter } from '../../dev/fakes/fakeHttpAdapter';
import { startLaunch } from '../../dev/fakes/launch';
import { createScriptedPhone } from '../../dev/fakes/scriptedPhone';
import { ConnectionError, isNotFoundError, isRejection } from './errors';
import { createHttpClient } from './httpClient';
import { checkServerHealth } from './publicApi';

function createClient(handleRequest, options = {}) {
  const phone = createScriptedPhone(handleRequest);
  const httpAdapter = createFakeHttpAdapter(startLaunch(phone));
  const client = createHttpClient({ serverUrl: 'https://doseline.test', httpAdapter, ...options });
  const requestSystems = () => client.sendRequest({ method: 'GET', path: '/systems' });
  return { phone, client, requestSystems };
}

it.each([
  { status: 404, body: '{"code":"system_not_found"}', isFinal: true, isNotFound: true },
  { status: 403, body: '{"code":"role_forbidden"}', isFinal: true, isNotFound: true },
  { status: 400, body: '{"error":"invalid_grant"}', isFinal: true, isNotFound: false },
  { status: 404, body: '<h1>Proxy error</h1>', isFinal: false, isNotFound: false },
  { status: 429, body: '{"code":"rate_limited"}', isFinal: false, isNotFound: false },
  { status: 503, body: '{"code":"unavailable"}', isFinal: false, isNotFound: false },
])('classifies status $status with body $body', async ({ status, body, isFinal, isNotFound }) => {
  const { requestSystems } = createClient(() => new Response(body, { status }));

  const error = await requestSystems().catch(error => error);

  expect([error.status, isRejection(error), isNotFoundError(error)]).toEqual([
    status,
    isFinal,
    isNotFound,
  ]);
});

it.each(['connectionError', 'lostResponse', 'interruptedBody'])(
  'rejects with ConnectionError after %s',
  async fault => {
    const { phone, requestSystems } = createClient(() => Response.json({ items: [] }));
    phone.network.injectFault({ fault });

    await expect(requestSystems()).rejects.toThrow(ConnectionError);
  },
);

it("rejects a proxy's HTML page that has status 200 with ConnectionError", async () => {
  const { requestSystems } = createClient(() => new Response('<h1>Maintenance</h1>'));

  await expect(requestSystems()).rejects.toThrow(ConnectionError);
});

it("aborts a pending request with the client's signal", async () => {
  const controller = new AbortController();
  const { requestSystems } = createClient(() => new Promise(() => controller.abort()), {
    signal: controller.signal,
  });

  await expect(requestSystems()).rejects.toThrow(ConnectionError);
});

it.each([
  ['{"status":"ok"}', true],
  ['<h1>Hotel Wi-Fi</h1>', false],
])('reports the health response %s as %s', async (body, isHealthy) => {
  const { client } = createClient(() => new Response(body));

  expect(await checkServerHealth(client)).toBe(isHealthy);
});
