import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useSnackbar } from '../components/Snackbar';
import { classifyFileError, type FileFailure } from '../services/documents/fileFailure';
import type { TransferOptions } from '../services/documents/sharedTransfers';
import { shareFiles } from '../services/sharing/shareFiles';
import { useSession } from './useSession';

const FAILURE_MESSAGES: Record<FileFailure, string> = {
  offline: 'This PDF is not on your phone. Sharing it needs a connection.',
  storageFull: 'Storage is full. Free up space to share this PDF.',
  failed: 'Could not share this PDF. Try again in a moment.',
};

/** Loads a PDF and opens the share sheet with it. Reports its own failures. */
export function usePdfShare() {
  const session = useSession();
  const showSnackbar = useSnackbar();
  const controllerRef = useRef<AbortController>(null);
  // From 0 to 1, or null while nothing is being shared.
  const [progress, setProgress] = useState<number | null>(null);

  const cancelShare = useCallback(() => {
    controllerRef.current?.abort();
    setProgress(null);
  }, []);
  // The share sheet must not open over a screen that the user has moved on to.
  useFocusEffect(useCallback(() => cancelShare, [cancelShare]));

  /** `loadFile` resolves with the file's path. Never rejects. */
  async function sharePdf(title: string, loadFile: (options: TransferOptions) => Promise<string>) {
    cancelShare();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      const path = await loadFile({ signal, onProgress: setProgress });
      if (signal.aborted) return;
      setProgress(1);
      await shareFiles(session, [{ path, title }], 'application/pdf', signal);
    } catch (error) {
      if (!signal.aborted) showSnackbar(FAILURE_MESSAGES[await classifyFileError(session, error)]);
    }
    if (!signal.aborted) setProgress(null);
  }

  return { sharePdf, cancelShare, progress };
}
