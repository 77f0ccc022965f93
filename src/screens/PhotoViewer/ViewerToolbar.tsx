import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { usePhotoShare } from '../../hooks/usePhotoShare';
import { useSaveFailureSnackbar } from '../../hooks/useSaveFailureSnackbar';
import { useCurrentUser, useSession } from '../../hooks/useSession';
import type { LocalPhoto, LocalReport } from '../../services/outbox/overlay';
import { canRemovePhoto } from '../../services/photos/photoRules';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/scales';

interface ViewerToolbarProps {
  report: LocalReport;
  photo: LocalPhoto;
  index: number;
  onIndexChange: (index: number) => void;
}

export function ViewerToolbar({ report, photo, index, onIndexChange }: ViewerToolbarProps) {
  const { reportEditor } = useSession();
  const user = useCurrentUser();
  const showSaveFailure = useSaveFailureSnackbar();
  const { startShare, isSharing } = usePhotoShare(report, [photo]);
  // Not `photo`, which a change on the server can replace while the sheet is open.
  const [removalTarget, setRemovalTarget] = useState<LocalPhoto | null>(null);

  function removePhoto() {
    if (!removalTarget) return;
    reportEditor.removePhoto(report.id, removalTarget.id).catch(showSaveFailure);
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.pageButton}>
        {index > 0 && (
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            variant="plain"
            onPress={() => onIndexChange(index - 1)}
          />
        )}
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="share-nodes"
          label="Share photo"
          isBusy={isSharing}
          onPress={startShare}
        />
        {canRemovePhoto(report, photo, user) && (
          <IconButton
            icon="trash-can"
            label="Remove photo"
            onPress={() => setRemovalTarget(photo)}
          />
        )}
      </View>
      <View style={styles.pageButton}>
        {index < report.photos.length - 1 && (
          <IconButton
            icon="chevron-right"
            label="Next photo"
            variant="plain"
            onPress={() => onIndexChange(index + 1)}
          />
        )}
      </View>
      <ConfirmationSheet
        isVisible={removalTarget !== null}
        onClose={() => setRemovalTarget(null)}
        title="Remove this photo?"
        message={
          report.isSubmitQueued
            ? 'The report is then submitted without it. This cannot be undone.'
            : 'It is deleted from the report. This cannot be undone.'
        }
        confirmLabel="Remove"
        isDestructive
        onConfirm={removePhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  pageButton: { width: MIN_TOUCH_SIZE },
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
});
