import { useSession } from '../../hooks/useSession';
import { useSnackbar } from '../Snackbar';

export function useUploadRetry(reportId: string): () => void {
  const { outbox } = useSession();
  const showSnackbar = useSnackbar();
  return () => {
    outbox.retryFailedEntries(reportId).catch(() => showSnackbar('Could not retry. Try again.'));
  };
}
