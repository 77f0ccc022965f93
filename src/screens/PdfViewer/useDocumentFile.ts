import { useEffect, useEffectEvent, useState } from 'react';
import { useDownload } from '../../hooks/useDocuments';
import { useIsOnline, useSession } from '../../hooks/useSession';
import type { SystemDocument } from '../../networking/generated/api';
import { classifyFileError, type FileFailure } from '../../services/documents/fileFailure';

type DocumentFile =
  | { status: 'loading'; progress: number }
  | { status: 'loaded'; path: string }
  | { status: FileFailure };

const LOADING: DocumentFile = { status: 'loading', progress: 0 };

/** Loads one version of a document. The caller remounts when `attachmentRef` changes. */
export function useDocumentFile(document: SystemDocument) {
  const session = useSession();
  const isOnline = useIsOnline();
  const isDownloaded = useDownload(document)?.status === 'available';
  const [file, setFile] = useState(LOADING);
  const [attempt, setAttempt] = useState({ isDownloaded });

  function reloadFile() {
    setFile(LOADING);
    setAttempt({ isDownloaded });
  }

  const loadFile = useEffectEvent(async (signal: AbortSignal): Promise<DocumentFile> => {
    try {
      const onProgress = (progress: number) => setFile({ status: 'loading', progress });
      const path = await session.documents.loadDocument(document, { signal, onProgress });
      return { status: 'loaded', path };
    } catch (error) {
      return signal.aborted ? LOADING : { status: await classifyFileError(session, error) };
    }
  });
  useEffect(() => {
    const controller = new AbortController();
    void loadFile(controller.signal).then(result => {
      if (!controller.signal.aborted) setFile(result);
    });
    return () => controller.abort();
  }, [attempt]);

  const hasFailed = file.status !== 'loading' && file.status !== 'loaded';
  const hasReconnected = file.status === 'offline' && isOnline;
  const hasNewDownload = isDownloaded && !attempt.isDownloaded;
  if (hasReconnected || (hasFailed && hasNewDownload)) reloadFile();

  return { file, reloadFile };
}
