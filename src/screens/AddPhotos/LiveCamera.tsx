import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CameraAccess } from '../../components/camera/useCameraAccess';
import { NavigationHeader } from '../../components/NavigationHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ThemedText } from '../../components/ThemedText';
import type { CameraHandle, FlashMode } from '../../device/cameraView';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useServices';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';
import { CameraControls } from './CameraControls';
import { FailureNotice } from './FailureNotice';
import { FlashButton } from './FlashButton';
import { ShutterButton } from './ShutterButton';
import type { DraftFlow } from './useDraftFlow';

interface LiveCameraProps {
  flow: DraftFlow;
  access: CameraAccess;
  flashMode: FlashMode;
  onFlashModeChange: (flashMode: FlashMode) => void;
  onReview: (index: number) => void;
  onOpenLibrary: () => void;
}

export function LiveCamera(props: LiveCameraProps) {
  const { flow, access, flashMode, onFlashModeChange, onReview, onOpenLibrary } = props;
  const { editor, activity, failure, drafts, capacity } = flow;
  const { CameraView } = useServices().device;
  const styles = useStyles(createStyles);
  const topInset = useSafeAreaInsets().top;
  const isActive = useIsScreenActive();
  const cameraRef = useRef<CameraHandle>(null);
  // Null while the camera is not running.
  const [capabilities, setCapabilities] = useState<{ hasFlash: boolean } | null>(null);
  if (!isActive && capabilities) setCapabilities(null);

  const isBursting = activity?.type === 'burst' && !activity.isStopping;
  useEffect(() => {
    if (isBursting && !isActive) editor.stopActivity();
  }, [editor, isActive, isBursting]);

  function captureFrame() {
    if (!cameraRef.current) throw new Error('captureFrame was called without a mounted CameraView');
    return cameraRef.current.capturePhoto(capabilities?.hasFlash ? flashMode : 'off');
  }

  return (
    <ScreenLayout>
      <View style={[styles.viewfinder, { marginTop: -topInset }]}>
        {access.status === 'granted' && (
          <CameraView
            ref={cameraRef}
            isActive={isActive}
            onStarted={setCapabilities}
            onUnavailable={access.markUnavailable}
          />
        )}
        <View style={[styles.statusBarScrim, { height: topInset }]} />
        <NavigationHeader
          leadingButton="close"
          actions={
            capabilities?.hasFlash && <FlashButton mode={flashMode} onChange={onFlashModeChange} />
          }
        />
        <View style={styles.overlay}>
          {failure && <FailureNotice failure={failure} />}
          {isBursting && activity.totalCount > 0 && (
            <View style={styles.burstCounter}>
              <ThemedText role="status" variant="subtitle">
                {`Burst · ${activity.completedCount} of ${activity.totalCount}`}
              </ThemedText>
            </View>
          )}
        </View>
      </View>
      <CameraControls flow={flow} onReview={onReview} onOpenLibrary={onOpenLibrary}>
        <ShutterButton
          isDisabled={!capabilities || drafts.length >= capacity}
          isCapturing={activity !== null}
          onPress={() => void editor.capturePhoto(captureFrame)}
          onHoldStart={() => void editor.captureBurst(captureFrame)}
          onRelease={editor.stopActivity}
        />
      </CameraControls>
    </ScreenLayout>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
    statusBarScrim: { marginBottom: spacing.xs, backgroundColor: colors.scrim },
    overlay: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      bottom: spacing.lg,
      pointerEvents: 'none',
    },
    burstCounter: {
      alignSelf: 'center',
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.sm,
      borderRadius: radius.full,
      backgroundColor: colors.scrim,
    },
  });
