import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { TouchTarget } from '../../components/TouchTarget';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';

export const THUMBNAIL_SIZE = 64;

interface DraftThumbnailProps {
  uri: string;
  index: number;
  isSelected?: boolean;
  onSelect: (index: number) => void;
}

/** Memoized, because the drafts change on every keystroke in a caption. */
export const DraftThumbnail = memo(function DraftThumbnail(props: DraftThumbnailProps) {
  const { uri, index, isSelected, onSelect } = props;
  const styles = useStyles(createStyles);
  return (
    <TouchTarget
      aria-label={`Review photo ${index + 1}`}
      aria-selected={isSelected}
      onPress={() => onSelect(index)}
      style={styles.thumbnail}>
      <PhotoImage uri={uri} />
    </TouchTarget>
  );
});

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    thumbnail: {
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      overflow: 'hidden',
      borderRadius: radius.tile,
      backgroundColor: colors.surfaceVariant,
    },
  });
