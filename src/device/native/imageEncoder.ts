import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImageEncoder } from '../imageEncoder';
import { convertPathToUri, convertUriToPath } from './fileUri';

export function createImageEncoder(): ImageEncoder {
  return {
    async encodeJpeg(sourcePath, { quality, scale }) {
      const context = ImageManipulator.manipulate(convertPathToUri(sourcePath));
      let original: ImageRef | undefined;
      let resized: ImageRef | undefined;
      try {
        original = await context.renderAsync();
        if (scale !== 1) {
          const width = Math.max(1, Math.round(original.width * scale));
          resized = await context.resize({ width }).renderAsync();
        }
        const image = resized ?? original;
        const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
        return convertUriToPath(uri);
      } finally {
        // A decoded 48 MP photo holds about 190 MB of native memory until it is released.
        resized?.release();
        original?.release();
        context.release();
      }
    },
  };
}
