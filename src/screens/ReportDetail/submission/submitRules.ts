import type { StatusLineProps } from '../../../components/reports/StatusLine';
import type { LocalReport } from '../../../services/outbox/overlay';
import { hasSubmittableContent } from '../../../services/outbox/reportRules';
import { HOUR_MS } from '../../../utils/durations';
import { formatCount } from '../../../utils/numberFormat';
import { formatDuration } from '../../../utils/timeFormat';
import { hasFindingsConflict } from '../findings/findingsText';

/** A longer visit suggests a report that was written up on a later day. */
const MAX_USUAL_VISIT_MS = 12 * HOUR_MS;

const WARNING = { icon: 'triangle-exclamation', color: 'warning' } as const;

export function getSubmitError(report: LocalReport, hasUnsavedFindings: boolean): string | null {
  if (hasUnsavedFindings) return 'The findings are not saved yet';
  if (hasFindingsConflict(report)) return 'Choose which findings to keep first';
  return hasSubmittableContent(report) ? null : 'Add findings or a photo';
}

/** The first edit can lie in the future when the phone's clock was changed while offline. */
export function getDefaultArrivalTime(firstEditedAt: string | null, nowMs: number): number {
  return firstEditedAt === null ? nowMs : Math.min(Date.parse(firstEditedAt), nowMs);
}

/** The number of lines is independent of the times, so that a correction moves no button. */
export function listSubmitNotes(
  { checklist }: LocalReport,
  visitDurationMs: number,
  draftPhotoCount: number,
): StatusLineProps[] {
  const durationText = formatDuration(visitDurationMs);
  const notes: StatusLineProps[] = [
    visitDurationMs > MAX_USUAL_VISIT_MS
      ? { ...WARNING, text: `${durationText} on site. Is that right?` }
      : { icon: 'clock', text: `Time on site: ${durationText}` },
  ];
  const openItemCount = checklist.filter(item => !item.done).length;
  if (openItemCount > 0) {
    notes.push({ ...WARNING, text: `${formatCount(openItemCount, 'checklist item')} not ticked` });
  }
  if (draftPhotoCount > 0) {
    const countText = formatCount(draftPhotoCount, 'photo is', 'photos are');
    notes.push({ ...WARNING, text: `${countText} not attached and will not be submitted` });
  }
  return notes;
}
