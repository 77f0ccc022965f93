import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { createInMemoryServer } from '../api/inMemoryServer';
import { startSimulator } from '../demo/simulator';
import { LOOPBACK_HOST } from './environment';
import { getLoopbackUrl, readFreePort } from './ports';
import { DEFAULT_PREVIEW_PORT, startPreviewServer } from './previewServer';
import { runStack } from './runStack';

void runStack(async processes => {
  const port = await readFreePort('PREVIEW_PORT', DEFAULT_PREVIEW_PORT);
  const server = createInMemoryServer();
  const listener = serve({ fetch: server.fetch, hostname: LOOPBACK_HOST, port: 0 });
  await once(listener, 'listening');
  const apiUrl = getLoopbackUrl((listener.address() as AddressInfo).port);
  const { apiKeys } = server.data;

  startSimulator({ serverUrl: apiUrl, apiKeys });
  await startPreviewServer(processes, {
    port,
    apiUrl,
    apiKey: apiKeys.main,
    viteArguments: ['--mode', 'standalone'],
  });

  return { Preview: `http://localhost:${port}`, 'In-memory API': apiUrl };
});
