import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import busboy from 'busboy';
import type { FileStaging, StoredFile } from '../storage/staging.js';
import { ApiError } from './errors.js';

/** The allowance for boundaries, part headers and fields. */
const MAX_OVERHEAD_BYTES = 65_536;

interface Upload {
  fields: Record<string, string>;
  file: StoredFile;
}

function createSizeError(maxFileBytes: number): ApiError {
  return new ApiError(413, 'file_too_large', `file exceeds the limit of ${maxFileBytes} bytes`);
}

function createBodyError(reason: string): ApiError {
  return new ApiError(422, 'invalid_request', `multipart body: ${reason}`);
}

function createParser({ headers }: IncomingMessage, maxFileBytes: number) {
  const contentType = headers['content-type'] ?? '';
  if (!/^multipart\/form-data\b/i.test(contentType)) {
    throw new ApiError(
      415,
      'unsupported_media_type',
      `Content-Type is "${contentType}", expected "multipart/form-data"`,
    );
  }
  if (Number(headers['content-length']) > maxFileBytes + MAX_OVERHEAD_BYTES) {
    throw createSizeError(maxFileBytes);
  }
  try {
    // busboy reports a limit when it is reached, not when it is exceeded.
    const limits = { fileSize: maxFileBytes + 1, files: 1, fieldSize: 4096, fields: 50 };
    return busboy({ headers, limits });
  } catch {
    throw createBodyError(`Content-Type "${contentType}" has no valid boundary parameter`);
  }
}

/** Streams the `file` part into `staging` and collects the other fields, in any order. */
export async function receiveUpload(
  request: IncomingMessage,
  staging: FileStaging,
  maxFileBytes: number,
): Promise<Upload> {
  const parser = createParser(request, maxFileBytes);
  const fields: Record<string, string> = {};
  let fileWrite: Promise<StoredFile> | undefined;
  let receivedBytes = 0;

  const file = await new Promise<StoredFile | undefined>((resolve, reject) => {
    parser.on('field', (name, value) => (fields[name] = value));
    parser.on('file', (name, stream) => {
      // The parser or `fileWrite` reports the same error, but an unhandled one ends the process.
      stream.on('error', () => undefined);
      stream.on('limit', () => reject(createSizeError(maxFileBytes)));
      if (name !== 'file')
        return reject(createBodyError(`the file part is named "${name}", expected "file"`));
      fileWrite = staging.writeFile(stream);
      fileWrite.catch(reject);
    });
    parser.on('filesLimit', () => reject(createBodyError('more than one file part')));
    parser.on('fieldsLimit', () => reject(createBodyError('more than 50 fields')));
    parser.on('error', (error: Error) => reject(createBodyError(error.message)));
    parser.on('finish', () => resolve(fileWrite));
    finished(request).catch(() => reject(createBodyError('the connection closed before its end')));
    request.on('data', (chunk: Buffer) => {
      receivedBytes += chunk.length;
      if (receivedBytes > maxFileBytes + MAX_OVERHEAD_BYTES) reject(createSizeError(maxFileBytes));
    });
    // `pipeline` would destroy the socket on an error, before the error response is sent.
    request.pipe(parser);
  }).finally(() => {
    request.unpipe(parser);
    parser.destroy();
  });

  if (!file) throw createBodyError('expected a part named "file" with a filename');
  return { fields, file };
}
