import type { Context } from 'hono';
import { createRouter, type RouterEnvironment } from '../../http/router.js';
import { putReport, startReport } from './definition.js';
import { deleteReport, patchReport } from './editing.js';
import { runReportWrite } from './idempotentWrite.js';
import { getReport, getReportPage } from './queries.js';
import {
  createReportRoute,
  deleteReportRoute,
  getPlatformReportRoute,
  getReportRoute,
  listPlatformReportsRoute,
  listReportsRoute,
  putReportRoute,
  submitReportRoute,
  updatePlatformReportRoute,
  updateReportRoute,
} from './routes.js';
import { submitReport } from './submission.js';

async function sendReportPage(
  context: Context<RouterEnvironment>,
  query: Parameters<typeof getReportPage>[1],
) {
  const page = await context.var.tenant.runTransaction(transaction =>
    getReportPage(transaction, query),
  );
  return context.json(page, 200);
}

async function sendReport(context: Context<RouterEnvironment>, { id }: { id: string }) {
  const report = await context.var.tenant.runTransaction(transaction => getReport(transaction, id));
  return context.json(report, 200);
}

export function createReportsRouter() {
  return createRouter()
    .openapi(listReportsRoute, context =>
      sendReportPage(context, { ...context.req.valid('query'), includeArchivedSystems: false }),
    )
    .openapi(listPlatformReportsRoute, context =>
      sendReportPage(context, { ...context.req.valid('query'), includeArchivedSystems: true }),
    )
    .openapi(getReportRoute, context => sendReport(context, context.req.valid('param')))
    .openapi(getPlatformReportRoute, context => sendReport(context, context.req.valid('param')))
    .openapi(createReportRoute, async context => {
      const input = context.req.valid('json');
      const report = await runReportWrite(context, input.id, transaction =>
        startReport(transaction, input, context.var.user),
      );
      return context.json(report, 201);
    })
    .openapi(deleteReportRoute, async context => {
      const { id } = context.req.valid('param');
      await runReportWrite(context, id, transaction =>
        deleteReport(transaction, id, context.var.user),
      );
      return context.body(null, 204);
    })
    .openapi(updateReportRoute, async context => {
      const { id } = context.req.valid('param');
      const report = await runReportWrite(context, id, transaction =>
        patchReport(transaction, id, context.req.valid('json'), context.var.user),
      );
      return context.json(report, 200);
    })
    .openapi(submitReportRoute, async context => {
      const { id } = context.req.valid('param');
      const report = await runReportWrite(context, id, transaction =>
        submitReport(transaction, id, context.req.valid('json'), context.var.user),
      );
      return context.json(report, 200);
    })
    .openapi(putReportRoute, async context => {
      const { id } = context.req.valid('param');
      const report = await context.var.tenant.runTransaction(async transaction => {
        await putReport(transaction, id, context.req.valid('json'));
        return getReport(transaction, id);
      });
      return context.json(report, 200);
    })
    .openapi(updatePlatformReportRoute, async context => {
      const { id } = context.req.valid('param');
      const report = await context.var.tenant.runTransaction(async transaction => {
        await patchReport(transaction, id, context.req.valid('json'), null);
        return getReport(transaction, id);
      });
      return context.json(report, 200);
    });
}
