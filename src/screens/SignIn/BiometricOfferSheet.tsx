import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconTile } from '../../components/IconTile';
import { SENSOR_LABELS } from '../../components/sensorLabels';
import { useEnableBiometricLock } from '../../hooks/useEnableBiometricLock';
import type { AccessController } from '../../services/biometrics/accessController';
import { SPACING } from '../../theme/scales';

export function BiometricOfferSheet({ access }: { access: AccessController }) {
  const sensorType = useStore(access.store, state => state.offeredSensorType);
  const enableLock = useEnableBiometricLock();
  const { name, icon } = SENSOR_LABELS[sensorType ?? 'fingerprint'];
  return (
    <ConfirmationSheet
      isVisible={sensorType !== null}
      onClose={access.closeOffer}
      title={`Use ${name} sign-in?`}
      message="Doseline checks that it is you each time it starts, even with no signal."
      confirmLabel={`Use ${name}`}
      cancelLabel="Not now"
      onConfirm={() => void enableLock()}>
      <View style={styles.icon}>
        <IconTile icon={icon} size={88} />
      </View>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', paddingVertical: SPACING.sm },
});
