import { listEntries } from '../../database/outboxRepository';
import { countReports, listReports, listUnclosedReportIds } from '../../database/reportRepository';
import { readResponse, writeResponses } from '../../database/responseRepository';
import type { ReportFilter } from '../../networking/api';
import type { StatusCounts } from '../../networking/generated/api';
import { overlayReport, type LocalReport } from '../outbox/overlay';
import { getListRefreshTime } from './listRefreshTime';
import { refreshReports, storeReports } from './reportResource';
import type { Resource } from './resource';

export interface ReportListData {
  items: LocalReport[];
  hasMore: boolean;
  statusCounts: StatusCounts;
}

/** The phone stores every open report, including unsent ones, but only some finished ones. */
function mergeCounts(storedCounts: StatusCounts, serverCounts = storedCounts): StatusCounts {
  return {
    open: storedCounts.open,
    submitted: Math.max(storedCounts.submitted, serverCounts.submitted),
    closed: Math.max(storedCounts.closed, serverCounts.closed),
  };
}

export function getReportListResource(filter: ReportFilter): Resource<ReportListData> {
  const { systemId, type, status } = filter;
  const countsKey = ['reportCounts', systemId, type].join('/');
  return {
    key: ['reports', 'list', systemId ?? '', type ?? '', status ?? ''],
    readData: async (transaction, rowLimit) => {
      const serverCounts = await readResponse<StatusCounts>(transaction, countsKey);
      const refreshedAt = await getListRefreshTime(transaction, serverCounts);
      if (refreshedAt === null) return null;
      const reports = await listReports(transaction, filter, rowLimit + 1);
      const entries = await listEntries(transaction);
      const storedCounts = await countReports(transaction, { systemId, type });
      const data = {
        items: reports.slice(0, rowLimit).map(report => overlayReport(report, entries)),
        hasMore: reports.length > rowLimit,
        statusCounts: mergeCounts(storedCounts, serverCounts?.data),
      };
      return { data, refreshedAt };
    },
    refreshData: async (context, cursor) => {
      const { api, clock, database, queries } = context;
      const claimRow = context.createWriteGuard();
      const page = await api.listReports({ ...filter, cursor });
      const storedIdsInPageRange = await database.runTransaction(async transaction => {
        await storeReports(transaction, claimRow, page.items);
        await writeResponses(transaction, [
          {
            key: countsKey,
            systemId: systemId ?? null,
            data: page.statusCounts,
            refreshedAt: clock.getTime(),
          },
        ]);
        return listUnclosedReportIds(transaction, {
          ...filter,
          createdBefore: cursor === undefined ? undefined : page.items[0]?.createdAt,
          createdAfter: page.nextCursor === null ? undefined : page.items.at(-1)?.createdAt,
        });
      });
      await queries.publishStoredChange(['reports']);
      // A stored report that is missing from its page has changed its status or was deleted.
      await refreshReports(
        context,
        storedIdsInPageRange.filter(id => !page.items.some(report => report.id === id)),
      );
      return page;
    },
  };
}
