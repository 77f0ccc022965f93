import { buffer } from 'node:stream/consumers';
import { ApiError } from '../http/errors.js';
import type { FileStorage } from './fileStorage.js';

/** PDF readers accept the header anywhere in the first 1,024 bytes. */
const HEADER_LENGTH_BYTES = 1024;
const SIGNATURE_PATTERNS = { JPEG: /^\xff\xd8\xff/, PDF: /%PDF-\d\.\d/ };

/** Checks the content, since a client's file name and Content-Type may be wrong. Throws a 415. */
export async function assertFileType(
  storage: FileStorage,
  attachmentRef: string,
  fileType: keyof typeof SIGNATURE_PATTERNS,
): Promise<void> {
  const header = await buffer(storage.readFile(attachmentRef, HEADER_LENGTH_BYTES));
  if (SIGNATURE_PATTERNS[fileType].test(header.toString('latin1'))) return;
  const reason =
    header.length === 0
      ? 'it is empty'
      : `it starts with 0x${header.toString('hex', 0, 12)}, which is not the ${fileType} signature`;
  throw new ApiError(415, 'unsupported_file_type', `file is not a ${fileType}: ${reason}`);
}
