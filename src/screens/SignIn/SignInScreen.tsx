import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { BrandLayout } from '../../components/BrandLayout';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { SENSOR_LABELS } from '../../components/sensorLabels';
import { ThemedText } from '../../components/ThemedText';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import type { AccessController } from '../../services/biometrics/accessController';
import { SPACING } from '../../theme/scales';
import { SignInArtwork } from './SignInArtwork';
import { describeExpiredSession, describeLockedSession, FAILURE_NOTICES } from './signInNotices';

const COMPACT_WINDOW_HEIGHT = 700;

const FEATURES: { icon: IconName; text: string }[] = [
  { icon: 'qrcode', text: 'Scan a system to open it' },
  { icon: 'chart-line', text: 'See live values and alarms' },
  { icon: 'camera', text: 'Document your work, even offline' },
];

export function SignInScreen({ access }: { access: AccessController }) {
  const { sensorType, isSigningIn, signInFailure } = useStore(access.store);
  const state = useStore(useServices().sessionManager.store);
  const isLockRevoked = usePreferences(({ biometricLock }) => biometricLock === 'revoked');
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isLocked = state.phase === 'signedIn' && !isSigningIn;
  const expiredSession = state.phase === 'signedOut' ? state.expiredSession : null;
  const areFeaturesShown = !isLocked && !expiredSession && !(isCompact && signInFailure);

  return (
    <BrandLayout artwork={<SignInArtwork isCompact={isCompact} />}>
      {areFeaturesShown && (
        <View style={isCompact ? styles.compactFeatures : styles.features}>
          {FEATURES.map(({ icon, text }) => (
            <View key={icon} style={styles.feature}>
              <IconTile icon={icon} />
              <ThemedText variant={isCompact ? 'label' : 'bodyMedium'} style={styles.featureText}>
                {text}
              </ThemedText>
            </View>
          ))}
        </View>
      )}
      {expiredSession && <Notice icon="clock" message={describeExpiredSession(expiredSession)} />}
      {isLocked && (
        <Notice icon="lock" message={describeLockedSession(sensorType !== null, isLockRevoked)} />
      )}
      {signInFailure && <Notice tone="alarm" {...FAILURE_NOTICES[signInFailure]} />}
      <Button
        label={isSigningIn ? 'Signing in…' : 'Sign in'}
        isBusy={isSigningIn}
        onPress={() => void access.signIn()}
      />
      {isLocked && sensorType ? (
        <Button
          label={`Try ${SENSOR_LABELS[sensorType].name} again`}
          icon={SENSOR_LABELS[sensorType].icon}
          variant="tonal"
          onPress={() => void access.unlockSession()}
        />
      ) : (
        <ThemedText variant="caption" color="onSurfaceVariant" isCentered>
          Use your platform account.{isCompact ? '\n' : ' '}No tracking, no ads.
        </ThemedText>
      )}
    </BrandLayout>
  );
}

const styles = StyleSheet.create({
  features: { gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  compactFeatures: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  featureText: { flex: 1 },
});
