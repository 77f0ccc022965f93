import { and, eq, isNull } from 'drizzle-orm';
import { photos } from '../../database/schema/reports.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import { createNotFoundError } from '../../http/errors.js';
import type { ReportPhoto } from './schemas.js';

type PhotoRow = typeof photos.$inferSelect;
export type PhotoKey = Pick<PhotoRow, 'reportId' | 'id'>;

export function matchPhoto({ reportId, id }: PhotoKey) {
  return and(eq(photos.reportId, reportId), eq(photos.id, id));
}

export function convertPhotoRow(row: PhotoRow): ReportPhoto {
  const { id, reportId, attachmentRef, caption, createdBy, sizeBytes } = row;
  const takenAt = row.takenAt.toISOString();
  return {
    id,
    reportId,
    attachmentRef,
    caption,
    takenAt,
    uploadState: 'uploaded',
    createdBy,
    sizeBytes,
  };
}

/** Throws a 404 for an unknown photo. The result may be a removed photo. */
export async function requirePhotoRow(
  transaction: TenantTransaction,
  key: PhotoKey,
): Promise<PhotoRow> {
  const [row] = await transaction.select().from(photos).where(matchPhoto(key));
  if (!row) throw createNotFoundError('photo', key.id);
  return row;
}

/** Lists the photos of `reportIds`, oldest first: a retried upload can arrive after later ones. */
export async function listPhotos(
  transaction: TenantTransaction,
  reportIds: string[],
): Promise<ReportPhoto[]> {
  const rows = await transaction
    .select()
    .from(photos)
    .where(and(equalsAny(photos.reportId, reportIds), isNull(photos.removedAt)))
    .orderBy(photos.takenAt, photos.sortIndex);
  return rows.map(convertPhotoRow);
}

export function countPhotos(transaction: TenantTransaction, reportId: string): Promise<number> {
  return transaction.$count(photos, and(eq(photos.reportId, reportId), isNull(photos.removedAt)));
}
