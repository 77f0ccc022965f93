import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ButtonRow } from '../../../components/reports/ButtonRow';
import { StatusLine } from '../../../components/reports/StatusLine';
import { ThemedTextInput } from '../../../components/ThemedTextInput';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { LocalReport } from '../../../services/outbox/overlay';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { useTextShare } from '../useTextShare';
import { hasUnsavedText, type FindingsDraft } from './findingsDraft';
import { getSaveStatus } from './findingsText';

export interface FindingsFieldProps {
  report: LocalReport;
  draft: FindingsDraft;
  /** Longer text scrolls inside the field, which keeps the cursor above the keyboard. */
  maxInputHeight: number;
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
}

export function FindingsField({
  report,
  draft,
  maxInputHeight,
  isFocused,
  onFocusChange,
}: FindingsFieldProps) {
  const styles = useStyles(createStyles);
  const shareText = useTextShare();
  const draftState = useStore(draft.store);
  const text = draftState.text ?? report.findings;
  const isUnsaved = hasUnsavedText(draftState);
  const saveStatus = getSaveStatus(report, draftState);
  useAnnouncement(isUnsaved ? saveStatus.text : null);

  useEffect(() => {
    // A keystroke may have arrived since this render.
    const latestState = draft.store.getState();
    if (latestState.status === 'saved' && latestState.text === report.findings) draft.clearText();
  }, [draft, draftState, report.findings]);

  // An input that unmounts while focused emits no blur event.
  useEffect(() => () => onFocusChange(false), [onFocusChange]);

  return (
    <Card style={[styles.card, isFocused && styles.focused, isUnsaved && styles.invalid]}>
      <ThemedTextInput
        aria-label="Findings"
        multiline
        placeholder="What did you find, and what did you do?"
        textAlignVertical="top"
        value={text}
        onChangeText={newText => void draft.editText(newText, report.findings)}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={[styles.input, { maxHeight: maxInputHeight }]}
      />
      <View style={styles.editIcon}>
        <Icon name="pen" size={14} color="primary" />
      </View>
      <View style={styles.footer}>
        <StatusLine {...saveStatus} />
        {draftState.status === 'failed' && (
          <ButtonRow
            buttons={[
              { label: 'Save again', onPress: () => void draft.saveText() },
              { label: 'Share text', onPress: () => shareText(text) },
            ]}
          />
        )}
      </View>
    </Card>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    card: { padding: 0, paddingTop: spacing.md, borderWidth: 1, borderColor: colors.outline },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.alarm },
    input: {
      paddingVertical: spacing.xs,
      paddingRight: 36,
      borderWidth: 0,
      outlineWidth: 0,
      backgroundColor: 'transparent',
    },
    editIcon: { position: 'absolute', top: 18, right: spacing.lg, pointerEvents: 'none' },
    footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  });
