import { request, type IncomingMessage } from 'node:http';
import { onTestFinished } from 'vitest';

export const MULTIPART_HEADERS = { 'Content-Type': 'multipart/form-data; boundary=boundary' };
export const FILE_PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

/** Sends `bodyStart` as the start of a multipart POST whose body never ends. */
export function startPartialUpload(
  url: string,
  accessToken: string,
  bodyStart: string,
  headers?: Record<string, string>,
) {
  const upload = request(url, {
    method: 'POST',
    headers: { ...MULTIPART_HEADERS, Authorization: `Bearer ${accessToken}`, ...headers },
  });
  const responseStatus = new Promise<number | undefined>(resolve => {
    upload.on('response', (response: IncomingMessage) => resolve(response.statusCode));
    upload.on('error', () => resolve(undefined));
  });
  const abortUpload = () => void upload.destroy();
  upload.write(bodyStart);
  onTestFinished(abortUpload);
  return { responseStatus, abortUpload };
}
