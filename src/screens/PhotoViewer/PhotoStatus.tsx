import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { PendingUploadBadge } from '../../components/photos/PendingUploadBadge';
import { useUploadProgress } from '../../components/photos/useUploadProgress';
import { useUploadRetry } from '../../components/photos/useUploadRetry';
import { ProgressBar } from '../../components/ProgressBar';
import { usePhotoFile } from '../../hooks/usePhotoFile';
import { useIsOnline } from '../../hooks/useSession';
import type { LocalPhoto } from '../../services/outbox/overlay';
import { SPACING } from '../../theme/scales';
import { StorageFullError } from '../../utils/files';

/** Renders nothing for an uploaded photo whose original is loading or shown. */
export function PhotoStatus({ photo, isReportOpen }: { photo: LocalPhoto; isReportOpen: boolean }) {
  const isOnline = useIsOnline();
  const retryUploads = useUploadRetry(photo.reportId);
  const progress = useUploadProgress(photo);
  const hasThumbnail = usePhotoFile(photo, 'thumbnail').data !== undefined;
  const { isLoadingError, error, refetch } = usePhotoFile(photo, 'original');

  if (photo.uploadState === 'failed') {
    return (
      <Notice
        icon="circle-exclamation"
        tone="alarm"
        message={isReportOpen ? 'Upload failed' : 'Not sent: the report is no longer open'}
        action={isReportOpen ? { label: 'Retry', onPress: retryUploads } : undefined}
      />
    );
  }
  if (photo.uploadState === 'pending') {
    return (
      <View style={styles.upload}>
        <PendingUploadBadge />
        {progress !== null && (
          <ProgressBar label="Upload progress" progress={progress} style={styles.progress} />
        )}
      </View>
    );
  }
  if (!isLoadingError) return null;
  if (!isOnline) {
    const detail = hasThumbnail ? 'showing a preview' : 'this photo is not on this phone';
    return <Notice icon="cloud" message={`Offline – ${detail}`} />;
  }
  return (
    <Notice
      icon="triangle-exclamation"
      tone="warning"
      message={
        error instanceof StorageFullError
          ? 'Storage is full. Free up space to load the full photo.'
          : 'Could not load the full photo'
      }
      action={{ label: 'Retry', onPress: () => void refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  upload: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  progress: { flex: 1 },
});
