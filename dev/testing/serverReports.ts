import type { InMemoryServer } from '../api/inMemoryServer';

/** The in-memory server's row, which a test can read and change. */
export function findServerReport({ data }: InMemoryServer, reportId: string) {
  return data.reports.find(report => report.id === reportId);
}
