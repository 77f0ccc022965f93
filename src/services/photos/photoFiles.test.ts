import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { ConnectionError } from '../../networking/errors';
import { loadPhotoFile } from './photoFiles';

/** A photo of a closed report, whose thumbnail a sync does not store. */
const PHOTO = { id: 'R-6-P1', reportId: 'R-6' };

it('downloads a file once for concurrent and later calls', async () => {
  const { phone, session } = await startSyncedServices();
  const loadThumbnail = () => loadPhotoFile(session, PHOTO, 'thumbnail');

  await Promise.all([loadThumbnail(), loadThumbnail()]);
  await loadThumbnail();

  expect(phone.network.requests.filter(({ path }) => path.includes(PHOTO.id))).toHaveLength(1);
});

it('falls back to a stored original for a thumbnail while offline', async () => {
  const { phone, session } = await startSyncedServices();
  const originalPath = await loadPhotoFile(session, PHOTO, 'original');

  phone.setState({ networkMode: 'offline' });

  expect(await loadPhotoFile(session, PHOTO, 'thumbnail')).toBe(originalPath);
});

it('rejects while offline when no file is stored', async () => {
  const { session } = await startSyncedServices('offline');

  await expect(loadPhotoFile(session, PHOTO, 'thumbnail')).rejects.toThrow(ConnectionError);
});
