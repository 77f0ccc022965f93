import type { Transaction } from '../../database/database';
import { defineSetting } from '../../database/settingsRepository';
import type { SystemDocument } from '../../networking/generated/api';
import { getDocumentListResource } from '../resources/systemResources';
import { getDocumentFileName, parseDocumentId } from './documentFiles';

interface DownloadRequest extends Pick<SystemDocument, 'id' | 'systemId'> {
  /** Stored, because it outlives the outdated file. */
  isReplacement?: boolean;
}

export interface RequestedDocument {
  /** As it is listed now. */
  document: SystemDocument;
  /** The platform has replaced a version that was completely downloaded. */
  isReplacement: boolean;
}

/** The documents that the user keeps offline. Only the files say which of them are available. */
const requestsSetting = defineSetting<DownloadRequest[]>('documentDownloads');

async function listOtherRequests(transaction: Transaction, documents: { id: string }[]) {
  const documentIds = new Set(documents.map(({ id }) => id));
  const requests = (await requestsSetting.readValue(transaction)) ?? [];
  return requests.filter(({ id }) => !documentIds.has(id));
}

export async function addRequests(transaction: Transaction, documents: SystemDocument[]) {
  await requestsSetting.writeValue(transaction, [
    ...(await listOtherRequests(transaction, documents)),
    ...documents.map(({ id, systemId }) => ({ id, systemId })),
  ]);
}

export async function deleteRequests(transaction: Transaction, documents: { id: string }[]) {
  await requestsSetting.writeValue(transaction, await listOtherRequests(transaction, documents));
}

/** Looks each request up in the stored document lists, and deletes those no longer listed. */
export async function reconcileRequests(
  transaction: Transaction,
  downloadedFileNames: Set<string>,
): Promise<RequestedDocument[]> {
  const requests = (await requestsSetting.readValue(transaction)) ?? [];
  const documentsById = new Map<string, SystemDocument>();
  for (const systemId of new Set(requests.map(request => request.systemId))) {
    const list = await getDocumentListResource(systemId).readData(transaction);
    for (const document of list?.data ?? []) documentsById.set(document.id, document);
  }

  const downloadedIds = new Set([...downloadedFileNames].map(parseDocumentId));
  const requestedDocuments = requests.flatMap(({ id, isReplacement = false }) => {
    const document = documentsById.get(id);
    if (!document) return [];
    const hasOutdatedFile =
      downloadedIds.has(id) && !downloadedFileNames.has(getDocumentFileName(document));
    return { document, isReplacement: isReplacement || hasOutdatedFile };
  });

  const hasChanged = requests.some(
    ({ isReplacement = false }, index) =>
      isReplacement !== requestedDocuments[index]?.isReplacement,
  );
  if (hasChanged) {
    await requestsSetting.writeValue(
      transaction,
      requestedDocuments.map(({ document: { id, systemId }, isReplacement }) => ({
        id,
        systemId,
        isReplacement,
      })),
    );
  }
  return requestedDocuments;
}
