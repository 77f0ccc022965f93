import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { TouchTarget } from '../../components/TouchTarget';
import type { DraftEditor } from '../../services/photos/draftEditor';
import type { DraftPhoto } from '../../services/photos/draftRecords';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';
import { DraftThumbnail } from './DraftThumbnail';

interface CaptureStripProps {
  editor: DraftEditor;
  drafts: DraftPhoto[];
  onSelect: (index: number) => void;
}

export function CaptureStrip({ editor, drafts, onSelect }: CaptureStripProps) {
  const styles = useStyles(createStyles);
  const scrollRef = useRef<ScrollView>(null);
  const contentWidthRef = useRef(0);

  function revealNewPhoto(contentWidth: number) {
    if (contentWidth > contentWidthRef.current) scrollRef.current?.scrollToEnd();
    contentWidthRef.current = contentWidth;
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealNewPhoto}
      contentContainerStyle={styles.content}>
      {drafts.map((draft, index) => (
        <View key={draft.id} style={styles.item}>
          <DraftThumbnail uri={editor.getDraftUri(draft)} index={index} onSelect={onSelect} />
          <TouchTarget
            aria-label={`Delete photo ${index + 1}`}
            onPress={() => void editor.deleteDrafts([draft])}
            style={styles.deleteTarget}>
            <View style={styles.deleteIcon}>
              <Icon name="xmark" size={12} color="onInverseSurface" />
            </View>
          </TouchTarget>
        </View>
      ))}
    </ScrollView>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    content: { paddingLeft: spacing.lg },
    item: { paddingTop: spacing.xl, paddingRight: spacing.lg },
    deleteTarget: {
      position: 'absolute',
      top: 0,
      right: 0,
      paddingTop: spacing.md,
      paddingLeft: spacing.lg,
    },
    deleteIcon: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.inverseSurface,
    },
  });
