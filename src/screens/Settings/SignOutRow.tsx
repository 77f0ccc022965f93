import { useState } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useDraftPhotos } from '../../hooks/useDraftPhotos';
import { useUnsentWork } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import { describeSignOutLoss } from './settingsText';

export function SignOutRow() {
  const { sessionManager } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const unsentWork = useUnsentWork();
  const draftCount = useDraftPhotos()?.length ?? 0;
  const lossWarning =
    unsentWork &&
    describeSignOutLoss({ ...unsentWork, photoCount: unsentWork.photoCount + draftCount });
  return (
    <>
      <ListRow
        title="Sign out"
        titleColor="alarm"
        icon="arrow-right-from-bracket"
        tone="alarm"
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Sign out?"
        message="Offline data and downloads are deleted from this phone, and notifications stop."
        confirmLabel={lossWarning ? 'Delete and sign out' : 'Sign out now'}
        cancelLabel="Stay signed in"
        isDestructive
        onConfirm={() => void sessionManager.signOut()}>
        {lossWarning && <Notice icon="triangle-exclamation" tone="warning" message={lossWarning} />}
      </ConfirmationSheet>
    </>
  );
}
