import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DraftEditor } from '../../services/photos/draftEditor';
import type { DraftPhoto } from '../../services/photos/draftRecords';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';
import { DraftThumbnail, THUMBNAIL_SIZE } from './DraftThumbnail';

const RING_WIDTH = 2;
const ITEM_WIDTH = THUMBNAIL_SIZE + 4 * RING_WIDTH;

interface ReviewStripProps {
  editor: DraftEditor;
  drafts: DraftPhoto[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function ReviewStrip({ editor, drafts, selectedIndex, onSelect }: ReviewStripProps) {
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const centeredOffset = Math.max((selectedIndex + 0.5) * ITEM_WIDTH - width / 2, 0);
  useEffect(() => scrollRef.current?.scrollTo({ x: centeredOffset }), [centeredOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {drafts.map((draft, index) => (
        <View key={draft.id} style={[styles.ring, index === selectedIndex && styles.selectedRing]}>
          <DraftThumbnail
            uri={editor.getDraftUri(draft)}
            index={index}
            isSelected={index === selectedIndex}
            onSelect={onSelect}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0, marginTop: spacing.md },
    content: { paddingHorizontal: spacing.lg },
    ring: {
      padding: RING_WIDTH,
      borderWidth: RING_WIDTH,
      borderRadius: radius.tile + 2 * RING_WIDTH,
      borderColor: 'transparent',
    },
    selectedRing: { borderColor: colors.primary },
  });
