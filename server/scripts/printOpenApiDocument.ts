import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createDatabase } from '../src/database/client.js';
import { createLogger } from '../src/logger.js';

// The pool connects on first use, and serving the document runs no query.
const config = parseConfig({ DATABASE_URL: 'postgres://localhost/unused' });
const logger = createLogger('silent');
const database = createDatabase(config.databaseUrl, logger);
const app = createApp({ config, database, logger, shutdownSignal: AbortSignal.abort() });

const response = await app.request('/openapi.json');
if (!response.ok) throw new Error(`GET /openapi.json returned status ${response.status}`);
console.log(JSON.stringify(await response.json(), null, 2));
