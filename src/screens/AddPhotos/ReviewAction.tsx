import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { ThemedText } from '../../components/ThemedText';
import { usePhotoShare } from '../../hooks/usePhotoShare';
import { SPACING } from '../../theme/scales';
import { formatCount } from '../../utils/numberFormat';
import { describeProgress } from './draftText';
import type { DraftFlow } from './useDraftFlow';

/** The progress of an activity; otherwise Attach, or Share when the report takes no photo. */
export function ReviewAction({ flow, onAttach }: { flow: DraftFlow; onAttach: () => void }) {
  const { activity, drafts, report, capacity } = flow;
  const { startShare, isSharing } = usePhotoShare(report, drafts);

  if (activity) {
    const label = describeProgress(activity);
    return (
      <View style={styles.progress}>
        <ThemedText aria-hidden variant="bodyMedium" isCentered>
          {label}
        </ThemedText>
        <ProgressBar
          label={label}
          progress={activity.completedCount / (activity.totalCount || 1)}
        />
      </View>
    );
  }
  if (drafts.length === 0) return null;
  if (capacity === 0) {
    const label = `Share ${formatCount(drafts.length, 'photo')}`;
    return <Button label={label} icon="share-nodes" isBusy={isSharing} onPress={startShare} />;
  }
  const label = `Attach ${formatCount(Math.min(drafts.length, capacity), 'photo')}`;
  return <Button label={label} onPress={onAttach} />;
}

const styles = StyleSheet.create({
  progress: { minHeight: 52, justifyContent: 'center', gap: SPACING.sm },
});
