import { useSaveFailureSnackbar } from '../../hooks/useSaveFailureSnackbar';
import { useSession } from '../../hooks/useSession';

export function useUploadRetry(reportId: string): () => void {
  const { outbox } = useSession();
  const showSaveFailure = useSaveFailureSnackbar();
  return () => void outbox.retryFailedEntries(reportId).catch(showSaveFailure);
}
