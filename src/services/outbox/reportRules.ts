import type { User } from '../../networking/generated/api';
import type { LocalReport } from './overlay';

export const MAX_PHOTO_COUNT = 50;
export const MAX_PHOTO_BYTES = 8_000_000;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_FINDINGS_LENGTH = 20_000;

/** The server refuses NUL and unpaired surrogates, which pasted text can contain. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(/([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g, '$1');
}

export function canEditReport(report: LocalReport, user: User): boolean {
  return user.role === 'technician' && report.status === 'open' && !report.isSubmitQueued;
}

export function hasSubmittableContent(report: Pick<LocalReport, 'findings' | 'photos'>): boolean {
  return report.photos.length > 0 || report.findings.trim() !== '';
}

/** Only its creator deletes a report, while it is open and empty. */
export function canDeleteReport(report: LocalReport, user: User): boolean {
  return (
    canEditReport(report, user) &&
    report.createdByUserId === user.id &&
    !hasSubmittableContent(report) &&
    report.measurements.length === 0 &&
    report.checklist.every(item => !item.done)
  );
}
