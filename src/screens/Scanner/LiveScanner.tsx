import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CameraAccess } from '../../components/camera/useCameraAccess';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ThemedText } from '../../components/ThemedText';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/scales';
import { ScanFrame } from './ScanFrame';
import { ScanStatusCard } from './ScanStatusCard';
import { useSystemScan } from './useSystemScan';

const MAX_FRAME_SIZE = 250;
const FRAME_HEIGHT_FRACTION = 0.32;
const FRAME_CENTER_FRACTION = 0.38;
/** A shorter window has no room for both the hint and the status card. */
const MIN_REGULAR_HEIGHT = 700;

interface LiveScannerProps {
  access: CameraAccess;
  searchButton: ReactNode;
}

export function LiveScanner({ access, searchButton }: LiveScannerProps) {
  const { QrScannerView } = useServices().device;
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isActive = useIsScreenActive();
  const { status, handlePayload } = useSystemScan(isActive);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The OS turns the torch off with the camera.
  if (isTorchOn && !isActive) setIsTorchOn(false);

  const frameSize = Math.min(MAX_FRAME_SIZE, height * FRAME_HEIGHT_FRACTION);
  const frameTop = height * FRAME_CENTER_FRACTION - frameSize / 2;
  const isRejected = status !== null && status !== 'checking';
  const hasHint = status === null || height / fontScale >= MIN_REGULAR_HEIGHT;

  return (
    <ScreenLayout
      backdrop={
        <>
          {access.status === 'granted' && (
            <QrScannerView
              isActive={isActive}
              isTorchOn={isTorchOn}
              onScan={handlePayload}
              onStarted={capabilities => setHasTorch(capabilities.hasTorch)}
              onUnavailable={access.markUnavailable}
            />
          )}
          <ScanFrame top={frameTop} size={frameSize} tone={isRejected ? 'warning' : 'primary'} />
        </>
      }>
      <NavigationHeader
        title="Scan a system"
        leadingButton="close"
        actions={
          hasTorch && (
            <IconButton
              icon="bolt"
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              variant="overlay"
              color={isTorchOn ? 'warning' : 'onSurface'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )
        }
      />
      <View
        style={[
          styles.controls,
          { top: frameTop + frameSize - insets.top, bottom: insets.bottom },
        ]}>
        <View style={styles.instructions}>
          {hasHint && (
            <ThemedText isCentered style={styles.hint}>
              Point the camera at the QR code on the system’s label
            </ThemedText>
          )}
          {searchButton}
        </View>
        {status && <ScanStatusCard status={status} />}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  hint: { maxWidth: 240 },
  instructions: { alignItems: 'center', gap: SPACING.xl, paddingTop: SPACING.md },
});
