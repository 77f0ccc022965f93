import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoFile } from '../../hooks/usePhotoFile';
import { useIsOnline } from '../../hooks/useSession';
import type { LocalPhoto } from '../../services/outbox/overlay';
import { COMPACT_FONT_SCALE } from '../../theme/scales';
import type { Theme } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { useStyles } from '../../theme/useStyles';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { ThemedText } from '../ThemedText';
import { TouchTarget } from '../TouchTarget';
import { PhotoImage } from './PhotoImage';
import { useUploadProgress } from './useUploadProgress';

const UPLOAD_APPEARANCE = {
  pending: { icon: 'clock', tone: 'neutral', label: 'pending' },
  uploading: { icon: 'arrow-up', tone: 'primary', label: 'uploading' },
  uploaded: { icon: 'check', tone: 'ok', label: 'uploaded' },
  failed: { icon: 'exclamation', tone: 'alarm', label: 'upload failed' },
} as const;

interface PhotoTileProps {
  photo: LocalPhoto;
  index: number;
  /** In a finished report, an uploaded photo has no marker. */
  isReportOpen: boolean;
}

/** Memoized, because the report changes on every keystroke in its findings. */
export const PhotoTile = memo(function PhotoTile({ photo, index, isReportOpen }: PhotoTileProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { data: uri, isLoadingError } = usePhotoFile(photo, 'thumbnail');
  const progress = useUploadProgress(photo);
  const { icon, tone, label } =
    UPLOAD_APPEARANCE[progress === null ? photo.uploadState : 'uploading'];
  const errorText = useIsOnline() ? 'Could not load' : 'Not on this phone';
  const labelParts = [`Photo ${index + 1}`, photo.caption, label, isLoadingError && errorText];

  return (
    <TouchTarget
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('PhotoViewer', { reportId: photo.reportId, photoId: photo.id })
      }
      style={styles.tile}>
      {uri !== undefined && <PhotoImage uri={uri} />}
      {isLoadingError && (
        <View style={styles.fallback}>
          <Icon name="cloud" color="onSurfaceVariant" />
          <ThemedText
            variant="footnote"
            color="onSurfaceVariant"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {errorText}
          </ThemedText>
        </View>
      )}
      {photo.uploadState === 'failed' && <View style={styles.failureOutline} />}
      {(isReportOpen || photo.uploadState !== 'uploaded') && !isLoadingError && (
        <View style={styles.status}>
          <View style={[styles.marker, { backgroundColor: colors[`${tone}Container`] }]}>
            <Icon name={icon} size={12} color={tone} />
          </View>
          {progress !== null && (
            <ProgressBar label="Upload progress" progress={progress} style={styles.progress} />
          )}
        </View>
      )}
    </TouchTarget>
  );
});

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    tile: {
      aspectRatio: 1,
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.tile,
      backgroundColor: colors.surfaceVariant,
    },
    fallback: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm },
    failureOutline: {
      position: 'absolute',
      inset: 0,
      borderWidth: 2,
      borderRadius: radius.tile,
      borderColor: colors.alarmFill,
    },
    status: {
      position: 'absolute',
      left: 6,
      right: spacing.sm,
      bottom: 6,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
    },
    marker: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
    },
    progress: { flex: 1 },
  });
