import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDraftPhotos } from '../hooks/useDraftPhotos';
import { useUnsentWork } from '../hooks/useReports';
import { useIsOnline } from '../hooks/useSession';
import type { UnsentWork } from '../services/outbox/unsentWork';
import { SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeProvider';
import { formatCount } from '../utils/numberFormat';
import { Icon } from './Icon';
import { describeDrafts } from './photos/photoText';
import { UnsentWorkSheet } from './reports/UnsentWorkSheet';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

function getNotice(
  { photoCount, changeCount, failedCount }: UnsentWork,
  draftCount: number,
  isOnline: boolean,
) {
  if (failedCount > 0) {
    const message = `${formatCount(failedCount, 'item')} could not be sent`;
    return { icon: 'circle-exclamation', tone: 'alarm', message } as const;
  }
  if (photoCount + changeCount === 0) {
    if (draftCount === 0) return null;
    return { icon: 'paperclip', tone: 'primary', message: describeDrafts(draftCount) } as const;
  }
  const countText =
    changeCount === 0
      ? formatCount(photoCount, 'photo')
      : formatCount(photoCount + changeCount, 'change');
  return isOnline
    ? ({ icon: 'cloud-arrow-up', tone: 'primary', message: `Sending ${countText}` } as const)
    : ({ icon: 'clock', tone: 'neutral', message: `${countText} not sent yet` } as const);
}

export function UnsentWorkNotice() {
  const { colors } = useTheme();
  const unsentWork = useUnsentWork();
  const draftCount = useDraftPhotos()?.length ?? 0;
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const notice = unsentWork && getNotice(unsentWork, draftCount, isOnline);
  return (
    <>
      {notice && (
        <TouchTarget
          aria-label={notice.message}
          onPress={() => setIsSheetVisible(true)}
          style={[styles.notice, { backgroundColor: colors[`${notice.tone}Container`] }]}>
          <Icon name={notice.icon} size={14} color={notice.tone} />
          <ThemedText variant="label" color={notice.tone} numberOfLines={1} style={styles.message}>
            {notice.message}
          </ThemedText>
          <Icon name="chevron-up" size={12} color={notice.tone} />
        </TouchTarget>
      )}
      <UnsentWorkSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  message: { flex: 1 },
});
