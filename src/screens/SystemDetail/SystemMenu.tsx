import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { useDatasheetShare } from '../../hooks/useDatasheetShare';
import type { System } from '../../networking/generated/api';
import type { SystemTab } from './SystemTabs';

interface SystemMenuProps {
  system: System;
  onSelectTab: (tab: SystemTab) => void;
  /** Omitted for a viewer. */
  onStartReport?: () => void;
}

export function SystemMenu({ system, onSelectTab, onStartReport }: SystemMenuProps) {
  const [isVisible, setIsVisible] = useState(false);
  const { shareDatasheet, isPreparing } = useDatasheetShare(system.id);
  const items: MenuItem[] = [
    { icon: 'folder-open', label: 'Open documents', onPress: () => onSelectTab('documents') },
    {
      icon: 'share-nodes',
      label: 'Share datasheet',
      description: 'A PDF of the master data and components',
      onPress: shareDatasheet,
    },
    { icon: 'chart-line', label: 'Open dashboard', onPress: () => onSelectTab('live') },
  ];
  if (onStartReport) {
    items.push({ icon: 'file-circle-plus', label: 'Start a report', onPress: onStartReport });
  }
  return (
    <>
      <IconButton
        icon="ellipsis"
        label="System menu"
        isBusy={isPreparing}
        onPress={() => setIsVisible(true)}
      />
      <MenuSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={system.name}
        subtitle={system.serialNumber}
        items={items}
      />
    </>
  );
}
