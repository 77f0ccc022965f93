import { createRouter } from '../../http/router.js';
import { getSyncPageRoute } from './routes.js';
import { getSyncPage } from './service.js';

export function createSyncRouter() {
  return createRouter().openapi(getSyncPageRoute, async context => {
    const { cursor } = context.req.valid('query');
    const page = await context.var.tenant.runTransaction(transaction =>
      getSyncPage(transaction, cursor),
    );
    return context.json(page, 200);
  });
}
