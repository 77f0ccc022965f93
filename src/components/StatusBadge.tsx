import type { SystemStatus } from '../networking/generated/api';
import { Badge } from './Badge';
import { STATUS_APPEARANCE } from './statusAppearance';

interface StatusBadgeProps {
  status: SystemStatus;
  /** Grays a status that may no longer be current. */
  isOutdated?: boolean;
}

export function StatusBadge({ status, isOutdated = false }: StatusBadgeProps) {
  const { label, icon, tone } = STATUS_APPEARANCE[status];
  return <Badge label={label} icon={icon} tone={isOutdated ? 'neutral' : tone} />;
}
