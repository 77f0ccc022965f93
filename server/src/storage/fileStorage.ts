import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

const ATTACHMENT_REF_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const SHARD_NAME_PATTERN = /^[0-9a-f]{2}$/;

export type FileSource = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
export type FileStorage = ReturnType<typeof createFileStorage>;

/** A new directory entry survives a power failure only after its directory is synchronised. */
async function syncDirectory(directory: string): Promise<void> {
  // Windows rejects fsync on a directory handle.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Immutable files, each named by a UUID (`attachmentRef`) and sharded by its first two digits. */
export function createFileStorage(storageDirectory: string) {
  function getFilePath(attachmentRef: string): string {
    return join(storageDirectory, attachmentRef.slice(0, 2), attachmentRef);
  }

  /** Resolves when the file is durable, so that a row may refer to it. */
  async function writeFile(attachmentRef: string, source: FileSource): Promise<void> {
    const path = getFilePath(attachmentRef);
    const createdDirectory = await mkdir(dirname(path), { recursive: true, mode: 0o750 });
    await pipeline(source, createWriteStream(path, { flags: 'wx', mode: 0o640, flush: true }));
    await syncDirectory(dirname(path));
    if (createdDirectory !== undefined) await syncDirectory(storageDirectory);
  }

  /** Opens the file on the first read, so that an unread response holds no file descriptor. */
  async function* readFile(attachmentRef: string, maxBytes = Infinity): AsyncGenerator<Buffer> {
    yield* createReadStream(getFilePath(attachmentRef), { end: maxBytes - 1 });
  }

  /** Yields the `attachmentRef` values of one shard at a time. Other files are ignored. */
  async function* listFiles(): AsyncGenerator<string[]> {
    await mkdir(storageDirectory, { recursive: true, mode: 0o750 });
    for (const shardName of await readdir(storageDirectory)) {
      if (!SHARD_NAME_PATTERN.test(shardName)) continue;
      const fileNames = await readdir(join(storageDirectory, shardName));
      yield fileNames.filter(fileName => ATTACHMENT_REF_PATTERN.test(fileName));
    }
  }

  return {
    getFilePath,
    writeFile,
    readFile,
    listFiles,
    getFileSize: async (attachmentRef: string) => (await stat(getFilePath(attachmentRef))).size,
    deleteFile: (attachmentRef: string) => rm(getFilePath(attachmentRef), { force: true }),
  };
}
