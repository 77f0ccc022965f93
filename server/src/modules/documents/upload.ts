import type { IncomingMessage } from 'node:http';
import { receiveUpload } from '../../http/multipart.js';
import type { FileStorage } from '../../storage/fileStorage.js';
import { assertFileType } from '../../storage/fileTypes.js';
import type { FileStaging } from '../../storage/staging.js';

const MAX_PDF_BYTES = 100_000_000;

export async function receivePdfUpload(
  request: IncomingMessage,
  storage: FileStorage,
  staging: FileStaging,
) {
  const upload = await receiveUpload(request, staging, MAX_PDF_BYTES);
  await assertFileType(storage, upload.file.attachmentRef, 'PDF');
  return upload;
}
