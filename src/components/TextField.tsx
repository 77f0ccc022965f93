import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { ThemedText } from './ThemedText';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

interface TextFieldProps extends ThemedTextInputProps {
  label: string;
  /** Short text at the end of the label's line, such as a unit or "30/200". */
  hint?: string;
  errorMessage?: string | null;
}

export function TextField({ label, hint, errorMessage, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles(createStyles);
  const hasError = Boolean(errorMessage);
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <ThemedText
          aria-hidden
          variant="captionMedium"
          color="onSurfaceVariant"
          style={styles.label}>
          {label}
        </ThemedText>
        {Boolean(hint) && (
          <ThemedText variant="caption" color="onSurfaceVariant">
            {hint}
          </ThemedText>
        )}
      </View>
      <ThemedTextInput
        aria-label={label}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        style={[hasError && styles.invalidInput, style]}
        {...inputProps}
      />
      {hasError && (
        <ThemedText role="alert" variant="captionMedium" color="alarm" style={styles.error}>
          {errorMessage}
        </ThemedText>
      )}
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    labelRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
    label: { flex: 1 },
    invalidInput: { borderColor: colors.alarm, outlineColor: colors.alarmContainer },
    error: { paddingHorizontal: spacing.xs },
  });
