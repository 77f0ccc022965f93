import { createJpeg } from '../../../dev/fakes/syntheticImages';
import { startServices } from '../../../dev/testing/startServices';
import { compressPhoto, UndecodableImageError } from './compression';

async function compressBytes(bytes) {
  const { phone, services } = await startServices({ isSignedIn: false });
  const encodeJpeg = jest.spyOn(phone.imaging, 'encodeJpeg');
  const sourcePath = `${phone.disk.getCacheDirectory()}/source`;
  phone.disk.writeFile(sourcePath, bytes);
  const path = await compressPhoto(services.device, sourcePath);
  const attempts = encodeJpeg.mock.calls.map(([, options]) => options);
  return { disk: phone.disk, sourcePath, path, attempts };
}

it.each([
  [1_000_000, [0.9]],
  // At quality 0.9, the next two encode to 8,000,000 and 8,000,001 bytes.
  [8_888_889, [0.9]],
  [8_888_890, [0.9, 0.75]],
  [13_000_000, [0.9, 0.75, 0.6]],
])('encodes %i bytes at full resolution with the qualities %j', async (sizeBytes, qualities) => {
  const { attempts } = await compressBytes(createJpeg('pump', sizeBytes));

  expect(attempts).toEqual(qualities.map(quality => ({ quality, scale: 1 })));
});

it('lowers the resolution only after the lowest quality is too large', async () => {
  const { attempts, disk, path } = await compressBytes(createJpeg('pump', 40_000_000));

  expect(attempts.map(({ scale }) => scale < 1)).toEqual([false, false, false, true]);
  expect(disk.readFile(path).length).toBeLessThanOrEqual(8_000_000);
});

it('deletes the files of oversized attempts', async () => {
  const { disk, sourcePath, path } = await compressBytes(createJpeg('pump', 13_000_000));

  expect(disk.listFilePaths()).toEqual([sourcePath, path]);
});

it('rejects a file that is not an image', async () => {
  await expect(compressBytes(new Uint8Array(100))).rejects.toThrow(UndecodableImageError);
});
