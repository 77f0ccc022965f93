import { StyleSheet, View } from 'react-native';
import { DocumentList } from '../../components/documents/DocumentList';
import { ReportList } from '../../components/reports/ReportList';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { System } from '../../networking/generated/api';
import { SPACING } from '../../theme/scales';
import { LiveTab } from './LiveTab';
import { OverviewTab } from './OverviewTab';
import { SystemSummaryCard } from './SystemSummaryCard';

const TAB_OPTIONS = [
  { value: 'overview', label: 'Overview' },
  { value: 'documents', label: 'Documents' },
  { value: 'reports', label: 'Reports' },
  { value: 'live', label: 'Live' },
] as const;

export type SystemTab = (typeof TAB_OPTIONS)[number]['value'];

interface SystemTabsProps {
  system: System;
  isOutdated: boolean;
  tab: SystemTab;
  onSelectTab: (tab: SystemTab) => void;
}

export function SystemTabs({ system, isOutdated, tab, onSelectTab }: SystemTabsProps) {
  const tabControl = (
    <SegmentedControl
      label="System"
      segmentRole="tab"
      options={TAB_OPTIONS}
      selectedValue={tab}
      onSelect={onSelectTab}
    />
  );
  if (tab === 'overview') {
    const header = (
      <>
        <SystemSummaryCard system={system} isOutdated={isOutdated} />
        {tabControl}
      </>
    );
    return <OverviewTab system={system} header={header} />;
  }
  return (
    <>
      <View style={styles.tabControl}>{tabControl}</View>
      {tab === 'documents' && <DocumentList systemId={system.id} />}
      {tab === 'reports' && <ReportList systemId={system.id} />}
      {tab === 'live' && <LiveTab system={system} isOutdated={isOutdated} />}
    </>
  );
}

const styles = StyleSheet.create({
  tabControl: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
