import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { getDisplayUnit } from '../../../components/points/pointDisplay';
import { StatusLine } from '../../../components/reports/StatusLine';
import { STATUS_APPEARANCE } from '../../../components/statusAppearance';
import { ThemedText } from '../../../components/ThemedText';
import { TouchTarget } from '../../../components/TouchTarget';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { Measurement, SensorValue } from '../../../networking/generated/api';
import type { LocalReport } from '../../../services/outbox/overlay';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { appendUnit, formatMeasurement } from '../../../utils/numberFormat';
import { describeReference } from './referenceText';

const COLUMNS = [
  { key: 'asFound', label: 'As found' },
  { key: 'asLeft', label: 'As left' },
] as const;

export interface MeasurementTableProps {
  report: LocalReport;
  measurements: Measurement[];
  /** Omitted when handheld values cannot be edited. */
  onSelectPoint?: (pointId: string) => void;
}

export function MeasurementTable({ report, measurements, onSelectPoint }: MeasurementTableProps) {
  const unsentPointIds = report.unsentEntries.flatMap(({ operation }) =>
    operation.type === 'setReference' ? operation.measurement.pointId : [],
  );
  return (
    <View>
      {measurements.map((measurement, index) => (
        <MeasurementRow
          key={measurement.pointId}
          measurement={measurement}
          hasDivider={index > 0}
          isUnsent={unsentPointIds.includes(measurement.pointId)}
          onSelectPoint={onSelectPoint}
        />
      ))}
    </View>
  );
}

function getCell(label: string, sensorValue: SensorValue | null, measurement: Measurement) {
  if (!sensorValue) return { label, valueText: '–', unit: '', spokenText: `${label} no value` };
  const status = STATUS_APPEARANCE[sensorValue.status];
  const valueText = formatMeasurement(sensorValue.value, measurement);
  const unit = getDisplayUnit(measurement.pointName, measurement.unit);
  const spokenText = `${label} ${appendUnit(valueText, unit)} ${status.label}`;
  return { label, valueText, unit, status, spokenText };
}

interface MeasurementRowProps extends Pick<MeasurementTableProps, 'onSelectPoint'> {
  measurement: Measurement;
  hasDivider: boolean;
  isUnsent: boolean;
}

const MeasurementRow = memo(function MeasurementRow({
  measurement,
  hasDivider,
  isUnsent,
  onSelectPoint,
}: MeasurementRowProps) {
  const styles = useStyles(createStyles);
  const cells = COLUMNS.map(({ key, label }) => getCell(label, measurement[key], measurement));
  const referenceText = describeReference(measurement, isUnsent);
  const actionText = onSelectPoint && `${referenceText ? 'Edit' : 'Add'} handheld value`;
  const spokenParts = [measurement.pointName, ...cells.map(cell => cell.spokenText), referenceText];
  const rowProps = {
    'aria-label': [...spokenParts, actionText].filter(Boolean).join(', '),
    style: [styles.row, hasDivider && styles.divider],
  };
  const content = (
    <>
      <View style={styles.titleLine}>
        <ThemedText variant="bodyMedium" style={styles.name}>
          {measurement.pointName}
        </ThemedText>
        {onSelectPoint && (
          <>
            <Icon name={referenceText ? 'pen' : 'plus'} size={11} color="primary" />
            <ThemedText variant="captionStrong" color="primary">
              Handheld
            </ThemedText>
          </>
        )}
      </View>
      <View style={styles.cells}>
        {cells.map(cell => (
          <ValueCell key={cell.label} {...cell} />
        ))}
      </View>
      {referenceText !== null && <StatusLine icon="vial" color="onSurface" text={referenceText} />}
    </>
  );
  return onSelectPoint ? (
    <TouchTarget {...rowProps} onPress={() => onSelectPoint(measurement.pointId)}>
      {content}
    </TouchTarget>
  ) : (
    <View accessible {...rowProps}>
      {content}
    </View>
  );
});

function ValueCell({ label, valueText, unit, status }: ReturnType<typeof getCell>) {
  const styles = useStyles(createStyles);
  const isNarrowWindow = useIsNarrowWindow();
  const alertTone = status?.tone === 'alarm' || status?.tone === 'warning' ? status.tone : null;
  const secondaryColor = alertTone ?? 'onSurfaceVariant';
  return (
    <View style={[styles.cell, alertTone && styles[alertTone]]}>
      <View style={!isNarrowWindow && styles.cellHeader}>
        <ThemedText variant="footnote" color={secondaryColor}>
          {label}
        </ThemedText>
        {status && (
          <ThemedText variant="footnote" color={status.tone}>
            <Icon name={status.icon} size={10} color={status.tone} /> {status.label}
          </ThemedText>
        )}
      </View>
      <ThemedText variant="heading" color={status ? (alertTone ?? 'onSurface') : secondaryColor}>
        {valueText}
        {unit !== '' && (
          <ThemedText variant="footnote" color={secondaryColor}>{` ${unit}`}</ThemedText>
        )}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    row: { gap: spacing.sm, paddingVertical: spacing.md },
    divider: { borderTopWidth: 1, borderTopColor: colors.outline },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    name: { flex: 1 },
    cells: { flexDirection: 'row', gap: spacing.sm },
    cell: {
      flex: 1,
      justifyContent: 'space-between',
      paddingHorizontal: 10,
      paddingVertical: spacing.sm,
      borderRadius: radius.tile,
      backgroundColor: colors.surfaceVariant,
    },
    cellHeader: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.xs,
    },
    warning: { backgroundColor: colors.warningContainer },
    alarm: { backgroundColor: colors.alarmContainer },
  });
