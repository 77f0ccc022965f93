import type { Dependencies } from '../dependencies.js';
import { createRouter } from '../http/router.js';
import { createPdfRenderer } from '../pdf/renderer.js';
import { createFileStorage } from '../storage/fileStorage.js';
import { createDocumentsRouter } from './documents/handlers.js';
import { createMeasurementsRouter } from './measurements/handlers.js';
import { createPhotosRouter } from './photos/handlers.js';
import { createImageProcessor } from './photos/imageProcessor.js';
import { createReportClosingRouter } from './reports/closingHandler.js';
import { createReportsRouter } from './reports/handlers.js';
import { createSyncRouter } from './sync/handlers.js';

/** Documents, reports, photos, measurements and sync. */
export function createRecordsRouter({ config }: Dependencies) {
  const storage = createFileStorage(config.storageDirectory);
  const imageProcessor = createImageProcessor(storage);
  const renderPdf = createPdfRenderer();
  return createRouter()
    .route('/', createDocumentsRouter(storage, renderPdf))
    .route('/', createReportsRouter())
    .route('/', createReportClosingRouter(storage, imageProcessor, renderPdf))
    .route('/', createPhotosRouter(storage, imageProcessor))
    .route('/', createMeasurementsRouter())
    .route('/', createSyncRouter());
}
