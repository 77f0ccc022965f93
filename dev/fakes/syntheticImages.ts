import type { Imaging } from './phone';
import type { Bytes } from './phoneState';

/** A 16 × 12 image. Decoders ignore the label and padding that follow it. */
const JPEG_BASE64 =
  '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////' +
  '////////2wBDAf//////////////////////////////////////////////////////////////////////////' +
  '////////////wAARCAAMABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAH/xAAUEAEAAAAAAAAAAAAA' +
  'AAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAL/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCA' +
  'CX//2Q==';
const MIN_SIZE_BYTES = 1000;
const IMAGE_SIGNATURE_PATTERN = /^(\xFF\xD8\xFF|\x89PNG|[^]{4}ftyp)/;

/** A decodable JPEG of exactly `sizeBytes`. Different labels give different bytes. */
export function createJpeg(label: string, sizeBytes = MIN_SIZE_BYTES): Bytes {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(Array.from(atob(JPEG_BASE64) + label, character => character.charCodeAt(0)));
  return bytes;
}

/** The label that `createJpeg` embedded. It survives `encodeJpeg`. */
export function readJpegLabel(bytes: Uint8Array): string {
  const labelBytes = bytes.subarray(atob(JPEG_BASE64).length, MIN_SIZE_BYTES);
  return String.fromCharCode(...labelBytes.filter(byte => byte !== 0));
}

/** Frames are labelled "frame 1", "frame 2" and so on. Encoding scales size by quality and area. */
export function createSyntheticImaging(): Imaging {
  let frameCount = 0;
  return {
    captureFrame: () => createJpeg(`frame ${(frameCount += 1)}`),
    encodeJpeg: (source, { quality, scale }) => {
      if (!IMAGE_SIGNATURE_PATTERN.test(String.fromCharCode(...source.subarray(0, 8)))) {
        throw new Error('source has no JPEG, PNG or HEIC signature');
      }
      const sizeBytes = Math.round(source.length * quality * scale ** 2);
      return createJpeg(readJpegLabel(source), Math.max(sizeBytes, MIN_SIZE_BYTES));
    },
  };
}
