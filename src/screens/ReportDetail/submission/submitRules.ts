import type { LocalReport } from '../../../services/outbox/overlay';
import { hasSubmittableContent } from '../../../services/outbox/reportRules';
import { HOUR_MS } from '../../../utils/durations';
import { formatCount } from '../../../utils/numberFormat';
import { formatDuration } from '../../../utils/timeFormat';
import { hasFindingsConflict } from '../findings/findingsText';

/** A longer visit suggests a report that was written up on a later day. */
const MAX_USUAL_VISIT_MS = 12 * HOUR_MS;

export function getSubmitError(report: LocalReport, hasUnsavedFindings: boolean): string | null {
  if (hasUnsavedFindings) return 'The findings are not saved yet';
  if (hasFindingsConflict(report)) return 'Choose which findings to keep first';
  return hasSubmittableContent(report) ? null : 'Add findings or a photo';
}

/** The first edit can lie in the future when the phone's clock was changed while offline. */
export function getDefaultArrivalTime(firstEditedAt: string | null, nowMs: number): number {
  return firstEditedAt === null ? nowMs : Math.min(Date.parse(firstEditedAt), nowMs);
}

export function listSubmitWarnings({ checklist }: LocalReport, visitDurationMs: number): string[] {
  const warnings = [];
  if (visitDurationMs > MAX_USUAL_VISIT_MS) {
    warnings.push(`This visit lasted ${formatDuration(visitDurationMs)}. Check both times.`);
  }
  const openCount = checklist.filter(item => !item.done).length;
  if (openCount > 0) {
    warnings.push(
      `${formatCount(openCount, 'checklist item is', 'checklist items are')} not ticked.`,
    );
  }
  return warnings;
}
