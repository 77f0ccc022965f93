import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../theme/scales';

const PRIVACY_STATEMENTS: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'eye-slash',
    title: 'No tracking',
    subtitle:
      'Doseline has no analytics, crash reporting or advertising. It talks only to your organisation’s server.',
  },
  {
    icon: 'hand',
    title: 'Only with your consent',
    subtitle:
      'The camera, photo library and notifications are used only after you allow them. Your fingerprint or face never leaves the phone.',
  },
  {
    icon: 'mobile-screen',
    title: 'Stored on this phone',
    subtitle:
      'Systems, reports, photos and downloads are kept for offline use. Signing out deletes them.',
  },
];

export function PrivacyRow() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <ListRow
        title="Privacy"
        subtitle="No tracking, analytics or advertising"
        icon="shield-halved"
        trailing={<Icon name="chevron-right" size={12} color="onSurfaceVariant" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet isVisible={isSheetVisible} onClose={closeSheet} title="Your privacy">
        <View>
          {PRIVACY_STATEMENTS.map(statement => (
            <ListRow key={statement.title} {...statement} style={styles.statement} />
          ))}
        </View>
        <Button label="Done" variant="tonal" onPress={closeSheet} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  statement: { alignItems: 'flex-start', paddingVertical: SPACING.sm },
});
