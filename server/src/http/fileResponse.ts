import { ReadableStream } from 'node:stream/web';
import contentDisposition from 'content-disposition';
import type { Context } from 'hono';
import type { FileStorage } from '../storage/fileStorage.js';

const FILE_EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg' };
/** Path separators, characters that Windows reserves, and control and direction characters. */
const UNSAFE_FILE_NAME_PATTERN = /[\\/:*?"<>|\p{Cc}\p{Bidi_Control}]+/gu;

interface FileDescription {
  mediaType: keyof typeof FILE_EXTENSIONS;
  /** Any text; it becomes the file name. */
  title: string;
}

export function createFileHeaders({ mediaType, title }: FileDescription, sizeBytes: number) {
  const baseName = title.replace(UNSAFE_FILE_NAME_PATTERN, '-').replace(/^[-.\s]+|\.pdf$/gi, '');
  const fileName = `${baseName || 'file'}.${FILE_EXTENSIONS[mediaType]}`;
  // The library's own fallback is ISO 8859-1, which clients decode inconsistently.
  const fallback = fileName.replace(/[^ -~]/gu, '_');
  return {
    'Content-Type': mediaType,
    'Content-Length': String(sizeBytes),
    'Content-Disposition': contentDisposition(fileName, { fallback }),
  };
}

export async function sendStoredFile(
  context: Context,
  storage: FileStorage,
  file: FileDescription & { attachmentRef: string },
) {
  const { attachmentRef } = file;
  const sizeBytes = await storage.getFileSize(attachmentRef);
  const body = ReadableStream.from(storage.readFile(attachmentRef)) as globalThis.ReadableStream;
  return context.body(body, 200, {
    ...createFileHeaders(file, sizeBytes),
    ETag: `"${attachmentRef}"`,
  });
}
