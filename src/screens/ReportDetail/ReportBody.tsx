import { View } from 'react-native';
import { PhotoSection } from '../../components/photos/PhotoSection';
import { PullToRefresh } from '../../components/PullToRefresh';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { LocalReport } from '../../services/outbox/overlay';
import { ChecklistSection } from './ChecklistSection';
import { FailedWorkCard } from './FailedWorkCard';
import type { FindingsDraft } from './findings/findingsDraft';
import { FindingsSection } from './findings/FindingsSection';
import { useFindingsScroll } from './findings/useFindingsScroll';
import { MeasurementSection } from './measurements/MeasurementSection';
import { AlarmLink, PdfLink } from './ReportLinks';
import { ReportSummary } from './ReportSummary';

interface ReportBodyProps {
  report: LocalReport;
  draft: FindingsDraft;
  isEditable: boolean;
}

export function ReportBody({ report, draft, isEditable }: ReportBodyProps) {
  const { scrollRef, onViewportLayout, onSectionLayout, fieldProps } = useFindingsScroll();
  return (
    <ScreenScrollView
      ref={scrollRef}
      onLayout={onViewportLayout}
      refreshControl={<PullToRefresh />}
      keyboardDismissMode="interactive">
      <ReportSummary report={report} />
      <FailedWorkCard report={report} />
      {report.pdfDocumentId !== null && (
        <PdfLink systemId={report.systemId} documentId={report.pdfDocumentId} />
      )}
      {report.alarm && <AlarmLink alarm={report.alarm} />}
      <View onLayout={onSectionLayout}>
        <FindingsSection report={report} draft={draft} isEditable={isEditable} {...fieldProps} />
      </View>
      <ChecklistSection reportId={report.id} items={report.checklist} isEditable={isEditable} />
      <PhotoSection report={report} />
      <MeasurementSection report={report} isEditable={isEditable} />
    </ScreenScrollView>
  );
}
