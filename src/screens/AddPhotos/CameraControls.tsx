import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { describeCapacity } from '../../components/photos/photoText';
import { ThemedText } from '../../components/ThemedText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import { SPACING } from '../../theme/scales';
import { formatCount } from '../../utils/numberFormat';
import { CaptureStrip } from './CaptureStrip';
import { getShutterHint } from './draftText';
import type { DraftFlow } from './useDraftFlow';

interface CameraControlsProps {
  flow: DraftFlow;
  onReview: (index: number) => void;
  onOpenLibrary: () => void;
  /** The shutter. */
  children: ReactNode;
}

export function CameraControls({ flow, onReview, onOpenLibrary, children }: CameraControlsProps) {
  const { editor, drafts, report, capacity, activity } = flow;
  const contentStyle = useScrollContentStyle();
  const remainingCount = capacity - drafts.length;
  const countText = formatCount(drafts.length, 'photo');
  useAnnouncement(drafts.length > 0 && !activity ? countText : null);

  // Leaving this step stops the camera, which would abort a capture.
  const openReview = (index: number) => !activity && onReview(index);
  const openLibrary = () => !activity && onOpenLibrary();

  return (
    <View>
      <View style={styles.stripArea}>
        {drafts.length > 0 ? (
          <CaptureStrip editor={editor} drafts={drafts} onSelect={openReview} />
        ) : (
          <View style={styles.summary}>
            <ThemedText variant="bodyStrong" isCentered numberOfLines={1}>
              {report?.title}
            </ThemedText>
            <ThemedText variant="caption" color="onSurfaceVariant" isCentered>
              {describeCapacity(capacity)}
            </ThemedText>
          </View>
        )}
      </View>
      <ThemedText variant="caption" isCentered style={styles.hint}>
        {getShutterHint(remainingCount)}
      </ThemedText>
      <View style={[contentStyle, styles.buttonRow]}>
        <View style={styles.leadingSlot}>
          {remainingCount > 0 && (
            <IconButton
              icon="images"
              label="Photo library"
              variant="outlined"
              onPress={openLibrary}
            />
          )}
        </View>
        {children}
        <View style={styles.trailingSlot}>
          {drafts.length > 0 && (
            <Button
              label={`Next · ${drafts.length}`}
              aria-label={`Next, ${countText}`}
              isCompact
              isDisabled={activity !== null}
              onPress={() => openReview(0)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stripArea: { minHeight: 84, justifyContent: 'flex-end' },
  summary: { paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.lg },
  hint: { paddingVertical: SPACING.md },
  buttonRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  leadingSlot: { flex: 1, alignItems: 'flex-start' },
  trailingSlot: { flex: 1, alignItems: 'flex-end' },
});
