import type { Transaction } from '../../database/database';
import type { OutboxEntry } from '../../database/outboxRepository';
import { deleteReport, readReport } from '../../database/reportRepository';
import { ApiError } from '../../networking/errors';
import type { Report, ReportPhoto } from '../../networking/generated/api';
import { getPhotoPaths } from '../photos/photoFiles';
import { storeAlarms } from '../resources/alarmResources';
import { storeReports } from '../resources/reportResource';
import type { WriteGuard } from '../resources/writeGuard';
import type { SessionContext } from '../session/sessionContext';

/** Applies the server's answer to the stored data, in the transaction that deletes the entry. */
export type ResultWriter = (transaction: Transaction, claimRow: WriteGuard) => Promise<void>;

/** A refresh can store a later version of the report while a write's response is in transit. */
function createReportWriter(report: Report): ResultWriter {
  return async (transaction, claimRow) => {
    const storedReport = await readReport(transaction, report.id);
    if (storedReport && Date.parse(storedReport.updatedAt) > Date.parse(report.updatedAt)) return;
    await storeReports(transaction, claimRow, [report]);
  };
}

function createPhotoWriter(
  reportId: string,
  updatePhotos: (photos: ReportPhoto[]) => ReportPhoto[],
): ResultWriter {
  return async (transaction, claimRow) => {
    const report = await readReport(transaction, reportId);
    if (!report) return;
    await storeReports(transaction, claimRow, [{ ...report, photos: updatePhotos(report.photos) }]);
  };
}

/** Deleting something that the server does not have is a success. */
async function acceptMissingRow(deletion: Promise<void>, notFoundCode: string): Promise<void> {
  await deletion.catch((error: unknown) => {
    if (!(error instanceof ApiError && error.code === notFoundCode)) throw error;
  });
}

export async function sendEntry(
  context: SessionContext,
  { id: entryId, subjectId, operation }: OutboxEntry,
  onUploadProgress: (photoId: string, fraction: number) => void,
): Promise<ResultWriter> {
  const api = context.api.createWriter(entryId);
  switch (operation.type) {
    case 'createReport': {
      const report = await api.createReport(operation.report);
      return (transaction, claimRow) => storeReports(transaction, claimRow, [report]);
    }
    case 'editFindings': {
      const { findings, previousFindings } = operation;
      // An edit that was undone would only conflict with another user's.
      if (findings === previousFindings) return () => Promise.resolve();
      return createReportWriter(await api.updateReport(subjectId, { findings, previousFindings }));
    }
    case 'setChecklistItem':
      return createReportWriter(await api.updateReport(subjectId, { checklist: [operation.item] }));
    case 'setReference': {
      const { pointId, reference } = operation.measurement;
      if (!reference) return createReportWriter(await api.deleteReference(subjectId, pointId));
      const { value, measuredAt } = reference;
      return createReportWriter(await api.putReference(subjectId, pointId, { value, measuredAt }));
    }
    case 'submitReport':
      return createReportWriter(await api.submitReport(subjectId, operation.times));
    case 'addPhoto': {
      const { photoId: id, takenAt, caption } = operation;
      const path = getPhotoPaths(context.directories, { id, reportId: subjectId }).queued;
      const file = context.device.fileSystem.createUploadPart(path, `${id}.jpg`, 'image/jpeg');
      const upload = { id, takenAt, caption: caption ?? undefined, file };
      const newPhoto = await api.addPhoto(subjectId, upload, fraction =>
        onUploadProgress(id, fraction),
      );
      return createPhotoWriter(subjectId, photos =>
        photos.some(photo => photo.id === id) ? photos : [...photos, newPhoto],
      );
    }
    case 'removePhoto': {
      const { photoId: id } = operation;
      await acceptMissingRow(api.removePhoto({ id, reportId: subjectId }), 'photo_not_found');
      return createPhotoWriter(subjectId, photos => photos.filter(photo => photo.id !== id));
    }
    case 'deleteReport':
      await acceptMissingRow(api.deleteReport(subjectId), 'report_not_found');
      return async (transaction, claimRow) => {
        claimRow('reports', subjectId);
        await deleteReport(transaction, subjectId);
      };
    case 'acknowledgeAlarm': {
      const alarm = await api.acknowledgeAlarm(subjectId);
      return (transaction, claimRow) => storeAlarms(transaction, claimRow, [alarm]);
    }
  }
}
