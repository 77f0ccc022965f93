import { StyleSheet, View } from 'react-native';
import { formatProgress } from '../../components/documents/downloadText';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { ThemedText } from '../../components/ThemedText';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';

const LINE_WIDTHS = ['100%', '92%', '96%', '55%'] as const;

/** `progress` stays 0 for a file that is already on the phone. */
export function PageSkeleton({ progress = 0 }: { progress?: number }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.page}>
      <SkeletonGroup style={styles.lines}>
        <Skeleton width="60%" height={22} />
        {LINE_WIDTHS.map(width => (
          <Skeleton key={width} width={width} height={10} />
        ))}
      </SkeletonGroup>
      {progress > 0 && (
        <View style={styles.progress}>
          <ThemedText variant="label" color="onSurfaceVariant" isCentered>
            {`Loading ${formatProgress(progress)}`}
          </ThemedText>
          <ProgressBar label="Loading the PDF" progress={progress} />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    page: {
      flex: 1,
      marginHorizontal: spacing.lg,
      marginBottom: spacing.lg,
      padding: spacing.xxl,
      borderRadius: radius.tile,
      backgroundColor: colors.surface,
    },
    lines: { gap: spacing.lg },
    progress: { flex: 1, justifyContent: 'center', gap: spacing.md },
  });
