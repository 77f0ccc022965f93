import { except } from 'hono/combine';
import type { Dependencies } from './dependencies.js';
import { authenticateApiKey, authenticateUser } from './http/authentication.js';
import { limitBodySize } from './http/bodyLimit.js';
import { compressJson } from './http/compression.js';
import { createErrorHandler } from './http/errorHandler.js';
import { serveOpenApiDocument } from './http/openApi.js';
import { logRequests } from './http/requestLog.js';
import { setResponseHeaders } from './http/responseHeaders.js';
import { createRouter } from './http/router.js';
import { rejectUnknownRoute } from './http/unknownRoute.js';
import { createSignOutRouter, createTokenRouter } from './modules/auth/handlers.js';
import { createHostedPageRouter } from './modules/auth/pages/router.js';
import { createHealthRouter } from './modules/health/handlers.js';
import { createMonitoringRouter } from './modules/monitoringRouter.js';
import { createRecordsRouter } from './modules/recordsRouter.js';
import { createUserRouter } from './modules/users/handlers.js';

export function createApp(dependencies: Dependencies) {
  const { config, database, logger } = dependencies;
  const app = createRouter();
  app.onError(createErrorHandler(logger));
  app.use(logRequests(logger), setResponseHeaders, compressJson, rejectUnknownRoute);

  // The token endpoints apply their own body limit, to answer with an RFC 6749 error.
  app.route('/', createTokenRouter(dependencies));
  app.use(limitBodySize);

  serveOpenApiDocument(app);
  app.route('/', createHealthRouter(database));
  app.route('/', createHostedPageRouter(dependencies));

  // Every route that is added below this point requires a credential.
  app.use('/platform/*', authenticateApiKey(database));
  app.use(except('/platform/*', authenticateUser(database)));
  app.route('/', createSignOutRouter());
  app.route('/', createUserRouter(config));
  app.route('/', createMonitoringRouter(dependencies));
  app.route('/', createRecordsRouter(dependencies));
  return app;
}
