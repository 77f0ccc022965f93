import { drawPlantRoomScene } from '../demo/scenes';
import type { Imaging } from '../fakes/phone';
import type { Bytes } from '../fakes/phoneState';

const FRAME_WIDTH = 2000;
const FRAME_QUALITY = 0.92;
/** Each frame is cropped at a random offset of up to this share, so that a burst's frames differ. */
const MAX_OFFSET_RATIO = 0.04;

export function getSceneUrl(sceneIndex: number): string {
  return `data:image/svg+xml,${encodeURIComponent(drawPlantRoomScene(sceneIndex))}`;
}

async function drawJpeg(
  size: { width: number; height: number },
  quality: number,
  drawContent: (context: CanvasRenderingContext2D) => void,
): Promise<Bytes> {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`cannot create a canvas of ${size.width} × ${size.height} pixels`);
  drawContent(context);
  const blob = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', quality),
  );
  if (!blob) throw new Error(`cannot encode a canvas of ${size.width} × ${size.height} pixels`);
  return new Uint8Array(await blob.arrayBuffer());
}

export async function captureScene(sceneIndex: number, brightness = 1): Promise<Bytes> {
  const image = Object.assign(new Image(), { src: getSceneUrl(sceneIndex) });
  await image.decode();
  const size = { width: FRAME_WIDTH, height: (FRAME_WIDTH * image.height) / image.width };
  const getOffset = (length: number) => -Math.random() * MAX_OFFSET_RATIO * length;
  return drawJpeg(size, FRAME_QUALITY, context => {
    if (brightness !== 1) context.filter = `brightness(${brightness})`;
    context.translate(getOffset(size.width), getOffset(size.height));
    context.scale(1 + MAX_OFFSET_RATIO, 1 + MAX_OFFSET_RATIO);
    context.drawImage(image, 0, 0, size.width, size.height);
  });
}

export function createCanvasImaging(getSceneIndex: () => number): Imaging {
  return {
    captureFrame: flashMode => captureScene(getSceneIndex(), flashMode === 'on' ? 1.12 : 1),
    encodeJpeg: async (source, { quality, scale }) => {
      // Decoding applies the EXIF orientation.
      const bitmap = await createImageBitmap(new Blob([source]));
      const width = Math.ceil(bitmap.width * scale);
      const height = Math.ceil(bitmap.height * scale);
      return drawJpeg({ width, height }, quality, context => {
        context.drawImage(bitmap, 0, 0, width, height);
        bitmap.close();
      });
    },
  };
}
