import { eq } from 'drizzle-orm';
import { photos } from '../../database/schema/reports.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { ApiError } from '../../http/errors.js';
import type { SessionUser } from '../../http/router.js';
import type { StoredFile } from '../../storage/staging.js';
import { assertReportStatus, lockReport } from '../reports/access.js';
import { saveReportChanges } from '../reports/changes.js';
import { countPhotos, matchPhoto, requirePhotoRow, type PhotoKey } from './queries.js';
import type { PhotoFields } from './schemas.js';

const MAX_PHOTO_COUNT = 50;

type NewPhoto = PhotoKey & PhotoFields & StoredFile & { thumbnailRef: string };

/** Returns false, in any report status, when the photo's id was used before. */
export async function addPhoto(
  transaction: TenantTransaction,
  photo: NewPhoto,
  user: SessionUser,
): Promise<boolean> {
  const report = await lockReport(transaction, photo.reportId);
  if ((await transaction.$count(photos, matchPhoto(photo))) > 0) return false;
  assertReportStatus(report, 'open');
  if ((await countPhotos(transaction, report.id)) >= MAX_PHOTO_COUNT) {
    throw new ApiError(
      409,
      'photo_limit_reached',
      `report "${report.id}" already has the maximum of ${MAX_PHOTO_COUNT} photos`,
    );
  }
  await transaction.insert(photos).values({
    ...photo,
    orgId: transaction.orgId,
    caption: photo.caption || null,
    takenAt: new Date(photo.takenAt),
    createdBy: user.displayName,
    sortIndex: await transaction.$count(photos, eq(photos.reportId, report.id)),
  });
  await saveReportChanges(transaction, report, { user });
  return true;
}

/** The cleanup job deletes the photo's files later. */
export async function removePhoto(
  transaction: TenantTransaction,
  key: PhotoKey,
  user: SessionUser,
): Promise<void> {
  const report = await lockReport(transaction, key.reportId);
  const { removedAt } = await requirePhotoRow(transaction, key);
  if (removedAt !== null) return;
  assertReportStatus(report, 'open');
  await transaction.update(photos).set({ removedAt: new Date() }).where(matchPhoto(key));
  await saveReportChanges(transaction, report, { user });
}
