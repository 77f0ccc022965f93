import { randomUUID } from 'node:crypto';
import type { SystemDocument } from '../../src/networking/generated/api';
import type { InMemoryServer } from '../api/inMemoryServer';

/** Creates or replaces a document of "Main pool" on the in-memory server. It appends no event. */
export function putDocument(
  { data }: InMemoryServer,
  id: string,
  content: string | Uint8Array,
  title = id,
): SystemDocument {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const document: SystemDocument = {
    id,
    title,
    systemId: 'S-100',
    category: 'document',
    mimeType: 'application/pdf',
    sizeBytes: bytes.length,
    createdAt: new Date().toISOString(),
    attachmentRef: randomUUID(),
  };
  data.files.set(document.attachmentRef, bytes);
  data.documents = [document, ...data.documents.filter(other => other.id !== id)];
  return document;
}
