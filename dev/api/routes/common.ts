import { Hono } from 'hono';
import type * as Schema from '../../../src/networking/generated/api';
import type { TenantEnvironment } from '../authentication';
import type { InMemoryData } from '../data';
import { paginateRows } from '../http';

function summarizeSystem(system: Schema.System): Schema.SystemSummary {
  const { id, name, serialNumber, systemType, addressText, status, lastSeenAt } = system;
  const counts = {
    openReportCount: system.openReportCount,
    stalePointCount: system.stalePointCount,
  };
  return { id, name, serialNumber, systemType, addressText, status, lastSeenAt, ...counts };
}

/** The reads that the app API and the platform API have in common. */
export function createCommonRoutes(data: InMemoryData) {
  return new Hono<TenantEnvironment>()
    .get('/systems', context => {
      const items = context.var.tenant.listSystems().map(summarizeSystem);
      return context.json({ items } satisfies Schema.SystemList);
    })
    .get('/systems/:id/points', context => {
      const { tenant } = context.var;
      const system = tenant.getSystem(context.req.param('id'));
      return context.json({ items: tenant.listPoints(system.id) } satisfies Schema.PointList);
    })
    .get('/reports', context => {
      const { status, type, systemId, cursor } = context.req.query();
      const reports = context.var.tenant
        .listReports(systemId)
        .filter(report => !type || report.type === type);
      const statusCounts = { open: 0, submitted: 0, closed: 0 };
      for (const report of reports) statusCounts[report.status] += 1;
      const matches = reports.filter(report => !status || report.status === status);
      const page = paginateRows(matches, data.pageSize, cursor);
      return context.json({ ...page, statusCounts } satisfies Schema.ReportPage);
    })
    .get('/reports/:id', context =>
      context.json(context.var.tenant.getReport(context.req.param('id'))),
    );
}
