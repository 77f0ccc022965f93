import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { getRequestListener } from '@hono/node-server';
import { afterAll, inject } from 'vitest';
import { createApp } from '../app.js';
import { parseConfig } from '../config.js';
import { createDatabase } from '../database/client.js';
import { openListener } from '../http/listener.js';
import { createLogger } from '../logger.js';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Serves the app on a loopback port until the end of the test file. Call it at the top level. */
export async function startTestServer(environment: Record<string, string> = {}) {
  const listener = await openListener('127.0.0.1', 0);
  const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const config = parseConfig({
    DATABASE_URL: inject('databaseUrl'),
    PUBLIC_URL: url,
    STORAGE_DIRECTORY: join(inject('temporaryDirectory'), randomUUID()),
    ...environment,
  });
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: line => logLines.push(line) });
  const database = createDatabase(config.databaseUrl, logger);
  const shutdownController = new AbortController();
  const dependencies = { config, database, logger, shutdownSignal: shutdownController.signal };
  const handleRequest = getRequestListener(createApp(dependencies).fetch);
  listener.on('request', (request, response) => void handleRequest(request, response));

  afterAll(async () => {
    shutdownController.abort();
    listener.close().closeAllConnections();
    await database.$client.end();
  });
  return { ...dependencies, url, logLines };
}
