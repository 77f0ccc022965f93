import type { Dependencies } from '../dependencies.js';
import { deleteExpiredIdempotencyKeys } from '../http/idempotency.js';
import { createFileStorage } from '../storage/fileStorage.js';
import { deleteUnreferencedFiles } from '../storage/unreferencedFiles.js';
import type { Job } from './job.js';

export function createStorageJobs({ config, database }: Dependencies): Job[] {
  const storage = createFileStorage(config.storageDirectory);
  return [
    {
      name: 'delete-unreferenced-files',
      schedule: '40 2 * * *',
      runTask: () => deleteUnreferencedFiles(database, storage),
    },
    {
      name: 'delete-expired-idempotency-keys',
      schedule: '50 2 * * *',
      runTask: () => deleteExpiredIdempotencyKeys(database),
    },
  ];
}
