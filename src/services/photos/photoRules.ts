import type { User } from '../../networking/generated/api';
import { RETRIES_EXHAUSTED } from '../outbox/ordering';
import type { LocalPhoto, LocalReport } from '../outbox/overlay';
import {
  canEditReport,
  MAX_CAPTION_LENGTH,
  MAX_PHOTO_COUNT,
  removeInvalidCharacters,
} from '../outbox/reportRules';

export const MAX_BURST_COUNT = 10;

/** How many more photos `user` can attach. */
export function getPhotoCapacity(report: LocalReport | null | undefined, user: User): number {
  if (!report || !canEditReport(report, user)) return 0;
  return Math.max(MAX_PHOTO_COUNT - report.photos.length, 0);
}

/** A failed photo is always removable, because it blocks a queued Submit. */
export function canRemovePhoto(report: LocalReport, photo: LocalPhoto, user: User): boolean {
  return canEditReport(report, user) || photo.uploadState === 'failed';
}

/** Counts the failed uploads that the server did not refuse. */
export function countRetryableUploads({ unsentEntries }: LocalReport): number {
  return unsentEntries.filter(
    ({ operation, failureCode }) =>
      operation.type === 'addPhoto' && failureCode === RETRIES_EXHAUSTED,
  ).length;
}

/** One line of at most `MAX_CAPTION_LENGTH` UTF-16 units, without half of a surrogate pair. */
export function limitCaption(text: string): string {
  return removeInvalidCharacters(text.replace(/\p{Cc}+/gu, ' ').slice(0, MAX_CAPTION_LENGTH));
}
