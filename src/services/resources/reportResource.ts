import type { Transaction } from '../../database/database';
import { listEntries } from '../../database/outboxRepository';
import { deleteReport, readReport, writeReports } from '../../database/reportRepository';
import { lastSyncTimeSetting } from '../../database/settingsRepository';
import { isNotFoundError } from '../../networking/errors';
import type { Report } from '../../networking/generated/api';
import { overlayReport, type LocalReport } from '../outbox/overlay';
import type { SessionContext } from '../session/sessionContext';
import type { Resource } from './resource';
import type { WriteGuard } from './writeGuard';

export function storeReports(transaction: Transaction, claimRow: WriteGuard, reports: Report[]) {
  return writeReports(
    transaction,
    reports.filter(report => claimRow('reports', report.id)),
  );
}

export async function readLocalReport(
  transaction: Transaction,
  reportId: string,
): Promise<LocalReport | null> {
  const report = await readReport(transaction, reportId);
  return report && overlayReport(report, await listEntries(transaction, reportId));
}

/** A report that the server does not have is deleted, unless it has outbox entries. */
async function refreshReport(context: SessionContext, reportId: string): Promise<void> {
  const { api, database, queries } = context;
  const claimRow = context.createWriteGuard();
  try {
    const report = await api.getReport(reportId);
    await database.runTransaction(transaction => storeReports(transaction, claimRow, [report]));
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
    const isDeleted = await database.runTransaction(async transaction => {
      const entries = await listEntries(transaction, reportId);
      if (entries.length > 0 || !claimRow('reports', reportId)) return false;
      await deleteReport(transaction, reportId);
      return true;
    });
    if (isDeleted) throw error;
  } finally {
    await queries.publishStoredChange(['reports']);
  }
}

/** Refreshes reports one by one, and accepts that some no longer exist. */
export async function refreshReports(context: SessionContext, reportIds: string[]): Promise<void> {
  for (const reportId of reportIds) {
    await refreshReport(context, reportId).catch((error: unknown) => {
      if (!isNotFoundError(error)) throw error;
    });
  }
}

export function getReportResource(reportId: string): Resource<LocalReport> {
  return {
    key: ['reports', 'detail', reportId],
    readData: async transaction => {
      const report = await readLocalReport(transaction, reportId);
      if (!report) return null;
      const lastSyncTime = (await lastSyncTimeSetting.readValue(transaction)) ?? 0;
      return { data: report, refreshedAt: Math.max(lastSyncTime, Date.parse(report.updatedAt)) };
    },
    refreshData: context => refreshReport(context, reportId),
  };
}
