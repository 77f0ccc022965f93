import { hasFailed } from '../../services/outbox/ordering';
import type { LocalReport } from '../../services/outbox/overlay';
import { formatCount } from '../../utils/numberFormat';
import { formatDate } from '../../utils/timeFormat';
import { getReportBadge, REPORT_TYPE_APPEARANCE } from './reportAppearance';

function describePhotos({ photos }: LocalReport): string {
  const waitingCount = photos.filter(photo => photo.uploadState !== 'uploaded').length;
  if (waitingCount > 0) return `${formatCount(waitingCount, 'photo')} waiting`;
  return photos.length === 0 ? 'no photos' : formatCount(photos.length, 'photo');
}

/** `fraction` is null for a report without a checklist. */
export function getReportProgress(report: LocalReport) {
  const itemCount = report.checklist.length;
  const doneCount = report.checklist.filter(item => item.done).length;
  const checklistText = itemCount === 0 ? 'No checklist' : `${doneCount} of ${itemCount} done`;
  return {
    fraction: itemCount === 0 ? null : doneCount / itemCount,
    text: `${checklistText} · ${describePhotos(report)}`,
  };
}

export function getReportCardModel(report: LocalReport) {
  const { label, icon } = REPORT_TYPE_APPEARANCE[report.type];
  const badge = getReportBadge(report);
  const caption = `${label} · ${formatDate(report.createdAt)}`;
  const progress = report.status === 'open' ? getReportProgress(report) : null;
  const failureText = report.unsentEntries.some(hasFailed) ? 'Some work could not be sent' : null;
  const spokenParts = [report.title, badge.label, report.systemName, caption, progress?.text];
  const accessibleName = [...spokenParts, failureText].filter(Boolean).join(', ');
  return { icon, badge, caption, progress, failureText, accessibleName };
}
