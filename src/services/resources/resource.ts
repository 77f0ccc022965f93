import type { Transaction } from '../../database/database';
import type { Stored } from '../../database/responseRepository';
import { ConnectionError, isNotFoundError } from '../../networking/errors';
import type { SessionContext } from '../session/sessionContext';
import type { ResourceKey } from './queryCache';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

/** Server data that screens read from SQLite. */
export interface Resource<Data> {
  key: ResourceKey;
  /** Null when nothing is stored. Only a paged resource uses `rowLimit`. */
  readData: (transaction: Transaction, rowLimit: number) => Promise<Stored<Data> | null>;
  /** Fetches, stores and publishes the change. A paged resource resolves with its page. */
  refreshData: (context: SessionContext, cursor?: string) => Promise<Page | void>;
}

export interface RefreshResult {
  outcome: 'refreshed' | 'notFound' | 'unreachable' | 'failed';
  itemCount: number;
  nextCursor: string | null;
}

/** Refreshes one page of `resource`. Never rejects. */
export async function refreshResource(
  context: SessionContext,
  resource: Resource<unknown>,
  cursor?: string,
): Promise<RefreshResult> {
  try {
    const page = await resource.refreshData(context, cursor);
    return {
      outcome: 'refreshed',
      itemCount: page?.items.length ?? 0,
      nextCursor: page?.nextCursor ?? null,
    };
  } catch (error) {
    context.reportFailure(error);
    return { outcome: classifyError(error), itemCount: 0, nextCursor: null };
  }
}

function classifyError(error: unknown): RefreshResult['outcome'] {
  if (isNotFoundError(error)) return 'notFound';
  return error instanceof ConnectionError ? 'unreachable' : 'failed';
}
