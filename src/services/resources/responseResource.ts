import type { Transaction } from '../../database/database';
import {
  readResponse,
  writeResponses,
  type ResponseRow,
  type Stored,
} from '../../database/responseRepository';
import type { Api } from '../../networking/api';
import type { ResourceKey } from './queryCache';
import type { Resource } from './resource';
import type { WriteGuard } from './writeGuard';

/** A resource that is stored as one whole response. */
interface ResponseResource<Data> extends Resource<Data> {
  readData: (transaction: Transaction) => Promise<Stored<Data> | null>;
  createRow: (data: Data, refreshedAt: number) => ResponseRow;
}

export function storeResponses(
  transaction: Transaction,
  claimRow: WriteGuard,
  rows: ResponseRow[],
) {
  return writeResponses(
    transaction,
    rows.filter(row => claimRow('responses', row.key)),
  );
}

/** The stored response is deleted together with the system `systemId`. */
export function defineResponseResource<Data>(
  key: ResourceKey,
  systemId: string | null,
  fetchData: (api: Api) => Promise<Data>,
): ResponseResource<Data> {
  const rowKey = key.join('/');
  const createRow = (data: Data, refreshedAt: number) => ({
    key: rowKey,
    systemId,
    data,
    refreshedAt,
  });
  return {
    key,
    createRow,
    readData: transaction => readResponse<Data>(transaction, rowKey),
    refreshData: async ({ api, clock, database, queries, createWriteGuard }) => {
      const claimRow = createWriteGuard();
      const row = createRow(await fetchData(api), clock.getTime());
      await database.runTransaction(transaction => storeResponses(transaction, claimRow, [row]));
      await queries.publishStoredChange(key);
    },
  };
}
