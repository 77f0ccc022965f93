import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, useCloseSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ThemedText } from '../../components/ThemedText';
import { SPACING } from '../../theme/scales';
import { formatCount } from '../../utils/numberFormat';
import type { DraftFlow } from './useDraftFlow';

/** The header button and Android's back dispatch the first, the iOS swipe the second. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface DiscardGuardProps {
  flow: DraftFlow;
  /** Replaces a back action while the screen has a previous step. */
  onBack?: () => void;
}

/** Asks before the screen closes with drafts. During an activity, going back stops that instead. */
export function DiscardGuard({ flow, onBack }: DiscardGuardProps) {
  const { editor, drafts, activity } = flow;
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(drafts.length > 0 || activity !== null, ({ data: { action } }) => {
    if (activity) editor.stopActivity();
    else if (onBack && BACK_ACTION_TYPES.includes(action.type)) onBack();
    else setBlockedAction(action);
  });

  function leaveScreen() {
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function discardDrafts() {
    leaveScreen();
    void editor.deleteDrafts(drafts);
  }

  return (
    <BottomSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={`Discard ${formatCount(drafts.length, 'photo')}?`}>
      <ThemedText color="onSurfaceVariant">
        Photos become part of the report only when you attach them.
      </ThemedText>
      <DiscardButtons onDiscard={discardDrafts} onKeep={leaveScreen} />
    </BottomSheet>
  );
}

function DiscardButtons({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }) {
  const closeSheet = useCloseSheet();
  return (
    <View style={styles.buttons}>
      <Button label="Discard" variant="destructive" onPress={() => closeSheet(onDiscard)} />
      <Button label="Keep for later" variant="tonal" onPress={() => closeSheet(onKeep)} />
      <Button label="Cancel" variant="neutral" onPress={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
