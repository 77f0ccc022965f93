import type { OutboxEntry } from '../../database/outboxRepository';
import type { Alarm, Report, ReportPhoto } from '../../networking/generated/api';
import { hasFailed } from './ordering';

export interface LocalPhoto extends Pick<ReportPhoto, 'id' | 'reportId' | 'caption' | 'takenAt'> {
  uploadState: 'pending' | 'uploaded' | 'failed';
}

/** A report as the user sees it: the server's copy with this phone's unsent writes applied. */
export interface LocalReport extends Omit<Report, 'photos'> {
  photos: LocalPhoto[];
  serverFindings: string;
  unsentFindings: string | null;
  isSubmitQueued: boolean;
  unsentEntries: OutboxEntry[];
}

export interface LocalAlarm extends Alarm {
  isAcknowledgementQueued: boolean;
}

function applyEntry(report: LocalReport, entry: OutboxEntry): LocalReport {
  const { operation } = entry;
  switch (operation.type) {
    case 'editFindings':
      return { ...report, findings: operation.findings, unsentFindings: operation.findings };
    case 'setChecklistItem': {
      const checklist = report.checklist.map(item =>
        item.label === operation.item.label ? operation.item : item,
      );
      return { ...report, checklist };
    }
    case 'addPhoto': {
      const { photoId: id, caption, takenAt } = operation;
      if (report.photos.some(photo => photo.id === id)) return report;
      const uploadState = hasFailed(entry) ? 'failed' : 'pending';
      return {
        ...report,
        photos: [...report.photos, { id, reportId: report.id, caption, takenAt, uploadState }],
      };
    }
    case 'removePhoto':
      if (hasFailed(entry)) return report;
      return { ...report, photos: report.photos.filter(photo => photo.id !== operation.photoId) };
    case 'setReference': {
      const { measurement } = operation;
      const others = report.measurements.filter(({ pointId }) => pointId !== measurement.pointId);
      return { ...report, measurements: measurement.reference ? [...others, measurement] : others };
    }
    case 'submitReport':
      return hasFailed(entry) ? report : { ...report, ...operation.times, isSubmitQueued: true };
    default:
      return report;
  }
}

export function overlayReport(report: Report, entries: OutboxEntry[]): LocalReport {
  const unsentEntries = entries.filter(entry => entry.subjectId === report.id);
  const serverCopy = {
    ...report,
    serverFindings: report.findings,
    unsentFindings: null,
    isSubmitQueued: false,
    unsentEntries,
  };
  const editedCopy = unsentEntries.reduce<LocalReport>(applyEntry, serverCopy);
  const photos = [...editedCopy.photos].sort(
    (first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt),
  );
  if (report.status === 'open') return { ...editedCopy, photos };
  // A finished report shows what it really contains. Unsent text and photos stay visible beside it.
  return { ...serverCopy, unsentFindings: editedCopy.unsentFindings, photos };
}

export function overlayAlarm(alarm: Alarm, entries: OutboxEntry[]): LocalAlarm {
  const operation = entries.find(
    entry => entry.subjectId === alarm.id && !hasFailed(entry),
  )?.operation;
  if (operation?.type !== 'acknowledgeAlarm' || alarm.acknowledgedAt !== null) {
    return { ...alarm, isAcknowledgementQueued: false };
  }
  const { acknowledgedBy, acknowledgedAt } = operation;
  return { ...alarm, acknowledgedBy, acknowledgedAt, isAcknowledgementQueued: true };
}
