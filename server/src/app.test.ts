import { expect, it } from 'vitest';
import { createApiClient } from './testing/apiClient.js';
import { startTestServer } from './testing/testServer.js';

const server = await startTestServer();
const anonymousClient = createApiClient(server.url);

it('reports a reachable database at /health', async () => {
  const response = await anonymousClient.get('/health');

  expect(response.body).toEqual({ status: 'ok' });
});

it('marks responses as not cacheable', async () => {
  const response = await anonymousClient.get('/health');

  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

it('answers an unknown path with 404 and the error body', async () => {
  const response = await anonymousClient.get('/unknown');

  expect(response.status).toBe(404);
  expect(response.body).toEqual({
    code: 'route_not_found',
    message: 'no operation matches GET /unknown',
    requestId: response.headers.get('X-Request-Id'),
  });
});
