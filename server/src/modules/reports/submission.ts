import type { TenantTransaction } from '../../database/tenant.js';
import { MINUTE_MS } from '../../durations.js';
import { ApiError } from '../../http/errors.js';
import type { SessionUser } from '../../http/router.js';
import { captureMeasurements, type VisitTimes } from '../measurements/sensorValues.js';
import { lockOpenReport } from './access.js';
import { saveReportChanges } from './changes.js';
import { hasFindingsOrPhoto } from './editing.js';
import type { VisitTimesInput } from './schemas.js';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** An omitted time takes its default, limited so that it cannot contradict the other time. */
function resolveVisitTimes(
  input: VisitTimesInput,
  firstEditedAt: Date | null,
  now: Date,
): VisitTimes {
  let arrivedAt = new Date(input.arrivedAt ?? firstEditedAt ?? now);
  let finishedAt = new Date(input.finishedAt ?? now);
  if (arrivedAt > finishedAt && !input.arrivedAt) arrivedAt = finishedAt;
  if (arrivedAt > finishedAt && !input.finishedAt) finishedAt = arrivedAt;

  if (arrivedAt > finishedAt || finishedAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS) {
    throw new ApiError(
      422,
      'invalid_visit_times',
      `arrivedAt (${arrivedAt.toISOString()}) must not be after finishedAt (${finishedAt.toISOString()}), ` +
        `and neither may be more than 5 minutes after the server's time (${now.toISOString()})`,
    );
  }
  return { arrivedAt, finishedAt };
}

export async function submitReport(
  transaction: TenantTransaction,
  reportId: string,
  input: VisitTimesInput,
  user: SessionUser,
): Promise<void> {
  const report = await lockOpenReport(transaction, reportId);
  if (!(await hasFindingsOrPhoto(transaction, report))) {
    throw new ApiError(422, 'report_empty', `report "${reportId}" has blank findings and no photo`);
  }
  const now = new Date();
  const visitTimes = resolveVisitTimes(input, report.firstEditedAt, now);
  await saveReportChanges(transaction, report, {
    changes: {
      ...visitTimes,
      status: 'submitted',
      submittedBy: user.displayName,
      submittedAt: now,
      measurements: await captureMeasurements(transaction, report, visitTimes),
    },
    user,
    eventType: 'report_submitted',
  });
}
