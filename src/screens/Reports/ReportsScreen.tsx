import { ReportList } from '../../components/reports/ReportList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TabHeader } from '../../components/TabHeader';
import { useOpenReportCount } from '../../hooks/useReports';
import { formatNumber } from '../../utils/numberFormat';

export function ReportsScreen() {
  const openCount = useOpenReportCount();
  return (
    <ScreenLayout>
      <TabHeader
        title="Reports"
        subtitle={openCount > 0 ? `${formatNumber(openCount)} open` : ''}
      />
      <ReportList />
    </ScreenLayout>
  );
}
