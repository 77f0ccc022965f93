import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../../http/errors.js';
import { assertFileType } from '../../storage/fileTypes.js';
import type { FileStorage } from '../../storage/fileStorage.js';
import type { StoredFile } from '../../storage/staging.js';

/** A baseline JPEG is decoded a few rows at a time. This fits a 200 MP sensor (16384 × 12288). */
const MAX_BASELINE_PIXEL_COUNT = 210_000_000;
/** A progressive JPEG is decoded in memory as a whole, at up to 8 bytes a pixel. */
const MAX_PROGRESSIVE_PIXEL_COUNT = 25_000_000;
/** Huffman coding uses at least one bit for each block of 8 × 8 pixels. */
const MAX_PIXELS_PER_BYTE = 512;

export type ImageProcessor = ReturnType<typeof createImageProcessor>;

function throwDecodingError(reason: string): never {
  throw new ApiError(415, 'unsupported_file_type', `file is not a decodable JPEG: ${reason}`);
}

/** Other errors, such as an unreadable file, are the server's and must not be reported as 415. */
function convertDecoderError(error: Error): never {
  if (!/VipsJpeg|jpegload|corrupt header|unsupported image format/.test(error.message)) throw error;
  throwDecodingError('its data is truncated or corrupt');
}

export function createImageProcessor(storage: FileStorage) {
  // Each file is read once, so the cache would only retain memory and file descriptors.
  sharp.cache(false);
  // These bound memory, and leave one of libuv's four threads free for file I/O.
  const limitBaselineDecoding = pLimit(2);
  const limitProgressiveDecoding = pLimit(1);

  /** The default `failOn` rejects the harmless irregularities that some phone cameras write. */
  function openImage(attachmentRef: string) {
    return sharp(storage.getFilePath(attachmentRef), { failOn: 'error', limitInputPixels: false });
  }

  /** Checks the signature and the declared dimensions without decoding any pixel. */
  async function assertJpegHeader({ attachmentRef, sizeBytes }: StoredFile): Promise<void> {
    await assertFileType(storage, attachmentRef, 'JPEG');
    const { width, height, isProgressive } = await openImage(attachmentRef)
      .metadata()
      .catch(convertDecoderError);
    const maxPixelCount = isProgressive ? MAX_PROGRESSIVE_PIXEL_COUNT : MAX_BASELINE_PIXEL_COUNT;
    if (width * height > maxPixelCount) {
      throw new ApiError(
        413,
        'file_too_large',
        `file has ${width} × ${height} pixels; the limit for a ${isProgressive ? 'progressive' : 'baseline'} JPEG is ${maxPixelCount}`,
      );
    }
    if (width * height > sizeBytes * MAX_PIXELS_PER_BYTE) {
      throwDecodingError(`${sizeBytes} bytes cannot contain ${width} × ${height} pixels`);
    }
  }

  /** Returns an upright JPEG without metadata whose longer side is at most `maxSidePixels`. */
  async function resizeImage(attachmentRef: string, maxSidePixels: number): Promise<Buffer> {
    const image = openImage(attachmentRef);
    const { isProgressive } = await image.metadata();
    const limitDecoding = isProgressive ? limitProgressiveDecoding : limitBaselineDecoding;
    return limitDecoding(() =>
      image
        .autoOrient()
        .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: 78 })
        .toBuffer(),
    ).catch(convertDecoderError);
  }

  return { assertJpegHeader, resizeImage };
}
