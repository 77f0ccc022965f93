import type { Transaction } from '../../database/database';
import { listEntries, type OutboxEntry } from '../../database/outboxRepository';
import { hasFailed } from './ordering';

export interface UnsentWork {
  entries: OutboxEntry[];
  photoCount: number;
  /** Entries other than photos. */
  changeCount: number;
  failedCount: number;
}

export async function readUnsentWork(transaction: Transaction): Promise<UnsentWork> {
  const entries = await listEntries(transaction);
  const photoCount = entries.filter(entry => entry.operation.type === 'addPhoto').length;
  return {
    entries,
    photoCount,
    changeCount: entries.length - photoCount,
    failedCount: entries.filter(hasFailed).length,
  };
}
