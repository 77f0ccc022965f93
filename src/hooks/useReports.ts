import { countReports } from '../database/reportRepository';
import type { ReportFilter } from '../networking/api';
import { readUnsentWork, type UnsentWork } from '../services/outbox/unsentWork';
import { readUnsentSubjects } from '../services/outbox/unsentSubjects';
import { getReportListResource } from '../services/resources/reportListResource';
import { getReportResource } from '../services/resources/reportResource';
import { getSensorSnapshotResource } from '../services/resources/systemResources';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery } from './usePagedQuery';
import { useStoredQuery, type RefreshOptions } from './useStoredQuery';

const REPORT_PAGE_SIZE = 25;

export function useReports(filter: ReportFilter, options?: RefreshOptions) {
  return usePagedQuery(getReportListResource(filter), REPORT_PAGE_SIZE, options);
}

export function useReport(reportId: string, options?: RefreshOptions) {
  return useStoredQuery(getReportResource(reportId), options);
}

export function useOpenReportCount(): number {
  const query = useDatabaseQuery(['reports', 'openCount'], transaction =>
    countReports(transaction, { status: 'open' }),
  );
  return query.data?.open ?? 0;
}

/** Undefined until the outbox has been read. */
export function useUnsentWork(): UnsentWork | undefined {
  return useDatabaseQuery(['reports', 'unsentWork'], readUnsentWork).data;
}

export function useUnsentSubjects() {
  return useDatabaseQuery(['reports', 'unsentSubjects'], readUnsentSubjects).data;
}

/** Undefined while `time` is null, and until the server has answered for it once. */
export function useSensorSnapshot(systemId: string, time: string | null) {
  const resource = getSensorSnapshotResource(systemId, time);
  return useStoredQuery(resource, { isRefreshEnabled: time !== null }).data;
}
