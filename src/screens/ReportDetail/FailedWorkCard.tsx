import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ButtonRow } from '../../components/reports/ButtonRow';
import { StatusLine } from '../../components/reports/StatusLine';
import { usePhotoShare } from '../../hooks/usePhotoShare';
import { useSaveFailureSnackbar } from '../../hooks/useSaveFailureSnackbar';
import { useSession } from '../../hooks/useSession';
import type { LocalReport } from '../../services/outbox/overlay';
import { AlertCard, QuotedText } from './AlertCard';
import { getFailedWork } from './failedWork';
import { useTextShare } from './useTextShare';

export function FailedWorkCard({ report }: { report: LocalReport }) {
  const navigation = useNavigation();
  const { outbox } = useSession();
  const shareText = useTextShare();
  const unsentPhotos = report.photos.filter(photo => photo.uploadState !== 'uploaded');
  const { startShare, isSharing } = usePhotoShare(report, unsentPhotos);
  const showSaveFailure = useSaveFailureSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const failedWork = getFailedWork(report);
  if (!failedWork) return null;
  const { reason, canRetry, summary, text, hasPhotos, isWholeReport } = failedWork;

  function retryWork() {
    outbox.retryFailedEntries(report.id).catch(showSaveFailure);
  }

  function discardWork() {
    outbox.discardFailedEntries(report.id).then(() => {
      if (isWholeReport && navigation.isFocused()) navigation.goBack();
    }, showSaveFailure);
  }

  return (
    <AlertCard
      icon="circle-exclamation"
      tone="alarm"
      title="Your changes were not sent"
      message={reason}>
      {text !== '' && <QuotedText label="Your unsent text" text={text} />}
      <StatusLine icon="mobile-screen" text={`Only on this phone: ${summary}`} />
      <ButtonRow
        buttons={[
          canRetry && { label: 'Retry', variant: 'primary', onPress: retryWork },
          text !== '' && { label: 'Share text', onPress: () => shareText(text) },
          hasPhotos && { label: 'Share photos', isBusy: isSharing, onPress: startShare },
          { label: 'Discard', variant: 'destructive', onPress: () => setIsConfirming(true) },
        ]}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Discard your unsent changes?"
        message={`This deletes the only copy of: ${summary}.`}
        confirmLabel="Discard changes"
        isDestructive
        onConfirm={discardWork}
      />
    </AlertCard>
  );
}
