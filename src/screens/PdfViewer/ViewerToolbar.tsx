import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { describeDownload, hasFailed } from '../../components/documents/downloadText';
import { ThemedText } from '../../components/ThemedText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Download } from '../../services/documents/downloadQueue';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/scales';
import type { PagePosition } from './PdfPages';

interface ViewerToolbarProps {
  /** Null until the pages are displayed. */
  position: PagePosition | null;
  download: Download | undefined;
  onDownload: () => void;
}

/** Below the pages, not over them: the native view cannot scroll its last lines clear of an overlay. */
export function ViewerToolbar({ position, download, onDownload }: ViewerToolbarProps) {
  const marginBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  const status = download && describeDownload(download);
  useAnnouncement(download?.status === 'downloading' ? null : status?.text);
  return (
    <View style={[styles.toolbar, { marginBottom }]}>
      <ThemedText variant="label" color="onSurfaceVariant">
        {position && `Page ${position.pageNumber} of ${position.pageCount}`}
      </ThemedText>
      <ThemedText variant="label" color={status?.tone} style={styles.status}>
        {status?.text}
      </ThemedText>
      {!download && (
        <Button label="Download" icon="download" variant="tonal" isCompact onPress={onDownload} />
      )}
      {hasFailed(download) && (
        <Button label="Retry" variant="tonal" isCompact onPress={onDownload} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.lg,
  },
  status: { flex: 1, textAlign: 'right' },
});
