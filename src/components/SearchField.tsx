import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/scales';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

interface SearchFieldProps extends Pick<ThemedTextInputProps, 'ref' | 'autoFocus'> {
  /** The accessible name. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const hasText = inputProps.value !== '';
  return (
    <View style={styles.field}>
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, hasText && styles.clearableInput]}
        {...inputProps}
      />
      <View style={styles.icon}>
        <Icon name="magnifying-glass" size={15} color="onSurfaceVariant" />
      </View>
      {hasText && (
        <View style={styles.clearButton}>
          <IconButton
            icon="circle-xmark"
            label="Clear search"
            variant="plain"
            onPress={() => inputProps.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  input: { paddingLeft: 44, borderRadius: RADIUS.full },
  clearableInput: { paddingRight: MIN_TOUCH_SIZE },
  icon: { position: 'absolute', left: SPACING.xl, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
