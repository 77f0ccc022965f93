import type { Transaction } from '../../database/database';
import { listUnclosedReportIds } from '../../database/reportRepository';
import { lastSyncTimeSetting } from '../../database/settingsRepository';
import { deleteUnlistedSystems } from '../../database/systemRemoval';
import type { PhotoIdentity } from '../../networking/api';
import type { SyncItem } from '../../networking/generated/api';
import { listDraftPhotos } from '../photos/draftRecords';
import { deleteUnreferencedPhotoFiles, downloadThumbnails } from '../photos/photoFiles';
import { deleteEndedAlarms, storeAlarms } from '../resources/alarmResources';
import { refreshReports, storeReports } from '../resources/reportResource';
import { storeResponses } from '../resources/responseResource';
import {
  getDocumentListResource,
  getPointListResource,
  getSystemListResource,
  getSystemResource,
} from '../resources/systemResources';
import type { WriteGuard } from '../resources/writeGuard';
import type { SessionContext } from '../session/sessionContext';
import { refreshCurrentUser } from './currentUser';

async function storeSyncItems(
  transaction: Transaction,
  claimRow: WriteGuard,
  items: SyncItem[],
  refreshedAt: number,
) {
  const responseRows = items.flatMap(({ system, points, documents }) => [
    getSystemResource(system.id).createRow(system, refreshedAt),
    getPointListResource(system.id).createRow(points, refreshedAt),
    getDocumentListResource(system.id).createRow(documents, refreshedAt),
  ]);
  await storeResponses(transaction, claimRow, responseRows);
  await storeReports(
    transaction,
    claimRow,
    items.flatMap(item => item.reports),
  );

  const systemIds = items.map(item => item.system.id);
  const activeAlarms = items.flatMap(item => item.activeAlarms);
  await storeAlarms(transaction, claimRow, activeAlarms);
  await deleteEndedAlarms(transaction, claimRow, { systemIds }, activeAlarms);
}

async function storeAllPages(context: SessionContext) {
  const { api, clock, database } = context;
  const reportIds = new Set<string>();
  const openReportPhotos: PhotoIdentity[] = [];
  let cursor: string | undefined;
  do {
    const claimRow = context.createWriteGuard();
    const { items, nextCursor } = await api.getSyncPage(cursor);
    await database.runTransaction(transaction =>
      storeSyncItems(transaction, claimRow, items, clock.getTime()),
    );
    for (const report of items.flatMap(item => item.reports)) {
      reportIds.add(report.id);
      if (report.status === 'open') openReportPhotos.push(...report.photos);
    }
    cursor = nextCursor ?? undefined;
  } while (cursor !== undefined);
  return { reportIds, openReportPhotos };
}

/** Stores everything that must be readable offline. Nothing is removed unless every page arrived. */
export async function runFullSync(context: SessionContext): Promise<void> {
  const { clock, database, queries } = context;
  await refreshCurrentUser(context);
  const { reportIds, openReportPhotos } = await storeAllPages(context);

  // Fetched after the pages, so that a system added in the meantime is not removed.
  const systemListResource = getSystemListResource();
  await systemListResource.refreshData(context);
  const storedOpenReportIds = await database.runTransaction(async transaction => {
    const systemList = await systemListResource.readData(transaction);
    if (systemList) {
      const systemIds = systemList.data.map(system => system.id);
      const reportIdsWithDrafts = (await listDraftPhotos(transaction)).map(draft => draft.reportId);
      await deleteUnlistedSystems(transaction, systemIds, reportIdsWithDrafts);
    }
    await lastSyncTimeSetting.writeValue(transaction, clock.getTime());
    return listUnclosedReportIds(transaction, { status: 'open' });
  });
  await queries.publishStoredChange();
  // A report on screen may have been removed with its archived system, and is still served.
  void queries.requestRefresh(['reports', 'detail']);

  await refreshReports(
    context,
    storedOpenReportIds.filter(id => !reportIds.has(id)),
  );
  await deleteUnreferencedPhotoFiles(context);
  await downloadThumbnails(context, openReportPhotos);
}
