import {
  describeEntries,
  explainFailures,
  listFailureCodes,
} from '../../components/reports/unsentWorkText';
import type { OutboxEntry } from '../../database/outboxRepository';
import { hasFailed, isBlocked, RETRIES_EXHAUSTED } from '../../services/outbox/ordering';
import type { LocalReport } from '../../services/outbox/overlay';
import { hasFindingsConflict } from './findings/findingsText';
import { formatReference } from './measurements/referenceText';

function describeReferenceEntry({ operation }: OutboxEntry): string | null {
  if (operation.type !== 'setReference') return null;
  const { measurement } = operation;
  const { pointName, reference } = measurement;
  return reference && `${pointName}, handheld: ${formatReference(reference.value, measurement)}`;
}

/**
 * Describes the entries that Discard would delete. Null when another part of the screen offers the
 * remedy: the photo grid retries uploads, and a findings conflict must be resolved first.
 */
export function getFailedWork(report: LocalReport) {
  const { unsentEntries } = report;
  const isOpen = report.status === 'open';
  const needsDecision = unsentEntries
    .filter(hasFailed)
    .some(
      ({ operation, failureCode }) =>
        !isOpen || operation.type !== 'addPhoto' || failureCode !== RETRIES_EXHAUSTED,
    );
  if (!needsDecision || hasFindingsConflict(report)) return null;

  const blockedEntries = unsentEntries.filter(entry => isBlocked(entry, unsentEntries));
  const blockedTypes = new Set(blockedEntries.map(entry => entry.operation.type));
  const findings = blockedTypes.has('editFindings') ? report.unsentFindings : null;
  return {
    ...explainFailures(isOpen ? listFailureCodes(unsentEntries) : ['report_not_open']),
    summary: describeEntries(blockedEntries),
    text: [findings, ...blockedEntries.map(describeReferenceEntry)].filter(Boolean).join('\n'),
    hasPhotos: blockedTypes.has('addPhoto'),
    isWholeReport: blockedTypes.has('createReport'),
  };
}
