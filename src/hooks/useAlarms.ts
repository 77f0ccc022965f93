import { getAlarmListResource } from '../services/resources/alarmResources';
import { usePagedQuery } from './usePagedQuery';

const ALARM_PAGE_SIZE = 10;

/** The alarms of a system, or of one of its points: active ones first, then newest first. */
export function useAlarms(systemId: string, pointId?: string) {
  return usePagedQuery(getAlarmListResource(systemId, pointId), ALARM_PAGE_SIZE, { isLive: true });
}
