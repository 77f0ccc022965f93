import { useStore } from 'zustand';
import type { SystemDocument } from '../networking/generated/api';
import { getDocumentFileName } from '../services/documents/documentFiles';
import type { Download } from '../services/documents/downloadQueue';
import { getDocumentListResource } from '../services/resources/systemResources';
import { useSaveFailureSnackbar } from './useSaveFailureSnackbar';
import { useSession } from './useSession';
import { useStoredQuery } from './useStoredQuery';

export function useDocuments(systemId: string) {
  return useStoredQuery(getDocumentListResource(systemId));
}

/** Undefined unless the user has asked to keep `document` on the phone. */
export function useDownload(document: SystemDocument | undefined): Download | undefined {
  return useStore(
    useSession().documents.downloadStore,
    downloads => document && downloads.get(getDocumentFileName(document)),
  );
}

/** Both functions report their own failures. */
export function useDownloadActions() {
  const service = useSession().documents;
  const showSaveFailure = useSaveFailureSnackbar();
  return {
    startDownloads: (documents: SystemDocument[]) =>
      void service.startDownloads(documents).catch(showSaveFailure),
    removeDownloads: (documents: SystemDocument[]) =>
      void service.removeDownloads(documents).catch(showSaveFailure),
  };
}
