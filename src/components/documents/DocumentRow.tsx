import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDownload } from '../../hooks/useDocuments';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useIsOnline } from '../../hooks/useSession';
import { SPACING } from '../../theme/scales';
import { formatFileSize } from '../../utils/numberFormat';
import { formatDate } from '../../utils/timeFormat';
import { IconButton } from '../IconButton';
import { ListCardCell } from '../ListCard';
import { ListRow } from '../ListRow';
import { ThemedText } from '../ThemedText';
import type { DocumentItem } from './documentListModel';
import { describeDownload, type StatusText } from './downloadText';

const NOT_DOWNLOADED: StatusText = { text: 'Not downloaded', tone: 'neutral' };

interface DocumentRowProps {
  item: DocumentItem;
  onView: (documentId: string) => void;
  onOpenMenu: (documentId: string) => void;
}

export const DocumentRow = memo(function DocumentRow(props: DocumentRowProps) {
  const { document, icon, isFirst, isLast } = props.item;
  const download = useDownload(document);
  const isAvailable = download?.status === 'available';
  const canOpen = useIsOnline() || isAvailable;
  const defaultStatus = canOpen ? undefined : NOT_DOWNLOADED;
  const status = download ? describeDownload(download) : defaultStatus;
  const details = [formatDate(document.createdAt), formatFileSize(document.sizeBytes)];
  // The status of an unfinished download takes the whole line, so that the row keeps its height.
  const hasDetails = !download || isAvailable;
  const statusSeparator = useIsNarrowWindow() ? '\n' : ' · ';
  const openMenu = () => props.onOpenMenu(document.id);

  return (
    <ListCardCell isFirst={isFirst} isLast={isLast}>
      <ListRow
        aria-label={[document.title, ...details, status?.text].filter(Boolean).join(', ')}
        icon={icon}
        tone={canOpen ? 'primary' : 'neutral'}
        title={document.title}
        titleColor={canOpen ? 'onSurface' : 'onSurfaceVariant'}
        subtitle={
          <>
            {hasDetails && details.join(' · ')}
            {hasDetails && status && statusSeparator}
            {status && (
              <ThemedText variant="captionMedium" color={status.tone}>
                {hasDetails ? status.text.replace(' ', '\u00A0') : status.text}
              </ThemedText>
            )}
          </>
        }
        onPress={() => props.onView(document.id)}
        onLongPress={openMenu}
        action={
          <View style={styles.menuButton}>
            <IconButton
              icon="ellipsis-vertical"
              label={`Menu for ${document.title}`}
              variant="plain"
              onPress={openMenu}
            />
          </View>
        }
      />
    </ListCardCell>
  );
});

const styles = StyleSheet.create({
  // The touch target extends into the card's padding and the row's gap.
  menuButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.lg },
});
