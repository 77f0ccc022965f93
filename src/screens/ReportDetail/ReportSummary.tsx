import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { getReportBadge } from '../../components/reports/reportAppearance';
import { ThemedText } from '../../components/ThemedText';
import { TouchTarget } from '../../components/TouchTarget';
import type { LocalReport } from '../../services/outbox/overlay';
import { SPACING } from '../../theme/scales';
import { formatDate, formatDateTime, formatFullDateTime } from '../../utils/timeFormat';

function describeHistory(report: LocalReport): string {
  const { createdAt, createdBy, arrivedAt, finishedAt, submittedAt, submittedBy } = report;
  const lines = [`Created ${formatDate(createdAt)} by ${createdBy}`];
  if (arrivedAt && finishedAt) {
    const finishText = formatDateTime(finishedAt, Date.parse(arrivedAt));
    lines.push(`On site ${formatFullDateTime(arrivedAt)} – ${finishText}`);
  }
  if (submittedAt) lines.push(`Submitted ${formatFullDateTime(submittedAt)} by ${submittedBy}`);
  return lines.join('\n');
}

export function ReportSummary({ report }: { report: LocalReport }) {
  const navigation = useNavigation();
  return (
    <Card>
      <View style={styles.titleRow}>
        <ThemedText role="heading" variant="subtitle" style={styles.text}>
          {report.title}
        </ThemedText>
        <Badge {...getReportBadge(report)} />
      </View>
      <TouchTarget
        role="link"
        aria-label={report.systemName}
        onPress={() => navigation.navigate('SystemDetail', { systemId: report.systemId })}
        style={styles.systemLink}>
        <ThemedText variant="bodyMedium" color="primary" style={styles.text}>
          {report.systemName}
        </ThemedText>
        <Icon name="chevron-right" size={10} color="primary" />
      </TouchTarget>
      <ThemedText variant="caption" color="onSurfaceVariant" style={styles.history}>
        {describeHistory(report)}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A title that needs the whole width moves the badge to a line above it.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  text: { flexShrink: 1 },
  // The touch target overlaps the neighboring text.
  systemLink: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -SPACING.md,
    paddingVertical: 14,
  },
  history: { lineHeight: 20 },
});
