import sharp from 'sharp';
import { drawPlantRoomScene } from './scenes';

/** Rasterizes a scene as a JPEG that is `width` pixels wide. */
export function renderScenePhoto(sceneIndex: number, width = 1600): Promise<Uint8Array> {
  return sharp(Buffer.from(drawPlantRoomScene(sceneIndex)))
    .resize(width)
    .jpeg({ quality: 85 })
    .toBuffer();
}
