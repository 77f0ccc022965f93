import type { FilterOption } from '../../components/FilterChips';
import { STATUS_APPEARANCE, STATUSES_WORST_FIRST } from '../../components/statusAppearance';
import { countSystemsByStatus, type SystemCriteria } from '../../components/systems/systemIndex';
import type { SystemSummary } from '../../networking/generated/api';
import { formatCount, formatNumber } from '../../utils/numberFormat';

export function getStatusOptions(
  systems: readonly SystemSummary[],
): FilterOption<SystemCriteria['status']>[] {
  const counts = countSystemsByStatus(systems);
  return [
    { value: 'all', label: 'All', count: systems.length },
    ...STATUSES_WORST_FIRST.map(value => ({
      value,
      label: STATUS_APPEARANCE[value].label,
      count: counts[value],
    })),
  ];
}

export function describeFleet(systems: readonly SystemSummary[], isOutdated: boolean): string {
  if (systems.length === 0) {
    return '';
  }
  if (isOutdated) {
    return 'Showing the last known status';
  }
  const attentionCount = systems.length - countSystemsByStatus(systems).ok;
  if (attentionCount === 0) {
    return `${formatCount(systems.length, 'system')} OK`;
  }
  const verb = attentionCount === 1 ? 'needs' : 'need';
  return `${formatNumber(attentionCount)} of ${formatNumber(systems.length)} ${verb} attention`;
}
