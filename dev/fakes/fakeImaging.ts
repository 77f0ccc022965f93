import type { CameraHandle, FlashMode } from '../../src/device/cameraView';
import type { ImageEncoder } from '../../src/device/imageEncoder';
import type { Launch } from './launch';

/** Every capture overwrites the same temporary file. */
export function createFakeCamera({ phone, disk, createNativeCall }: Launch): CameraHandle {
  const writeFile = createNativeCall(disk.writeFile);
  let isCapturing = false;

  async function capturePhoto(flashMode: FlashMode): Promise<string> {
    const path = `${disk.getCacheDirectory()}/capture.jpg`;
    await writeFile(path, await phone.imaging.captureFrame(flashMode));
    phone.capturedFlashModes.push(flashMode);
    return path;
  }

  return {
    capturePhoto: createNativeCall(flashMode => {
      if (isCapturing) throw new Error('capturePhoto is already in progress');
      if (flashMode === 'on' && !phone.getState().hasFlash) {
        throw new Error('flashMode is "on", but the camera has no flash');
      }
      isCapturing = true;
      return capturePhoto(flashMode).finally(() => (isCapturing = false));
    }),
  };
}

export function createFakeImageEncoder({ phone, disk, createNativeCall }: Launch): ImageEncoder {
  const writeFile = createNativeCall(disk.writeFile);
  return {
    encodeJpeg: createNativeCall(async (sourcePath, options) => {
      const path = `${disk.getCacheDirectory()}/${crypto.randomUUID()}.jpg`;
      await writeFile(path, await phone.imaging.encodeJpeg(disk.readFile(sourcePath), options));
      return path;
    }),
  };
}
