import { StyleSheet, View } from 'react-native';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { ThemedText } from '../../components/ThemedText';
import { usePhotoFile } from '../../hooks/usePhotoFile';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import type { LocalPhoto, LocalReport } from '../../services/outbox/overlay';
import { COMPACT_FONT_SCALE, SPACING } from '../../theme/scales';
import { formatFullDateTime } from '../../utils/timeFormat';
import { PhotoStatus } from './PhotoStatus';
import { ViewerPage } from './ViewerPage';
import { ViewerToolbar } from './ViewerToolbar';

interface ViewerContentProps {
  report: LocalReport;
  photo: LocalPhoto;
  index: number;
  onIndexChange: (index: number) => void;
}

export function ViewerContent(props: ViewerContentProps) {
  const { report, photo, index, onIndexChange } = props;
  const contentStyle = useScrollContentStyle();
  const thumbnailUri = usePhotoFile(photo, 'thumbnail').data;
  return (
    <>
      <NavigationHeader
        title={`${index + 1} of ${report.photos.length}`}
        subtitle={formatFullDateTime(photo.takenAt)}
      />
      <View style={styles.body}>
        <PhotoPager
          photos={report.photos}
          index={index}
          currentUri={thumbnailUri}
          onIndexChange={onIndexChange}
          renderPhoto={(pagePhoto, isCurrent) => (
            <ViewerPage photo={pagePhoto} isCurrent={isCurrent} />
          )}
        />
        <View style={styles.status}>
          <PhotoStatus key={photo.id} photo={photo} isReportOpen={report.status === 'open'} />
        </View>
      </View>
      <View style={[contentStyle, styles.footer]}>
        <ThemedText isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.caption}>
          {photo.caption}
        </ThemedText>
        <ViewerToolbar {...props} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  status: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: SPACING.sm },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md },
  // Two lines, so that the photo does not move between pages with and without a caption.
  caption: { minHeight: 40 },
});
