import type { LocalNotification } from '../../device/notifications';
import type { PushCategory } from '../../networking/generated/api';
import { formatCount, formatNumber } from '../../utils/numberFormat';
import { getSummaryId, type NotificationRecord } from './notificationRecords';

const MAX_LINE_COUNT = 4;

function listSystemIds(records: NotificationRecord[]): string[] {
  return [...new Set(records.map(record => record.event.systemId))];
}

function getAlarmTitle(activeRecords: NotificationRecord[], totalCount: number): string {
  if (activeRecords.length === 0)
    return `${formatCount(totalCount, 'alarm has', 'alarms have')} ended`;
  const systemCount = listSystemIds(activeRecords).length;
  return `${formatCount(activeRecords.length, 'alarm')} in ${formatCount(systemCount, 'system')}`;
}

/** Lists the active records first, and within them the newest first. */
export function createSummary(
  channel: PushCategory,
  records: NotificationRecord[],
  isSilent: boolean,
): LocalNotification {
  const activeRecords = records.filter(record => !record.isResolved);
  const lines = [...records.filter(record => record.isResolved), ...activeRecords]
    .slice(-MAX_LINE_COUNT)
    .reverse()
    .map(record => record.title);
  if (records.length > lines.length)
    lines.push(`and ${formatNumber(records.length - lines.length)} more`);

  const summary = { id: getSummaryId(channel), channel, body: lines.join('\n'), isSilent };
  if (channel === 'reports')
    return { ...summary, title: formatCount(records.length, 'report update') };
  const systemIds = listSystemIds(records);
  return {
    ...summary,
    title: getAlarmTitle(activeRecords, records.length),
    systemId: systemIds.length === 1 ? systemIds[0] : undefined,
  };
}
