import { StyleSheet, View } from 'react-native';
import type { ReportFilter } from '../../networking/api';
import type { ReportStatus, StatusCounts } from '../../networking/generated/api';
import { SPACING } from '../../theme/scales';
import { FilterChips } from '../FilterChips';
import { REPORT_STATUS_BADGES, REPORT_TYPE_APPEARANCE } from './reportAppearance';

const STATUS_VALUES = [undefined, 'open', 'submitted', 'closed'] as const;
const TYPE_OPTIONS = [
  { value: 'installation', ...REPORT_TYPE_APPEARANCE.installation },
  { value: 'service', ...REPORT_TYPE_APPEARANCE.service },
] as const;

interface ReportFilterChipsProps {
  filter: ReportFilter;
  statusCounts: StatusCounts | undefined;
  onChange: (filter: ReportFilter) => void;
}

export function getReportCount(counts: StatusCounts, status: ReportStatus | undefined): number {
  return status ? counts[status] : counts.open + counts.submitted + counts.closed;
}

export function ReportFilterChips({ filter, statusCounts, onChange }: ReportFilterChipsProps) {
  const statusOptions = STATUS_VALUES.map(value => ({
    value,
    label: value ? REPORT_STATUS_BADGES[value].label : 'All',
    count: statusCounts && getReportCount(statusCounts, value),
  }));
  return (
    <View style={styles.rows}>
      <FilterChips
        label="Report status"
        options={statusOptions}
        selectedValue={filter.status}
        onSelect={status => onChange({ ...filter, status })}
      />
      <FilterChips
        label="Report type"
        options={TYPE_OPTIONS}
        selectedValue={filter.type}
        onSelect={type => onChange({ ...filter, type: type === filter.type ? undefined : type })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
});
