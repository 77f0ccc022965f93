import type { Transaction } from '../../database/database';
import { listEntries } from '../../database/outboxRepository';
import { hasFailed } from './ordering';

export interface UnsentWork {
  photoCount: number;
  /** Entries other than photos. */
  changeCount: number;
  failedCount: number;
}

export async function readUnsentWork(transaction: Transaction): Promise<UnsentWork> {
  const entries = await listEntries(transaction);
  const photoCount = entries.filter(entry => entry.operation.type === 'addPhoto').length;
  return {
    photoCount,
    changeCount: entries.length - photoCount,
    failedCount: entries.filter(hasFailed).length,
  };
}
