import { MAX_PHOTO_COUNT } from '../../services/outbox/reportRules';
import { formatCount } from '../../utils/numberFormat';

export const PHOTO_LIMIT_MESSAGE = `A report holds up to ${MAX_PHOTO_COUNT} photos.`;

export function describeCapacity(capacity: number): string {
  return capacity > 0
    ? `Room for ${formatCount(capacity, 'more photo')}`
    : 'No room for more photos';
}

export function describeDrafts(draftCount: number): string {
  return `${formatCount(draftCount, 'photo')} not attached`;
}
