import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { LocalReport } from '../../services/outbox/overlay';
import { RADIUS, SPACING } from '../../theme/scales';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ProgressBar } from '../ProgressBar';
import { Skeleton } from '../Skeleton';
import { ThemedText } from '../ThemedText';
import { getReportCardModel } from './reportCardModel';
import { StatusLine } from './StatusLine';

const ICON_SIZE = 44;

interface ReportCardProps {
  report: LocalReport;
  hasSystemName: boolean;
}

export const ReportCard = memo(function ReportCard({ report, hasSystemName }: ReportCardProps) {
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const { icon, badge, caption, progress, failureText, accessibleName } =
    getReportCardModel(report);
  return (
    <Card
      aria-label={accessibleName}
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
      style={styles.card}>
      <View style={styles.row}>
        {!isNarrowWindow && <IconTile icon={icon} size={ICON_SIZE} />}
        <View style={styles.text}>
          <ThemedText variant="button" numberOfLines={2}>
            {report.title}
          </ThemedText>
          {hasSystemName && <ThemedText numberOfLines={1}>{report.systemName}</ThemedText>}
          <ThemedText variant="caption" color="onSurfaceVariant">
            {caption}
          </ThemedText>
        </View>
        <Badge {...badge} />
      </View>
      {progress && (
        <View style={styles.row}>
          {progress.fraction !== null && (
            <ProgressBar label="Checklist" progress={progress.fraction} style={styles.bar} />
          )}
          <ThemedText variant="caption" color="onSurfaceVariant" style={styles.progressText}>
            {progress.text}
          </ThemedText>
        </View>
      )}
      {failureText !== null && (
        <StatusLine icon="circle-exclamation" color="alarm" text={failureText} />
      )}
    </Card>
  );
});

export function ReportCardSkeleton() {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!isNarrowWindow && (
          <Skeleton width={ICON_SIZE} height={ICON_SIZE} borderRadius={RADIUS.tile} />
        )}
        <View style={styles.skeletonText}>
          <Skeleton width="80%" height={16} />
          <Skeleton width="50%" height={12} />
          <Skeleton width="65%" height={12} />
        </View>
        <Skeleton width={56} height={26} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  bar: { flex: 1, minWidth: ICON_SIZE },
  progressText: { flexShrink: 1 },
  skeletonText: { flex: 1, gap: SPACING.sm },
});
