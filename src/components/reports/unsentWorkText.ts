import type { Operation } from '../../database/operations';
import type { OutboxEntry } from '../../database/outboxRepository';
import { RETRIES_EXHAUSTED } from '../../services/outbox/ordering';
import { MAX_PHOTO_COUNT } from '../../services/outbox/reportRules';
import { formatCount } from '../../utils/numberFormat';

const OPERATION_TEXTS: Record<Operation['type'], (count: number) => string> = {
  createReport: () => 'new report',
  editFindings: () => 'findings',
  setChecklistItem: count => formatCount(count, 'checklist item'),
  setReference: count => formatCount(count, 'handheld value'),
  addPhoto: count => formatCount(count, 'photo'),
  removePhoto: count => formatCount(count, 'photo removal'),
  submitReport: () => 'submission',
  deleteReport: () => 'request to discard',
  acknowledgeAlarm: () => 'acknowledgement',
};

/** The server would refuse the same entry again. */
const PERMANENT_REASONS: Record<string, string> = {
  report_not_open: 'This report was submitted elsewhere before your changes arrived.',
  report_not_found: 'This report has been removed.',
  report_empty: 'The report had no findings or photo when it was submitted.',
  report_not_empty: 'Someone has added to this report, so it was kept.',
  not_report_creator: 'Only the person who started this report can discard it.',
  report_id_conflict: 'This report belongs to another system.',
  findings_conflict: 'Someone else has changed the findings too.',
  checklist_item_not_found: 'An item you changed is no longer on the checklist.',
  point_not_found: 'A point you measured has been removed.',
  system_not_found: 'This system is no longer in your account.',
  alarm_not_found: 'The alarm no longer exists.',
  alarm_id_conflict: 'The alarm belongs to another system.',
  invalid_visit_times: 'The visit’s finish time is in the future. Discard this and submit again.',
  file_too_large: 'A photo is too large.',
  unsupported_file_type: 'A photo is damaged and cannot be read.',
};

const RETRYABLE_REASONS: Record<string, string> = {
  [RETRIES_EXHAUSTED]: 'The server had a problem. Try again in a moment.',
  role_forbidden: 'Your account can no longer make changes. Ask your administrator, then retry.',
  photo_limit_reached: `The report already has ${MAX_PHOTO_COUNT} photos. Remove one, then retry.`,
};

/** "findings, 2 checklist items, 3 photos". */
export function describeEntries(entries: OutboxEntry[]): string {
  return Object.entries(OPERATION_TEXTS)
    .flatMap(([type, describeCount]) => {
      const entryCount = entries.filter(entry => entry.operation.type === type).length;
      return entryCount === 0 ? [] : describeCount(entryCount);
    })
    .join(', ');
}

export function listFailureCodes(entries: OutboxEntry[]): string[] {
  return entries.flatMap(entry => entry.failureCode ?? []);
}

export function explainFailures(failureCodes: string[]) {
  const reasons = failureCodes.map(
    code => PERMANENT_REASONS[code] ?? RETRYABLE_REASONS[code] ?? 'The server did not accept this.',
  );
  return {
    reason: [...new Set(reasons)].join(' '),
    canRetry: failureCodes.some(code => PERMANENT_REASONS[code] === undefined),
  };
}
