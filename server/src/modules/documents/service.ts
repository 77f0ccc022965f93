import { desc, eq } from 'drizzle-orm';
import { documents } from '../../database/schema/documents.js';
import { reports } from '../../database/schema/reports.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import type { StoredFile } from '../../storage/staging.js';
import { appendEvents } from '../events/append.js';
import { lockSystem, requireSystemIncludingArchived } from '../systems/access.js';
import type { DocumentFields, SystemDocument } from './schemas.js';

type DocumentInput = DocumentFields & StoredFile & { id: string };

function convertDocumentRow(row: typeof documents.$inferSelect): SystemDocument {
  const { id, systemId, category, title, sizeBytes, attachmentRef } = row;
  const createdAt = row.createdAt.toISOString();
  return {
    id,
    systemId,
    category,
    title,
    mimeType: 'application/pdf',
    sizeBytes,
    createdAt,
    attachmentRef,
  };
}

/** Lists the documents of `systemIds`, newest first. */
export async function listDocuments(
  transaction: TenantTransaction,
  systemIds: string[],
): Promise<SystemDocument[]> {
  const rows = await transaction
    .select()
    .from(documents)
    .where(equalsAny(documents.systemId, systemIds))
    .orderBy(desc(documents.createdAt), documents.id);
  return rows.map(convertDocumentRow);
}

export async function getDocument(
  transaction: TenantTransaction,
  documentId: string,
): Promise<SystemDocument> {
  const [row] = await transaction.select().from(documents).where(eq(documents.id, documentId));
  if (!row) throw createNotFoundError('document', documentId);
  return convertDocumentRow(row);
}

export async function appendDocumentEvent(
  transaction: TenantTransaction,
  { systemId, title }: Pick<SystemDocument, 'systemId' | 'title'>,
): Promise<void> {
  const { name } = await requireSystemIncludingArchived(transaction, systemId);
  await appendEvents(transaction, [
    { type: 'system_changed', systemId, title: `${name}: documents updated`, body: title },
  ]);
}

/** The cleanup job deletes a replaced file later. */
export async function upsertDocument(
  transaction: TenantTransaction,
  input: DocumentInput,
): Promise<SystemDocument> {
  const { id, systemId, createdAt, ...content } = input;
  const replacedValues = { ...content, createdAt: new Date(createdAt ?? Date.now()) };
  const [row] = await transaction
    .insert(documents)
    .values({ ...replacedValues, orgId: transaction.orgId, id, systemId })
    .onConflictDoUpdate({
      target: [documents.orgId, documents.id],
      set: replacedValues,
      setWhere: eq(documents.systemId, systemId),
    })
    .returning();
  if (!row) {
    throw new ApiError(
      409,
      'document_id_conflict',
      `document "${id}" belongs to a system other than "${systemId}"`,
    );
  }
  return convertDocumentRow(row);
}

async function assertNotReportPdf(
  transaction: TenantTransaction,
  documentId: string,
): Promise<void> {
  const [report] = await transaction
    .select({ id: reports.id })
    .from(reports)
    .where(eq(reports.pdfDocumentId, documentId));
  if (report) {
    throw new ApiError(
      409,
      'document_in_use',
      `document "${documentId}" is the PDF of closed report "${report.id}"; it can only be replaced, with category "report"`,
    );
  }
}

export async function putDocument(
  transaction: TenantTransaction,
  input: DocumentInput,
): Promise<SystemDocument> {
  await lockSystem(transaction, input.systemId);
  if (input.category !== 'report') await assertNotReportPdf(transaction, input.id);
  const document = await upsertDocument(transaction, input);
  await appendDocumentEvent(transaction, document);
  return document;
}

export async function deleteDocument(
  transaction: TenantTransaction,
  documentId: string,
): Promise<void> {
  await assertNotReportPdf(transaction, documentId);
  const [row] = await transaction.delete(documents).where(eq(documents.id, documentId)).returning();
  if (!row) throw createNotFoundError('document', documentId);
  await appendDocumentEvent(transaction, row);
}
