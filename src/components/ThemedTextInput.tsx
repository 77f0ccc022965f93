import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, TYPOGRAPHY } from '../theme/scales';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { useStyles } from '../theme/useStyles';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The outlined input of `TextField` and `SearchField`. Its border indicates focus. */
export function ThemedTextInput({ style, onFocus, onBlur, ...inputProps }: ThemedTextInputProps) {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        isFocused && styles.focused,
        style,
      ]}
      {...inputProps}
    />
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    input: {
      fontFamily: TYPOGRAPHY.body.fontFamily,
      fontSize: TYPOGRAPHY.body.fontSize,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderWidth: 1,
      borderRadius: radius.tile,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      color: colors.onSurface,
      includeFontPadding: false,
    },
    // iOS misaligns the text of a single-line input that has a `lineHeight`.
    multiline: { lineHeight: TYPOGRAPHY.body.lineHeight },
    focused: {
      borderColor: colors.primary,
      outlineColor: colors.primaryContainer,
      outlineStyle: 'solid',
      outlineWidth: 2,
    },
  });
