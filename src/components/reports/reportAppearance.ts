import type { ReportStatus, ReportType } from '../../networking/generated/api';
import type { LocalReport } from '../../services/outbox/overlay';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../Icon';

interface ReportBadge {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const REPORT_TYPE_APPEARANCE: Record<ReportType, { label: string; icon: IconName }> = {
  installation: { label: 'Installation', icon: 'plug' },
  service: { label: 'Service', icon: 'screwdriver-wrench' },
};

export const REPORT_STATUS_BADGES: Record<ReportStatus, ReportBadge> = {
  open: { label: 'Open', tone: 'primary' },
  submitted: { label: 'Submitted', tone: 'info', icon: 'paper-plane' },
  closed: { label: 'Closed', tone: 'neutral', icon: 'lock' },
};

export function getReportBadge({ status, isSubmitQueued }: LocalReport): ReportBadge {
  return isSubmitQueued
    ? { label: 'Queued', tone: 'info', icon: 'clock' }
    : REPORT_STATUS_BADGES[status];
}
