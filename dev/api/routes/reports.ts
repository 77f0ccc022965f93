import { Hono } from 'hono';
import type * as Schema from '../../../src/networking/generated/api';
import { formatTimestamp } from '../../demo/time';
import { rejectViewer, type SessionEnvironment } from '../authentication';
import type { InMemoryData } from '../data';
import { createOpenReport } from '../fixtures/reports';
import { createHttpError, findById } from '../http';
import { freezeMeasurements, setReference } from '../measurements';
import { getReportWithStatus, markUpdated, recordTechnicianEdit } from '../reportChanges';

export function createReportRoutes(data: InMemoryData) {
  return new Hono<SessionEnvironment>()
    .post('/', rejectViewer, async context => {
      const { tenant, user } = context.var;
      const { alarmId, ...input } = await context.req.json<Schema.NewReport>();
      const storedReport = tenant.listReports().find(({ id }) => id === input.id);
      if (storedReport) return context.json(storedReport, 201);
      const report = createOpenReport({
        ...input,
        systemName: tenant.getSystem(input.systemId).name,
        checklist: input.checklist.map(({ label }) => ({ label, done: false })),
        alarm: alarmId ? findById(tenant.listAlarms(), 'alarm', alarmId) : null,
        createdAt: input.createdAt ?? formatTimestamp(),
        createdBy: user.displayName,
        createdByUserId: user.id,
      });
      data.reports.push(report);
      return context.json(report, 201);
    })
    .delete('/:id', rejectViewer, context => {
      const report = getReportWithStatus(context.var.tenant, context.req.param('id'), 'open');
      data.reports.splice(data.reports.indexOf(report), 1);
      return context.body(null, 204);
    })
    .patch('/:id', rejectViewer, async context => {
      const patch = await context.req.json<Schema.ReportPatch>();
      const report = getReportWithStatus(context.var.tenant, context.req.param('id'), 'open');
      report.findings = patch.findings ?? report.findings;
      report.checklist = report.checklist.map(
        item => patch.checklist?.find(({ label }) => label === item.label) ?? item,
      );
      return context.json(recordTechnicianEdit(report));
    })
    .on(['PUT', 'DELETE'], '/:id/measurements/:pointId', rejectViewer, async context => {
      const { tenant } = context.var;
      const input =
        context.req.method === 'PUT' ? await context.req.json<Schema.ReferenceInput>() : null;
      const report = getReportWithStatus(tenant, context.req.param('id'), 'open');
      const point = findById(
        tenant.listPoints(report.systemId),
        'point',
        context.req.param('pointId'),
      );
      setReference(data, report, point.id, input);
      return context.json(recordTechnicianEdit(report));
    })
    .post('/:id/submit', rejectViewer, async context => {
      const visitTimes = JSON.parse((await context.req.text()) || '{}') as Schema.VisitTimes;
      const report = getReportWithStatus(context.var.tenant, context.req.param('id'), 'open');
      if (report.findings.trim() === '' && report.photos.length === 0) {
        throw createHttpError(
          422,
          'report_empty',
          `report "${report.id}" has no findings or photo`,
        );
      }
      const now = formatTimestamp();
      const arrivedAt = visitTimes.arrivedAt ?? report.firstEditedAt ?? now;
      const finishedAt = visitTimes.finishedAt ?? now;
      report.status = 'submitted';
      report.submittedBy = context.var.user.displayName;
      report.submittedAt = now;
      freezeMeasurements(data, report, arrivedAt, finishedAt);
      return context.json(markUpdated(report));
    });
}
