import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { createDatabase } from './database/client.js';
import { assertNoPendingMigrations } from './database/migrate.js';
import { exitWithError } from './fatalError.js';
import { drainListener, openListener } from './http/listener.js';
import { createAuthJobs } from './jobs/authJobs.js';
import { createMonitoringJobs } from './jobs/monitoringJobs.js';
import { startScheduler } from './jobs/scheduler.js';
import { createStorageJobs } from './jobs/storageJobs.js';
import { createLogger } from './logger.js';

function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGTERM', 'SIGINT']) process.on(signalName, () => controller.abort());
  return controller.signal;
}

async function prepareStorageDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o750 });
    await access(directory, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(`STORAGE_DIRECTORY "${directory}" is not a writable directory (${code})`);
  }
}

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const database = createDatabase(config.databaseUrl, logger);
  await assertNoPendingMigrations(database);
  await prepareStorageDirectory(config.storageDirectory);
  const listener = await openListener(config.host, config.port);

  const shutdownSignal = createShutdownSignal();
  const dependencies = { config, database, logger, shutdownSignal };
  const handleRequest = getRequestListener(createApp(dependencies).fetch);
  listener.on('request', (request, response) => void handleRequest(request, response));
  const stopScheduler = startScheduler(dependencies, [
    ...createAuthJobs(dependencies),
    ...createMonitoringJobs(dependencies),
    ...createStorageJobs(dependencies),
  ]);
  logger.info({ host: config.host, port: (listener.address() as AddressInfo).port }, 'listening');

  await once(shutdownSignal, 'abort');
  logger.info('shutting down');
  await Promise.all([drainListener(listener), stopScheduler()]);
  await database.$client.end();
}

await main().catch(exitWithError);
