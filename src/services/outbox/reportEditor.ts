import uuid from 'react-native-uuid';
import type { Transaction } from '../../database/database';
import type { Operation } from '../../database/operations';
import { deleteEntries, listEntries } from '../../database/outboxRepository';
import { readReport, recordFirstEdit, writeReports } from '../../database/reportRepository';
import type { ChecklistItem, Measurement, VisitTimes } from '../../networking/generated/api';
import { assertFreeSpace, replaceFile } from '../../utils/files';
import { deleteUnreferencedPhotoFiles, getPhotoPaths } from '../photos/photoFiles';
import type { SessionContext } from '../session/sessionContext';
import { enqueueEntry } from './enqueue';
import { buildNewReport, type NewReportOptions } from './newReport';
import type { Outbox } from './outbox';
import { overlayReport } from './overlay';

interface NewPhoto {
  /** A JPEG within the size limit. The file is moved. */
  path: string;
  caption: string | null;
  takenAt: string;
}

/** A technician's changes to reports. Each function resolves once the change is on disk. */
export function createReportEditor(context: SessionContext, outbox: Outbox) {
  const { clock, device, directories, userStore } = context;

  async function enqueueOperation(
    transaction: Transaction,
    reportId: string,
    operation: Operation,
  ) {
    const report = await readReport(transaction, reportId);
    if (!report) throw new Error(`report "${reportId}" is not stored`);
    await recordFirstEdit(transaction, reportId, clock.getTimestamp());
    await enqueueEntry(transaction, { systemId: report.systemId, subjectId: reportId, operation });
  }

  function saveOperation(reportId: string, operation: Operation): Promise<void> {
    return outbox.changeEntries(transaction => enqueueOperation(transaction, reportId, operation));
  }

  /** Resolves with the new report's id. */
  async function startReport(options: NewReportOptions): Promise<string> {
    const { request, report } = buildNewReport(options, userStore.getState(), clock.getTimestamp());
    await outbox.changeEntries(async transaction => {
      await writeReports(transaction, [report]);
      await enqueueOperation(transaction, report.id, { type: 'createReport', report: request });
    });
    return report.id;
  }

  /** `previousFindings` is the text that the user saw before this edit. */
  function editFindings(
    reportId: string,
    findings: string,
    previousFindings: string,
  ): Promise<void> {
    outbox.debounceSubject(reportId);
    return saveOperation(reportId, { type: 'editFindings', findings, previousFindings });
  }

  /** Replaces the unsent findings with `findings`, which the user chose knowing `serverFindings`. */
  function resolveFindingsConflict(
    reportId: string,
    findings: string,
    serverFindings: string,
  ): Promise<void> {
    return outbox.changeEntries(async transaction => {
      const entries = await listEntries(transaction, reportId);
      await deleteEntries(
        transaction,
        entries.filter(entry => entry.operation.type === 'editFindings'),
      );
      if (findings === serverFindings) return;
      await enqueueOperation(transaction, reportId, {
        type: 'editFindings',
        findings,
        previousFindings: serverFindings,
      });
    });
  }

  /** Ignores an unchanged `item`: the outbox cancels two opposite writes, so each must be a change. */
  function setChecklistItem(reportId: string, item: ChecklistItem): Promise<void> {
    return outbox.changeEntries(async transaction => {
      const report = await readReport(transaction, reportId);
      const entries = await listEntries(transaction, reportId);
      const checklist = report ? overlayReport(report, entries).checklist : [];
      if (checklist.some(({ label, done }) => label === item.label && done === item.done)) return;
      await enqueueOperation(transaction, reportId, { type: 'setChecklistItem', item });
    });
  }

  /** `onEnqueued` runs in the transaction that queues the photo. */
  async function addPhoto(
    reportId: string,
    { path, caption, takenAt }: NewPhoto,
    onEnqueued?: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    await assertFreeSpace(device.fileSystem, 0);
    const photoId = uuid.v4();
    await outbox.changeEntries(async transaction => {
      await enqueueOperation(transaction, reportId, {
        type: 'addPhoto',
        photoId,
        caption,
        takenAt,
      });
      await onEnqueued?.(transaction);
      await replaceFile(
        device.fileSystem,
        path,
        getPhotoPaths(directories, { id: photoId, reportId }).queued,
      );
    });
  }

  async function removePhoto(reportId: string, photoId: string): Promise<void> {
    await saveOperation(reportId, { type: 'removePhoto', photoId });
    await deleteUnreferencedPhotoFiles(context);
  }

  /** Makes the report editable again, unless its Submit may already have reached the server. */
  function withdrawSubmit(reportId: string): Promise<void> {
    return outbox.changeEntries(async transaction => {
      const entries = await listEntries(transaction, reportId);
      await deleteEntries(
        transaction,
        entries.filter(entry => entry.operation.type === 'submitReport' && !entry.isAttempted),
      );
    });
  }

  return {
    startReport,
    editFindings,
    resolveFindingsConflict,
    setChecklistItem,
    addPhoto,
    removePhoto,
    withdrawSubmit,
    deleteReport: (reportId: string) => saveOperation(reportId, { type: 'deleteReport' }),
    /** A `measurement` whose `reference` is null removes the stored one. */
    setReference: (reportId: string, measurement: Measurement) =>
      saveOperation(reportId, { type: 'setReference', measurement }),
    submitReport: (reportId: string, times: VisitTimes) =>
      saveOperation(reportId, { type: 'submitReport', times }),
  };
}
