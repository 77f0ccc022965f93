import sharp from 'sharp';
import { createFileStorage } from '../storage/fileStorage.js';

/** Creates a JPEG whose top left quarter is black and whose remainder is white. */
export function createJpeg({ width = 60, height = 40, progressive = false } = {}): Promise<Buffer> {
  return sharp({
    create: { width: width / 2, height: height / 2, channels: 3, background: 'black' },
  })
    .extend({ right: width / 2, bottom: height / 2, background: 'white' })
    .jpeg({ progressive })
    .toBuffer();
}

export function createPdf(comment = 'test'): Buffer {
  return Buffer.from(`%PDF-1.7\n% ${comment}\n%%EOF\n`);
}

/** Decoders ignore the zero bytes that this appends. */
export function padFile(file: Buffer, sizeBytes: number): Buffer {
  return Buffer.concat([file], sizeBytes);
}

/** Sends a `Buffer` as a file part, and omits an undefined value. */
export function buildFormData(fields: Record<string, string | Buffer | undefined>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === 'string') formData.append(name, value);
    else if (value) formData.append(name, new Blob([new Uint8Array(value)]), 'upload.jpg');
  }
  return formData;
}

export async function listStoredFiles(server: {
  config: { storageDirectory: string };
}): Promise<string[]> {
  const attachmentRefs: string[] = [];
  for await (const shard of createFileStorage(server.config.storageDirectory).listFiles())
    attachmentRefs.push(...shard);
  return attachmentRefs.sort();
}
