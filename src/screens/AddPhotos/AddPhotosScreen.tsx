import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { CameraStep } from './CameraStep';
import { DiscardGuard } from './DiscardGuard';
import { ReviewStep } from './ReviewStep';
import { useDraftFlow } from './useDraftFlow';

export function AddPhotosScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['AddPhotos']>) {
  const { reportId, source } = route.params;
  const flow = useDraftFlow(reportId);
  const { editor, drafts, activity, failure } = flow;
  const hasCameraStep = source === 'camera';
  // Null on the camera step.
  const [reviewIndex, setReviewIndex] = useState(hasCameraStep ? null : 0);
  const [isFirstImportPending, setIsFirstImportPending] = useState(source === 'library');
  const [isAttachRequested, setIsAttachRequested] = useState(false);

  useEffect(() => {
    if (source !== 'library') return;
    void editor.importFromLibrary().then(() => setIsFirstImportPending(false));
  }, [editor, source]);

  const isReviewing = reviewIndex !== null;
  const isIdle = flow.isLoaded && !activity && !isFirstImportPending;
  const isReviewEmpty = isReviewing && isIdle && drafts.length === 0 && !failure;
  const returnsToCamera = hasCameraStep && !isAttachRequested;
  if (isReviewEmpty && returnsToCamera) setReviewIndex(null);
  useGoBackWhen(isReviewEmpty && !returnsToCamera);

  function showReview(index: number) {
    editor.clearFailure();
    setReviewIndex(index);
  }

  function showCamera() {
    editor.clearFailure();
    setIsAttachRequested(false);
    setReviewIndex(null);
  }

  function importFromLibrary() {
    void editor.importFromLibrary();
    setReviewIndex(drafts.length);
  }

  function attachDrafts() {
    void editor.attachDrafts();
    setIsAttachRequested(true);
    // Drafts are attached from the first on, so the first is also the one that a failure concerns.
    setReviewIndex(0);
  }

  return (
    <>
      {hasCameraStep && (
        <CameraStep
          flow={flow}
          isHidden={isReviewing}
          onReview={showReview}
          onOpenLibrary={importFromLibrary}
        />
      )}
      <ThemeProvider colorScheme="dark">
        {isReviewing && (
          <ReviewStep
            flow={flow}
            index={Math.min(reviewIndex, drafts.length - 1)}
            onIndexChange={setReviewIndex}
            onAttach={attachDrafts}
            onOpenLibrary={importFromLibrary}
          />
        )}
        <DiscardGuard flow={flow} onBack={hasCameraStep && isReviewing ? showCamera : undefined} />
      </ThemeProvider>
    </>
  );
}
