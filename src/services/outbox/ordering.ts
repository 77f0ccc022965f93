import type { Operation } from '../../database/operations';
import type { OutboxEntry } from '../../database/outboxRepository';

/** The `failureCode` of an entry that the server never refused, and may have applied. */
export const RETRIES_EXHAUSTED = 'retries_exhausted';

export function hasFailed(entry: OutboxEntry): boolean {
  return entry.failureCode !== null;
}

export function isRejected(entry: OutboxEntry): boolean {
  return hasFailed(entry) && entry.failureCode !== RETRIES_EXHAUSTED;
}

function getTarget(operation: Operation): string {
  switch (operation.type) {
    case 'setChecklistItem':
      return `checklist/${operation.item.label}`;
    case 'addPhoto':
    case 'removePhoto':
      return `photo/${operation.photoId}`;
    case 'setReference':
      return `reference/${operation.measurement.pointId}`;
    default:
      return operation.type;
  }
}

/** Whether two operations on one subject change the same part of it. */
export function haveSameTarget(first: Operation, second: Operation): boolean {
  return getTarget(first) === getTarget(second);
}

/** The server accepts no write after one of these, so it is always sent last. */
function isFinalOperation({ type }: Operation): boolean {
  return type === 'submitReport' || type === 'deleteReport';
}

/** Whether `entry` cannot be sent until the user retries or discards a failed entry. */
export function isBlocked(entry: OutboxEntry, subjectEntries: OutboxEntry[]): boolean {
  return subjectEntries
    .filter(hasFailed)
    .some(
      ({ operation }) =>
        operation.type === 'createReport' ||
        isFinalOperation(entry.operation) ||
        haveSameTarget(operation, entry.operation),
    );
}

/** The next entry of each subject. Photos come last, so that they do not delay other subjects. */
export function selectSendableEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const subjectIds = new Set(entries.map(entry => entry.subjectId));
  const nextEntries = [...subjectIds].flatMap(subjectId => {
    const subjectEntries = entries.filter(entry => entry.subjectId === subjectId);
    const candidates = subjectEntries.filter(entry => !isBlocked(entry, subjectEntries));
    return candidates.find(entry => !isFinalOperation(entry.operation)) ?? candidates.slice(0, 1);
  });
  return [
    ...nextEntries.filter(entry => entry.operation.type !== 'addPhoto'),
    ...nextEntries.filter(entry => entry.operation.type === 'addPhoto'),
  ];
}
