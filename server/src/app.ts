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
import { createAlarmsRouter } from './modules/alarms/handlers.js';
import { createSignOutRouter, createTokenRouter } from './modules/auth/handlers.js';
import { createHostedPageRouter } from './modules/auth/pages/router.js';
import { createDocumentsRouter } from './modules/documents/handlers.js';
import { createEventsRouter } from './modules/events/handlers.js';
import { createHealthRouter } from './modules/health/handlers.js';
import { createMeasurementsRouter } from './modules/measurements/handlers.js';
import { createPhotosRouter } from './modules/photos/handlers.js';
import { createImageProcessor } from './modules/photos/imageProcessor.js';
import { createReadingsRouter } from './modules/readings/handlers.js';
import { createReportClosingRouter } from './modules/reports/closingHandler.js';
import { createReportsRouter } from './modules/reports/handlers.js';
import { createSyncRouter } from './modules/sync/handlers.js';
import { createSystemsRouter } from './modules/systems/handlers.js';
import { createUserRouter } from './modules/users/handlers.js';
import { createPdfRenderer } from './pdf/renderer.js';
import { createFileStorage } from './storage/fileStorage.js';

export function createApp(dependencies: Dependencies) {
  const { config, database, logger } = dependencies;
  const storage = createFileStorage(config.storageDirectory);
  const imageProcessor = createImageProcessor(storage);
  const renderPdf = createPdfRenderer(logger);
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
  app.route('/', createSystemsRouter());
  app.route('/', createReadingsRouter());
  app.route('/', createAlarmsRouter());
  app.route('/', createEventsRouter(dependencies));
  app.route('/', createDocumentsRouter(storage, renderPdf));
  app.route('/', createReportsRouter());
  app.route('/', createReportClosingRouter(storage, imageProcessor, renderPdf));
  app.route('/', createPhotosRouter(storage, imageProcessor));
  app.route('/', createMeasurementsRouter());
  app.route('/', createSyncRouter());
  return app;
}
