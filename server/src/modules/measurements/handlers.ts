import type { Context } from 'hono';
import { createRouter, type RouterEnvironment } from '../../http/router.js';
import { runReportWrite } from '../reports/idempotentWrite.js';
import { setReference } from './references.js';
import { deleteReferenceRoute, getSensorSnapshotRoute, putReferenceRoute } from './routes.js';
import type { ReferenceInput } from './schemas.js';
import { listSensorValues } from './sensorValues.js';

async function writeReference(
  context: Context<RouterEnvironment>,
  { id, pointId }: { id: string; pointId: string },
  input: ReferenceInput | null,
) {
  const report = await runReportWrite(context, id, transaction =>
    setReference(transaction, { reportId: id, pointId, input }, context.var.user),
  );
  return context.json(report, 200);
}

export function createMeasurementsRouter() {
  return createRouter()
    .openapi(putReferenceRoute, context =>
      writeReference(context, context.req.valid('param'), context.req.valid('json')),
    )
    .openapi(deleteReferenceRoute, context =>
      writeReference(context, context.req.valid('param'), null),
    )
    .openapi(getSensorSnapshotRoute, async context => {
      const time = new Date(context.req.valid('query').at);
      const items = await context.var.tenant.runTransaction(transaction =>
        listSensorValues(transaction, context.req.valid('param').id, time),
      );
      return context.json({ items }, 200);
    });
}
