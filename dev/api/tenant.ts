import type * as Schema from '../../src/networking/generated/api';
import type { InMemoryData } from './data';
import { findById } from './http';

export type Tenant = ReturnType<typeof createTenant>;

function compareNewestFirst(left: { createdAt: string }, right: { createdAt: string }): number {
  return Date.parse(right.createdAt) - Date.parse(left.createdAt);
}

function compareAlarms(left: Schema.Alarm, right: Schema.Alarm): number {
  return (
    Number(right.endedAt === null) - Number(left.endedAt === null) ||
    Date.parse(right.startedAt) - Date.parse(left.startedAt)
  );
}

/** Queries over the rows of one organization, in the order that the API lists them. */
export function createTenant(data: InMemoryData, orgId: string) {
  function selectRows<Row extends { systemId: string }>(rows: Row[], systemId?: string): Row[] {
    const systemIds = new Set(
      data.systems.filter(system => system.orgId === orgId).map(({ id }) => id),
    );
    return rows.filter(
      row => systemIds.has(row.systemId) && (!systemId || row.systemId === systemId),
    );
  }

  function listSystems(): Schema.System[] {
    const openReports = data.reports.filter(report => report.status === 'open');
    return data.systems
      .filter(system => system.orgId === orgId)
      .map(system => ({
        ...system,
        openReportCount: openReports.filter(report => report.systemId === system.id).length,
      }));
  }

  return {
    listSystems,
    listPoints: (systemId?: string) => selectRows(data.points, systemId),
    listAlarms: (systemId?: string) => selectRows(data.alarms, systemId).sort(compareAlarms),
    listDocuments: (systemId?: string) =>
      selectRows(data.documents, systemId).sort(compareNewestFirst),
    listReports: (systemId?: string) => selectRows(data.reports, systemId).sort(compareNewestFirst),
    listEvents: (offset: number) => selectRows(data.events.slice(offset)),
    getSystem: (id: string) => findById(listSystems(), 'system', id),
    getReport: (id: string) => findById(selectRows(data.reports), 'report', id),
  };
}
