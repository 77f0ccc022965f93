import { Hono } from 'hono';
import type * as Schema from '../../../src/networking/generated/api';
import { formatTimestamp } from '../../demo/time';
import { rejectViewer, type SessionEnvironment } from '../authentication';
import type { InMemoryData } from '../data';
import { findById, paginateRows } from '../http';
import { findSensorValue } from '../measurements';
import { computeReadingSeries } from '../readingSeries';
import type { Tenant } from '../tenant';

const SYNCED_FINISHED_REPORT_COUNT = 3;

function createSyncItem(tenant: Tenant, system: Schema.System): Schema.SyncItem {
  const reports = tenant.listReports(system.id);
  return {
    system,
    points: tenant.listPoints(system.id),
    documents: tenant.listDocuments(system.id),
    activeAlarms: tenant.listAlarms(system.id).filter(alarm => alarm.endedAt === null),
    reports: [
      ...reports.filter(report => report.status === 'open'),
      ...reports.filter(report => report.status !== 'open').slice(0, SYNCED_FINISHED_REPORT_COUNT),
    ],
  };
}

export function createSystemRoutes(data: InMemoryData) {
  return new Hono<SessionEnvironment>()
    .get('/sync', context => {
      const { tenant } = context.var;
      const page = paginateRows(tenant.listSystems(), data.pageSize, context.req.query('cursor'));
      const items = page.items.map(system => createSyncItem(tenant, system));
      return context.json({ ...page, items } satisfies Schema.SyncPage);
    })
    .get('/systems/:id', context =>
      context.json(context.var.tenant.getSystem(context.req.param('id'))),
    )
    .get('/systems/:id/sensor-values', context => {
      const { tenant } = context.var;
      const system = tenant.getSystem(context.req.param('id'));
      const items = tenant.listPoints(system.id).flatMap(point => {
        const sensorValue = findSensorValue(
          data,
          point,
          context.req.query('at') ?? formatTimestamp(),
        );
        return sensorValue ? [{ ...sensorValue, pointId: point.id }] : [];
      });
      return context.json({ items } satisfies Schema.SensorSnapshot);
    })
    .get('/points/:id/readings', context => {
      const point = findById(context.var.tenant.listPoints(), 'point', context.req.param('id'));
      const range = (context.req.query('range') ?? '24h') as Schema.ChartRange;
      return context.json(
        data.readingSeries.get(point.id) ?? computeReadingSeries(point, range, data.seedTimeMs),
      );
    })
    .get('/systems/:id/alarms', context => {
      const { tenant } = context.var;
      const { pointId, cursor } = context.req.query();
      const system = tenant.getSystem(context.req.param('id'));
      const alarms = tenant
        .listAlarms(system.id)
        .filter(alarm => !pointId || alarm.pointId === pointId);
      return context.json(paginateRows(alarms, data.pageSize, cursor) satisfies Schema.AlarmPage);
    })
    .post('/alarms/:id/acknowledge', rejectViewer, context => {
      const alarm = findById(context.var.tenant.listAlarms(), 'alarm', context.req.param('id'));
      alarm.acknowledgedBy ??= context.var.user.displayName;
      alarm.acknowledgedAt ??= formatTimestamp();
      return context.json(alarm);
    });
}
