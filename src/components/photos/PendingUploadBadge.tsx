import { useIsOnline } from '../../hooks/useSession';
import { formatCount } from '../../utils/numberFormat';
import { Badge } from '../Badge';

export function PendingUploadBadge({ photoCount }: { photoCount?: number }) {
  if (!useIsOnline()) return <Badge icon="clock" tone="neutral" label="Waiting for connection" />;
  const label = photoCount ? `Uploading ${formatCount(photoCount, 'photo')}` : 'Uploading';
  return <Badge icon="cloud-arrow-up" label={label} />;
}
