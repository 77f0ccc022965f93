import type { Tenant } from '../../database/tenant.js';
import { createRouter } from '../../http/router.js';
import { requireSystem } from './access.js';
import { archiveSystem, saveSystem } from './configuration.js';
import { listPoints } from './points.js';
import { getSystem, listSystemSummaries } from './queries.js';
import {
  archiveSystemRoute,
  getSystemRoute,
  listPlatformPointsRoute,
  listPlatformSystemsRoute,
  listPointsRoute,
  listSystemsRoute,
  putSystemRoute,
} from './routes.js';

async function getSystemList(tenant: Tenant) {
  return { items: await tenant.runTransaction(listSystemSummaries) };
}

function getPointList(tenant: Tenant, systemId: string) {
  return tenant.runTransaction(async transaction => {
    await requireSystem(transaction, systemId);
    return { items: await listPoints(transaction, [systemId]) };
  });
}

export function createSystemsRouter() {
  return createRouter()
    .openapi(listSystemsRoute, async context =>
      context.json(await getSystemList(context.var.tenant), 200),
    )
    .openapi(listPlatformSystemsRoute, async context =>
      context.json(await getSystemList(context.var.tenant), 200),
    )
    .openapi(listPointsRoute, async context =>
      context.json(await getPointList(context.var.tenant, context.req.valid('param').id), 200),
    )
    .openapi(listPlatformPointsRoute, async context =>
      context.json(await getPointList(context.var.tenant, context.req.valid('param').id), 200),
    )
    .openapi(getSystemRoute, async context => {
      const { id } = context.req.valid('param');
      const system = await context.var.tenant.runTransaction(transaction =>
        getSystem(transaction, id),
      );
      return context.json(system, 200);
    })
    .openapi(putSystemRoute, async context => {
      const { id } = context.req.valid('param');
      const system = await context.var.tenant.runTransaction(transaction =>
        saveSystem(transaction, id, context.req.valid('json')),
      );
      return context.json(system, 200);
    })
    .openapi(archiveSystemRoute, async context => {
      const { id } = context.req.valid('param');
      await context.var.tenant.runTransaction(transaction => archiveSystem(transaction, id));
      return context.body(null, 204);
    });
}
