import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDraftPhotos } from '../../hooks/useDraftPhotos';
import type { LocalReport } from '../../services/outbox/overlay';
import { MAX_PHOTO_COUNT } from '../../services/outbox/reportRules';
import { countRetryableUploads } from '../../services/photos/photoRules';
import { SPACING } from '../../theme/scales';
import { formatCount } from '../../utils/numberFormat';
import { Card } from '../Card';
import { DetailSection } from '../DetailSection';
import { IconTile } from '../IconTile';
import { Notice } from '../Notice';
import { ThemedText } from '../ThemedText';
import { PendingUploadBadge } from './PendingUploadBadge';
import { describeDrafts, PHOTO_LIMIT_MESSAGE } from './photoText';
import { PhotoTile } from './PhotoTile';
import { useUploadRetry } from './useUploadRetry';

export function PhotoSection({ report }: { report: LocalReport }) {
  const navigation = useNavigation();
  const retryUploads = useUploadRetry(report.id);
  const draftCount = useDraftPhotos(report.id)?.length ?? 0;
  const { photos } = report;
  const isReportOpen = report.status === 'open';
  const pendingCount = photos.filter(photo => photo.uploadState === 'pending').length;
  const failedCount = countRetryableUploads(report);
  const openDrafts = () =>
    navigation.navigate('AddPhotos', { reportId: report.id, source: 'drafts' });

  return (
    <DetailSection title={photos.length > 0 ? `Photos · ${photos.length}` : 'Photos'}>
      <Card style={styles.card}>
        {photos.length > 0 && (
          <View style={styles.grid}>
            {photos.map((photo, index) => (
              <View key={photo.id} style={styles.cell}>
                <PhotoTile photo={photo} index={index} isReportOpen={isReportOpen} />
              </View>
            ))}
          </View>
        )}
        {photos.length + draftCount === 0 && (
          <View style={styles.row}>
            <IconTile icon="image" tone="neutral" />
            <ThemedText color="onSurfaceVariant">
              {isReportOpen ? 'No photos yet' : 'No photos'}
            </ThemedText>
          </View>
        )}
        {pendingCount > 0 && (
          <View style={styles.row}>
            <PendingUploadBadge photoCount={pendingCount} />
          </View>
        )}
        {failedCount > 0 && (
          <Notice
            icon="circle-exclamation"
            tone="alarm"
            message={`${formatCount(failedCount, 'upload')} failed`}
            action={{ label: 'Retry', onPress: retryUploads }}
          />
        )}
        {draftCount > 0 && (
          <Notice
            icon="paperclip"
            tone="primary"
            message={describeDrafts(draftCount)}
            action={{ label: 'Review', onPress: openDrafts }}
          />
        )}
        {isReportOpen && photos.length >= MAX_PHOTO_COUNT && (
          <Notice icon="circle-info" message={PHOTO_LIMIT_MESSAGE} />
        )}
      </Card>
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
