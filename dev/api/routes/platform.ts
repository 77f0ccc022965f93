import { Hono } from 'hono';
import type * as Schema from '../../../src/networking/generated/api';
import { requireApiKey, type TenantEnvironment } from '../authentication';
import type { InMemoryData } from '../data';
import type { EventLog } from '../eventLog';
import { createReportDocument } from '../fixtures/documents';
import { rejectUnknownRoute } from '../http';
import { storeReading } from '../readings';
import { getReportWithStatus, markUpdated } from '../reportChanges';
import { createCommonRoutes } from './common';

/** The part of the platform API that the control panel and the simulator call. */
export function createPlatformRoutes(data: InMemoryData, eventLog: EventLog) {
  return new Hono<TenantEnvironment>()
    .use(requireApiKey(data))
    .route('/', createCommonRoutes(data))
    .post('/readings', async context => {
      const { readings } = await context.req.json<Schema.ReadingBatch>();
      const pointIds = new Set(context.var.tenant.listPoints().map(({ id }) => id));
      const rejectedReadings: Schema.IngestResult['rejectedReadings'] = [];
      readings.forEach(({ pointId, ...reading }, index) => {
        if (pointIds.has(pointId)) storeReading(data, eventLog, pointId, reading);
        else rejectedReadings.push({ index, code: 'unknown_point' });
      });
      return context.json({
        acceptedCount: readings.length - rejectedReadings.length,
        duplicateCount: 0,
        rejectedReadings,
      } satisfies Schema.IngestResult);
    })
    .post('/reports/:id/close', context => {
      const report = getReportWithStatus(context.var.tenant, context.req.param('id'), 'submitted');
      const document = createReportDocument(markUpdated(report));
      data.documents.push(document);
      report.status = 'closed';
      report.pdfDocumentId = document.id;
      eventLog.appendEvent({
        type: 'report_closed',
        systemId: report.systemId,
        reportId: report.id,
      });
      return context.json(report);
    })
    .all('*', rejectUnknownRoute);
}
