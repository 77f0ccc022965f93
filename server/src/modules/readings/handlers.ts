import { createRouter } from '../../http/router.js';
import { parseBatch } from './batch.js';
import { ingestBatch } from './ingest.js';
import {
  getReadingSeriesRoute,
  ingestReadingEnvelopeRoute,
  ingestReadingsRoute,
} from './routes.js';
import { getReadingSeries } from './series.js';

export function createReadingsRouter() {
  const router = createRouter();
  router.openAPIRegistry.registerPath(ingestReadingsRoute);
  return router
    .openapi(ingestReadingEnvelopeRoute, async context => {
      const batch = parseBatch(context.req.valid('json').readings, new Date());
      const result = await context.var.tenant.runTransaction(transaction =>
        ingestBatch(transaction, batch),
      );
      return context.json(result, 200);
    })
    .openapi(getReadingSeriesRoute, async context => {
      const { id } = context.req.valid('param');
      const { range = '24h' } = context.req.valid('query');
      const series = await context.var.tenant.runTransaction(transaction =>
        getReadingSeries(transaction, id, range),
      );
      return context.json(series, 200);
    });
}
