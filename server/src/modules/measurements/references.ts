import type { TenantTransaction } from '../../database/tenant.js';
import { createNotFoundError } from '../../http/errors.js';
import type { SessionUser } from '../../http/router.js';
import { lockOpenReport } from '../reports/access.js';
import { isUnchanged, saveReportChanges } from '../reports/changes.js';
import type { ReferenceInput } from './schemas.js';
import { buildMeasurements, resolveReference } from './sensorValues.js';

interface ReferenceChange {
  reportId: string;
  pointId: string;
  /** Null removes the point's reference. */
  input: ReferenceInput | null;
}

/** Accepts an archived point, because the value may have been entered offline before that. */
export async function setReference(
  transaction: TenantTransaction,
  { reportId, pointId, input }: ReferenceChange,
  user: SessionUser,
): Promise<void> {
  const report = await lockOpenReport(transaction, reportId);
  const references = new Map(report.measurements.map(item => [item.pointId, item.reference]));
  references.set(pointId, input && (await resolveReference(transaction, pointId, input)));
  const measurements = await buildMeasurements(transaction, report.systemId, references);
  if (!measurements.some(item => item.pointId === pointId))
    throw createNotFoundError('point', pointId);
  const changes = { measurements: measurements.filter(item => item.reference !== null) };
  if (!isUnchanged(report, changes))
    await saveReportChanges(transaction, report, { changes, user });
}
