import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/scales';
import { BottomSheet, useCloseSheet, type BottomSheetProps } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Set on every item of a menu that chooses one option. */
  isSelected?: boolean;
  /** Runs after the sheet has fully closed. */
  onPress: () => void;
}

interface MenuSheetProps extends Omit<BottomSheetProps, 'children'> {
  items: readonly MenuItem[];
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {items.map(item => (
          <MenuRow key={item.label} {...item} />
        ))}
      </View>
    </BottomSheet>
  );
}

function MenuRow({ icon, label, description, isDestructive, isSelected, onPress }: MenuItem) {
  const closeSheet = useCloseSheet();
  return (
    <ListRow
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      icon={icon}
      tone={isDestructive ? 'alarm' : 'primary'}
      title={label}
      titleColor={isDestructive ? 'alarm' : 'onSurface'}
      subtitle={description}
      trailing={isSelected && <Icon name="check" color="primary" />}
      onPress={() => closeSheet(onPress)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});
