import { useState } from 'react';
import { Button } from '../../components/Button';
import { CameraAccessFallback } from '../../components/camera/CameraAccessFallback';
import { useCameraAccess } from '../../components/camera/useCameraAccess';
import { NavigationHeader } from '../../components/NavigationHeader';
import { useLibraryConsent } from '../../components/photos/useLibraryConsent';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { FlashMode } from '../../device/cameraView';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { formatCount } from '../../utils/numberFormat';
import { LiveCamera } from './LiveCamera';
import type { DraftFlow } from './useDraftFlow';

interface CameraStepProps {
  flow: DraftFlow;
  /** A hidden step keeps its flash mode, and does not ask for the permission again. */
  isHidden: boolean;
  onReview: (index: number) => void;
  onOpenLibrary: () => void;
}

export function CameraStep({ flow, isHidden, onReview, onOpenLibrary }: CameraStepProps) {
  const access = useCameraAccess();
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const { requestConsent, consentSheet } = useLibraryConsent(onOpenLibrary);
  const draftCount = flow.drafts.length;
  if (isHidden) return null;

  if (access.status === 'checking' || access.status === 'granted') {
    return (
      <ThemeProvider colorScheme="dark">
        <LiveCamera
          flow={flow}
          access={access}
          flashMode={flashMode}
          onFlashModeChange={setFlashMode}
          onReview={onReview}
          onOpenLibrary={requestConsent}
        />
        {consentSheet}
      </ThemeProvider>
    );
  }
  return (
    <ScreenLayout>
      <NavigationHeader title="Add photo" />
      <CameraAccessFallback access={access} purpose="take photos for a report">
        <Button label="Choose from library" variant="neutral" isCompact onPress={requestConsent} />
        {draftCount > 0 && (
          <Button
            label={`Review ${formatCount(draftCount, 'photo')}`}
            isCompact
            onPress={() => onReview(0)}
          />
        )}
      </CameraAccessFallback>
      {consentSheet}
    </ScreenLayout>
  );
}
