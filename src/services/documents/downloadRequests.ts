import type { Transaction } from '../../database/database';
import { defineSetting } from '../../database/settingsRepository';
import type { SystemDocument } from '../../networking/generated/api';
import { getDocumentListResource } from '../resources/systemResources';

/** `attachmentRef` is the version that was listed when the user asked for the download. */
type DownloadRequest = Pick<SystemDocument, 'id' | 'systemId' | 'attachmentRef'>;

export interface RequestedDocument {
  /** As it is listed now. */
  document: SystemDocument;
  /** The platform has replaced the file since the user asked for it. */
  isReplacement: boolean;
}

/** The documents that the user keeps offline. Only the files say which of them are available. */
const requestsSetting = defineSetting<DownloadRequest[]>('documentDownloads');

async function listOtherRequests(transaction: Transaction, documents: { id: string }[]) {
  const documentIds = new Set(documents.map(({ id }) => id));
  const requests = (await requestsSetting.read(transaction)) ?? [];
  return requests.filter(({ id }) => !documentIds.has(id));
}

export async function addRequests(transaction: Transaction, documents: SystemDocument[]) {
  await requestsSetting.write(transaction, [
    ...(await listOtherRequests(transaction, documents)),
    ...documents.map(({ id, systemId, attachmentRef }) => ({ id, systemId, attachmentRef })),
  ]);
}

export async function deleteRequests(transaction: Transaction, documents: { id: string }[]) {
  await requestsSetting.write(transaction, await listOtherRequests(transaction, documents));
}

/** Looks each request up in the stored document lists, and deletes those no longer listed. */
export async function reconcileRequests(transaction: Transaction): Promise<RequestedDocument[]> {
  const requests = (await requestsSetting.read(transaction)) ?? [];
  const documentsById = new Map<string, SystemDocument>();
  for (const systemId of new Set(requests.map(request => request.systemId))) {
    const list = await getDocumentListResource(systemId).read(transaction);
    for (const document of list?.data ?? []) documentsById.set(document.id, document);
  }

  const unlistedRequests = requests.filter(({ id }) => !documentsById.has(id));
  if (unlistedRequests.length > 0) await deleteRequests(transaction, unlistedRequests);
  return requests.flatMap(({ id, attachmentRef }) => {
    const document = documentsById.get(id);
    return document ? { document, isReplacement: document.attachmentRef !== attachmentRef } : [];
  });
}
