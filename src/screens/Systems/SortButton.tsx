import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import type { SystemSortOrder } from '../../components/systems/systemIndex';

const SORT_OPTIONS = [
  { value: 'status', icon: 'bell', label: 'Status', description: 'Alarms first' },
  { value: 'name', icon: 'arrow-down-a-z', label: 'Name', description: 'A to Z' },
] as const;

interface SortButtonProps {
  sortOrder: SystemSortOrder;
  onChange: (sortOrder: SystemSortOrder) => void;
}

export function SortButton({ sortOrder, onChange }: SortButtonProps) {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <IconButton
        icon={sortOrder === 'name' ? 'arrow-down-a-z' : 'arrow-down-wide-short'}
        label="Sort"
        variant="outlined"
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title="Sort by"
        items={SORT_OPTIONS.map(({ value, ...item }) => ({
          ...item,
          isSelected: value === sortOrder,
          onPress: () => onChange(value),
        }))}
      />
    </>
  );
}
