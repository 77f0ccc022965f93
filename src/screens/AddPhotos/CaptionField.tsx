import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { ThemedTextInput } from '../../components/ThemedTextInput';
import { MAX_CAPTION_LENGTH } from '../../services/outbox/reportRules';
import { limitCaption } from '../../services/photos/photoRules';
import { TYPOGRAPHY } from '../../theme/scales';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';

const LABEL = 'Caption (optional)';
const MAX_LINE_COUNT = 3;

interface CaptionFieldProps {
  initialCaption: string;
  isReadOnly: boolean;
  onChange: (caption: string) => void;
}

export function CaptionField({ initialCaption, isReadOnly, onChange }: CaptionFieldProps) {
  const styles = useStyles(createStyles);
  const inputRef = useRef<TextInput>(null);
  const [caption, setCaption] = useState(initialCaption);
  const [isFocused, setIsFocused] = useState(false);

  function changeCaption(text: string) {
    const nextCaption = limitCaption(text);
    setCaption(nextCaption);
    onChange(nextCaption);
  }

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.labelRow}>
        <ThemedText aria-hidden variant="caption" color="onSurfaceVariant">
          {LABEL}
        </ThemedText>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {`${caption.length}/${MAX_CAPTION_LENGTH}`}
        </ThemedText>
      </Pressable>
      <ThemedTextInput
        ref={inputRef}
        aria-label={LABEL}
        placeholder="What does this photo show?"
        value={caption}
        onChangeText={changeCaption}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_CAPTION_LENGTH}
        readOnly={isReadOnly}
        multiline
        textAlignVertical="top"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.input}
      />
    </View>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    field: {
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focusedField: { borderColor: colors.primary },
    labelRow: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    input: {
      maxHeight: MAX_LINE_COUNT * TYPOGRAPHY.body.lineHeight + spacing.md,
      marginTop: 2,
      paddingTop: 0,
      borderWidth: 0,
      outlineWidth: 0,
    },
  });
