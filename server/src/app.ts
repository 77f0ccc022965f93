import { except } from 'hono/combine';
import { compress } from 'hono/compress';
import type { Dependencies } from './dependencies.js';
import { authenticateApiKey, authenticateUser } from './http/authentication.js';
import { limitBodySize } from './http/bodyLimit.js';
import { createErrorHandler } from './http/errorHandler.js';
import { serveOpenApiDocument } from './http/openApi.js';
import { logRequests } from './http/requestLog.js';
import { setResponseHeaders } from './http/responseHeaders.js';
import { createRouter } from './http/router.js';
import { rejectUnknownRoute } from './http/unknownRoute.js';
import { createHealthRouter } from './modules/health/handlers.js';
import { createMonitoringRouter } from './modules/monitoringRouter.js';
import { createRecordsRouter } from './modules/recordsRouter.js';

export function createApp(dependencies: Dependencies) {
  const { database, logger } = dependencies;
  const app = createRouter();
  app.onError(createErrorHandler(logger));
  app.use(logRequests(logger), setResponseHeaders, compress(), rejectUnknownRoute, limitBodySize);

  serveOpenApiDocument(app);
  app.route('/', createHealthRouter(database));

  // Every route that is added below this point requires a credential.
  app.use('/platform/*', authenticateApiKey(database));
  app.use(except('/platform/*', authenticateUser(database)));
  app.route('/', createMonitoringRouter(dependencies));
  app.route('/', createRecordsRouter(dependencies));
  return app;
}
