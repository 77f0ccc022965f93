import type { DownloadRequest, FileSystem } from '../../src/device/fileSystem';
import type { Launch } from './launch';
import type { Bytes } from './phoneState';

/** The media type of an upload part whose file is missing. Sending it fails, as on a phone. */
export const MISSING_FILE_MEDIA_TYPE = 'application/x-missing-file';

export function createFakeFileSystem({
  phone,
  disk,
  signal,
  createNativeCall,
}: Launch): FileSystem {
  function assertFileIsAbsent(path: string): void {
    if (disk.hasFile(path)) throw new Error(`EEXIST: file "${path}" already exists`);
  }

  async function downloadFile(request: DownloadRequest): Promise<number> {
    const { url, headers, destinationPath } = request;
    const chunks: Bytes[] = [];
    let receivedBytes = 0;
    try {
      const response = await phone.network.sendRequest(new Request(url, { headers }), {
        signal: AbortSignal.any([request.signal, signal]),
        onChunk: (chunk, { ok, headers: responseHeaders }) => {
          if (!ok) return;
          chunks.push(chunk);
          receivedBytes += chunk.length;
          const totalBytes = Number(responseHeaders.get('Content-Length'));
          // The library throttles progress, so the final event is usually missing.
          if (receivedBytes !== totalBytes) request.onProgress(receivedBytes, totalBytes);
        },
      });
      return response.status;
    } finally {
      const bytes = new Uint8Array(await new Blob(chunks).arrayBuffer());
      if (!signal.aborted && chunks.length > 0) disk.writeFile(destinationPath, bytes);
    }
  }

  return {
    documentDirectory: disk.getDocumentDirectory(),
    cacheDirectory: disk.getCacheDirectory(),
    createDirectory: createNativeCall(disk.createDirectory),
    listDirectory: createNativeCall(disk.listDirectory),
    getFileSize: createNativeCall(path => (disk.hasFile(path) ? disk.readFile(path).length : null)),
    moveFile: createNativeCall((sourcePath, destinationPath) => {
      assertFileIsAbsent(destinationPath);
      disk.renameFile(sourcePath, destinationPath);
    }),
    copyFile: createNativeCall((sourcePath, destinationPath) => {
      assertFileIsAbsent(destinationPath);
      disk.writeFile(destinationPath, disk.readFile(sourcePath));
    }),
    deletePath: createNativeCall(disk.deletePath),
    getFreeBytes: createNativeCall(disk.getFreeBytes),
    // Termination rejects a download, so that the caller clears its timers.
    downloadFile,
    getFileUri: path => `file://${path.split('/').map(encodeURIComponent).join('/')}`,
    createUploadPart: (path, fileName, mediaType) =>
      disk.hasFile(path)
        ? new File([disk.readFile(path)], fileName, { type: mediaType })
        : new File([], fileName, { type: MISSING_FILE_MEDIA_TYPE }),
  };
}
