import { listEntries } from '../../src/database/outboxRepository';
import { getReportResource } from '../../src/services/resources/reportResource';
import type { Resource } from '../../src/services/resources/resource';
import type { Session } from '../../src/services/session/session';
import type { Phone } from '../fakes/phone';
import { createJpeg } from '../fakes/syntheticImages';

/** Reads `resource` as a screen would, without a request. */
export async function readStoredData<Data>(
  session: Session,
  resource: Resource<Data>,
  rowLimit = 1000,
) {
  const stored = await session.database.runTransaction(transaction =>
    resource.read(transaction, rowLimit),
  );
  return stored?.data;
}

export function readStoredReport(session: Session, reportId: string) {
  return readStoredData(session, getReportResource(reportId));
}

export function readOutbox(session: Session) {
  return session.database.runTransaction(listEntries);
}

/** Queues a JPEG whose caption and embedded label are `label`, always from the same temporary path. */
export function queuePhoto(
  phone: Phone,
  session: Session,
  reportId: string,
  label: string,
  sizeBytes?: number,
  takenAt = session.clock.getTimestamp(),
) {
  const path = `${phone.disk.getCacheDirectory()}/capture.jpg`;
  phone.disk.writeFile(path, createJpeg(label, sizeBytes));
  return session.reportEditor.addPhoto(reportId, {
    path,
    caption: label,
    takenAt,
  });
}
