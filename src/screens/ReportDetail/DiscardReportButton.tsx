import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { useSnackbar } from '../../components/Snackbar';
import { useDraftPhotos } from '../../hooks/useDraftPhotos';
import { useSaveFailureSnackbar } from '../../hooks/useSaveFailureSnackbar';
import { useCurrentUser, useSession } from '../../hooks/useSession';
import type { LocalReport } from '../../services/outbox/overlay';
import { canDeleteReport } from '../../services/outbox/reportRules';

const NOT_EMPTY_MESSAGE =
  'Only an empty report can be discarded. Remove its findings, ticks, photos and handheld values first.';

export function DiscardReportButton({ report }: { report: LocalReport }) {
  const navigation = useNavigation();
  const { reportEditor } = useSession();
  const user = useCurrentUser();
  const showSnackbar = useSnackbar();
  const showSaveFailure = useSaveFailureSnackbar();
  const draftPhotos = useDraftPhotos(report.id);
  const [isConfirming, setIsConfirming] = useState(false);
  if (report.createdByUserId !== user.id) return null;

  function requestDiscard() {
    if (canDeleteReport(report, user) && !draftPhotos?.length) setIsConfirming(true);
    else showSnackbar(NOT_EMPTY_MESSAGE);
  }

  function discardReport() {
    reportEditor.deleteReport(report.id).then(() => {
      showSnackbar('Report discarded');
      if (navigation.isFocused()) navigation.goBack();
    }, showSaveFailure);
  }

  return (
    <>
      <IconButton icon="trash-can" label="Discard this report" onPress={requestDiscard} />
      <ConfirmationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Discard this report?"
        message="It is still empty, and will be removed for everyone."
        confirmLabel="Discard report"
        isDestructive
        onConfirm={discardReport}
      />
    </>
  );
}
