import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailSection } from '../../components/DetailSection';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ThemedText } from '../../components/ThemedText';
import { TouchTarget } from '../../components/TouchTarget';
import { useSaveFailureSnackbar } from '../../hooks/useSaveFailureSnackbar';
import { useSession } from '../../hooks/useSession';
import type { ChecklistItem } from '../../networking/generated/api';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';

interface ChecklistSectionProps {
  reportId: string;
  items: ChecklistItem[];
  isEditable: boolean;
}

export const ChecklistSection = memo(function ChecklistSection({
  reportId,
  items,
  isEditable,
}: ChecklistSectionProps) {
  if (items.length === 0) return null;
  const doneCount = items.filter(item => item.done).length;
  return (
    <DetailSection title={`Checklist · ${doneCount} of ${items.length}`}>
      <ListCard>
        {items.map(item =>
          isEditable ? (
            <EditableItem key={item.label} reportId={reportId} {...item} />
          ) : (
            <ReadOnlyItem key={item.label} {...item} />
          ),
        )}
      </ListCard>
    </DetailSection>
  );
});

const EditableItem = memo(function EditableItem({
  reportId,
  label,
  done,
}: ChecklistItem & { reportId: string }) {
  const styles = useStyles(createStyles);
  const { reportEditor } = useSession();
  const showSaveFailure = useSaveFailureSnackbar();

  function toggleItem() {
    reportEditor.setChecklistItem(reportId, { label, done: !done }).catch(showSaveFailure);
  }

  return (
    <TouchTarget
      role="checkbox"
      aria-label={label}
      aria-checked={done}
      onPress={toggleItem}
      style={styles.row}>
      <View style={[styles.mark, done ? styles.checkedBox : styles.emptyBox]}>
        {done && <Icon name="check" size={12} color="onPrimary" />}
      </View>
      <ThemedText style={styles.label}>{label}</ThemedText>
    </TouchTarget>
  );
});

function ReadOnlyItem({ label, done }: ChecklistItem) {
  const styles = useStyles(createStyles);
  return (
    <View accessible aria-label={`${label}, ${done ? 'done' : 'not done'}`} style={styles.row}>
      <View style={styles.mark}>
        <Icon name={done ? 'check' : 'minus'} size={14} color={done ? 'ok' : 'onSurfaceVariant'} />
      </View>
      <ThemedText color={done ? 'onSurface' : 'onSurfaceVariant'} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    mark: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 8,
    },
    checkedBox: { backgroundColor: colors.primary },
    emptyBox: { borderWidth: 2, borderColor: colors.onSurfaceVariant },
    label: { flex: 1 },
  });
