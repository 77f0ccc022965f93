import type { PhotoIdentity } from '../../networking/api';
import type { LocalReport } from '../outbox/overlay';
import type { SessionContext } from '../session/sessionContext';
import { shareFiles, type SharedFile } from '../sharing/shareFiles';
import { loadPhotoFile } from './photoFiles';

/** Shares the originals of attached photos or drafts. Drafts are numbered after the report's photos. */
export async function sharePhotos(
  context: SessionContext,
  report: LocalReport | undefined,
  photos: PhotoIdentity[],
): Promise<void> {
  const orderedIds = [...(report?.photos ?? []), ...photos].map(photo => photo.id);
  const files: SharedFile[] = [];
  for (const photo of photos) {
    // The number comes first, because a long name is truncated.
    const name = `Photo ${orderedIds.indexOf(photo.id) + 1}`;
    const path = await loadPhotoFile(context, photo, 'original');
    files.push({ path, title: report ? `${name} - ${report.title}` : name });
  }
  if (files.length > 0) await shareFiles(context, files, 'image/jpeg');
}
