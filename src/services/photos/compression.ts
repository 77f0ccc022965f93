import type { Device } from '../../device/device';
import type { EncodingOptions } from '../../device/imageEncoder';
import { assertFreeSpace } from '../../utils/files';
import { MAX_PHOTO_BYTES } from '../outbox/reportRules';

const QUALITY_STEPS = [0.9, 0.75, 0.6] as const;

/** File size is only roughly proportional to the pixel count. */
const SCALE_MARGIN = 0.95;

export class UndecodableImageError extends Error {}

/** Lowers the resolution only once the lowest quality has produced `sizeBytes`. */
function reduceOptions({ quality, scale }: EncodingOptions, sizeBytes: number): EncodingOptions {
  const lowerQuality = QUALITY_STEPS.find(step => step < quality);
  if (lowerQuality !== undefined) return { quality: lowerQuality, scale };
  return { quality, scale: scale * Math.sqrt(MAX_PHOTO_BYTES / sizeBytes) * SCALE_MARGIN };
}

/** Resolves with the temporary path of an upright JPEG within `MAX_PHOTO_BYTES`. */
export async function compressPhoto(
  { fileSystem, imageEncoder }: Device,
  sourcePath: string,
): Promise<string> {
  await assertFreeSpace(fileSystem, MAX_PHOTO_BYTES);
  let options: EncodingOptions = { quality: QUALITY_STEPS[0], scale: 1 };
  for (;;) {
    const path = await imageEncoder.encodeJpeg(sourcePath, options).catch((error: unknown) => {
      throw new UndecodableImageError(`cannot encode sourcePath "${sourcePath}": ${String(error)}`);
    });
    const sizeBytes = await fileSystem.getFileSize(path);
    if (sizeBytes === null) throw new Error(`encoded file "${path}" does not exist`);
    if (sizeBytes <= MAX_PHOTO_BYTES) return path;
    await fileSystem.deletePath(path);
    options = reduceOptions(options, sizeBytes);
  }
}
