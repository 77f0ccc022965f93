import { PHOTO_LIMIT_MESSAGE } from '../../components/photos/photoText';
import type { User } from '../../networking/generated/api';
import type { LocalReport } from '../../services/outbox/overlay';
import { canEditReport } from '../../services/outbox/reportRules';
import type { DraftActivity, DraftFailure } from '../../services/photos/draftActivity';
import { getPhotoCapacity, MAX_BURST_COUNT } from '../../services/photos/photoRules';
import { formatCount } from '../../utils/numberFormat';

export function describeFailure(failure: DraftFailure): string {
  switch (failure.type) {
    case 'skippedFiles':
      return `Left out ${formatCount(failure.count, 'file')} that this phone cannot read.`;
    case 'storageFull':
      return 'Storage is full. Free up space on this phone, then try again. Your photos are kept.';
    case 'undecodable':
      return 'This photo cannot be read. Delete it to attach the others.';
    case 'capture':
    case 'burst':
      return 'Could not take the photo. Try again.';
    case 'import':
      return 'Could not get photos from your library. Try again.';
    case 'attach':
      return 'Could not attach these photos. They are kept, so try again.';
    case 'edit':
      return 'Could not save that change. Try again.';
  }
}

/** Why some of `draftCount` photos cannot be attached, or null when all can. */
export function describeRestriction(
  report: LocalReport | undefined,
  user: User,
  draftCount: number,
): string | null {
  const shareHint = 'You can still share your photos.';
  if (!report) return `This report is no longer available. ${shareHint}`;
  if (report.status !== 'open') return `This report has been ${report.status}. ${shareHint}`;
  if (!canEditReport(report, user)) return `This report can no longer be changed. ${shareHint}`;
  const excessCount = draftCount - getPhotoCapacity(report, user);
  if (excessCount <= 0) return null;
  return `${PHOTO_LIMIT_MESSAGE} ${formatCount(excessCount, 'photo')} will stay on this phone.`;
}

export function describeProgress({ type, completedCount, totalCount }: DraftActivity): string {
  const verb = type === 'attach' ? 'Attaching' : 'Preparing';
  if (totalCount === 0) return `${verb} photos`;
  return `${verb} ${Math.min(completedCount + 1, totalCount)} of ${totalCount}`;
}

export function getShutterHint(remainingCount: number): string {
  if (remainingCount <= 0) return 'This report takes no more photos';
  if (remainingCount < MAX_BURST_COUNT) return `Tap or hold · room for ${remainingCount} more`;
  return 'Tap for a photo, hold for a burst';
}
