import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { createInMemoryServer } from '../api/inMemoryServer';
import { LOOPBACK_HOST } from './environment';
import { getLoopbackUrl } from './ports';

/** Serves a new in-memory server on a free loopback port. */
export async function startInMemoryApi() {
  const { fetch, data } = createInMemoryServer();
  const listener = serve({ fetch, hostname: LOOPBACK_HOST, port: 0 });
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return { url: getLoopbackUrl(port), apiKeys: data.apiKeys, listener };
}
