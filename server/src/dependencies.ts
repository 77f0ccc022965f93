import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './database/client.js';

export interface Dependencies {
  config: Config;
  database: Database;
  logger: Logger;
  /** Aborted when the process starts to shut down; long polls then return. */
  shutdownSignal: AbortSignal;
}
