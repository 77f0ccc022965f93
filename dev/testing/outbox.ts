import { listEntries } from '../../src/database/outboxRepository';
import type { Session } from '../../src/services/session/session';
import type { Phone } from '../fakes/phone';
import { createJpeg } from '../fakes/syntheticImages';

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

/** Makes the first attempt and all three retries, without their delays. */
export async function exhaustRetries(session: Session): Promise<void> {
  for (let attempt = 0; attempt < 4; attempt += 1) await session.outbox.sendNow();
}
