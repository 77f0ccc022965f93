import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BrandLayout } from '../../components/BrandLayout';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { SENSOR_LABELS } from '../../components/sensorLabels';
import { ThemedText } from '../../components/ThemedText';
import type { AccessController } from '../../services/biometrics/accessController';

/** Equal to the native launch screens' logo, so that the first frame changes nothing. */
const LOGO_SIZE = 96;

export function StartScreen({ access }: { access: AccessController }) {
  const { lockStatus, sensorType } = useStore(access.store);
  return (
    <BrandLayout
      artwork={
        <View accessible role="img" aria-label="Doseline" style={styles.logo}>
          <Logo size={LOGO_SIZE} />
        </View>
      }>
      {lockStatus === 'cancelled' && sensorType && (
        <>
          <ThemedText role="heading" variant="subtitle" isCentered>
            Doseline is locked
          </ThemedText>
          <Button
            label={`Unlock with ${SENSOR_LABELS[sensorType].name}`}
            icon={SENSOR_LABELS[sensorType].icon}
            onPress={() => void access.unlockSession()}
          />
          <Button
            label="Sign in with password"
            variant="tonal"
            onPress={() => void access.signIn()}
          />
        </>
      )}
    </BrandLayout>
  );
}

const styles = StyleSheet.create({
  logo: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
