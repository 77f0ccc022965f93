import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DetailSection } from '../../../components/DetailSection';
import { StatusLine } from '../../../components/reports/StatusLine';
import type { LocalReport } from '../../../services/outbox/overlay';
import { SPACING } from '../../../theme/scales';
import { AllMeasurementsSheet } from './AllMeasurementsSheet';
import { selectKeyMeasurements } from './measurementPreview';
import { MeasurementTable } from './MeasurementTable';
import { ReferenceSheet } from './ReferenceSheet';
import { useMeasurements } from './useMeasurements';

const MAX_INLINE_ROW_COUNT = 8;

interface MeasurementSectionProps {
  report: LocalReport;
  isEditable: boolean;
}

export function MeasurementSection({ report, isEditable }: MeasurementSectionProps) {
  const { measurements, note } = useMeasurements(report);
  const [selectedPointId, setSelectedPointId] = useState<string>();
  const [isShowingAll, setIsShowingAll] = useState(false);
  if (measurements.length === 0) return null;

  const tableProps = { report, onSelectPoint: isEditable ? setSelectedPointId : undefined };
  const inlineRows = selectKeyMeasurements(
    measurements,
    report.alarm?.pointId,
    MAX_INLINE_ROW_COUNT,
  );
  return (
    <DetailSection title="Measurements">
      <Card style={styles.card}>
        {note !== null && (
          <View style={styles.note}>
            <StatusLine icon="circle-info" text={note} />
          </View>
        )}
        <MeasurementTable {...tableProps} measurements={inlineRows} />
        {inlineRows.length < measurements.length && (
          <Button
            label={`Show all ${measurements.length} points`}
            variant="tonal"
            isCompact
            onPress={() => setIsShowingAll(true)}
            style={styles.button}
          />
        )}
      </Card>
      <AllMeasurementsSheet
        {...tableProps}
        measurements={measurements}
        isVisible={isShowingAll}
        onClose={() => setIsShowingAll(false)}
      />
      <ReferenceSheet
        reportId={report.id}
        measurement={measurements.find(({ pointId }) => isEditable && pointId === selectedPointId)}
        onClose={() => setSelectedPointId(undefined)}
      />
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  note: { paddingTop: SPACING.md },
  button: { marginBottom: SPACING.md },
});
