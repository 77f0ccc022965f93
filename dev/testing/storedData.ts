import { getReportResource } from '../../src/services/resources/reportResource';
import type { Resource } from '../../src/services/resources/resource';
import type { Session } from '../../src/services/session/session';

/** Reads `resource` as a screen would, without a request. */
export async function readStoredData<Data>(
  session: Session,
  resource: Resource<Data>,
  rowLimit = 1000,
) {
  const stored = await session.database.runTransaction(transaction =>
    resource.readData(transaction, rowLimit),
  );
  return stored?.data;
}

export function readStoredReport(session: Session, reportId: string) {
  return readStoredData(session, getReportResource(reportId));
}
