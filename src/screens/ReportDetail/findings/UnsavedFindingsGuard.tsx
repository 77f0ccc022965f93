import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';

export function UnsavedFindingsGuard({ isUnsaved }: { isUnsaved: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isUnsaved, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmationSheet
      isVisible={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      title="Leave without saving?"
      message="Your latest changes to the findings are not saved, and will be lost."
      confirmLabel="Leave without saving"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
