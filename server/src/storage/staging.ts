import { randomUUID } from 'node:crypto';
import type { FileSource, FileStorage } from './fileStorage.js';

export interface StoredFile {
  attachmentRef: string;
  sizeBytes: number;
}

export interface FileStaging {
  writeFile(source: FileSource): Promise<StoredFile>;
  /**
   * Call it last inside the transaction that refers to the files. A COMMIT whose response is lost
   * may have succeeded, so only the cleanup job may delete them afterwards.
   */
  retainFiles(): void;
}

/** Runs `callback`, then deletes the files that it wrote unless it called `retainFiles`. */
export async function stageFiles<Result>(
  storage: FileStorage,
  callback: (staging: FileStaging) => Promise<Result>,
): Promise<Result> {
  const writesByRef = new Map<string, Promise<void>>();
  try {
    return await callback({
      async writeFile(source) {
        const attachmentRef = randomUUID();
        const write = storage.writeFile(attachmentRef, source);
        writesByRef.set(attachmentRef, write);
        await write;
        return { attachmentRef, sizeBytes: await storage.getFileSize(attachmentRef) };
      },
      retainFiles: () => writesByRef.clear(),
    });
  } finally {
    await Promise.allSettled(writesByRef.values());
    await Promise.all([...writesByRef.keys()].map(storage.deleteFile));
  }
}
