import { and, eq, isNull, or } from 'drizzle-orm';
import { points } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import { findReadingsAtTime } from '../readings/lookup.js';
import type { ReportRow } from '../reports/access.js';
import { requireSystem } from '../systems/access.js';
import { limitColumns, listPoints } from '../systems/points.js';
import type { Limits, Reading } from '../systems/schemas.js';
import { getPointStatus } from '../systems/status.js';
import type { Measurement, ReferenceInput, SensorValue } from './schemas.js';

export interface VisitTimes {
  arrivedAt: Date;
  finishedAt: Date;
}

function createSensorValue(reading: Reading | undefined, limits: Limits): SensorValue | null {
  return reading ? { ...reading, status: getPointStatus(reading.value, limits) } : null;
}

export async function listSensorValues(
  transaction: TenantTransaction,
  systemId: string,
  time: Date,
) {
  await requireSystem(transaction, systemId);
  const systemPoints = await listPoints(transaction, [systemId]);
  const readings = await findReadingsAtTime(
    transaction,
    systemPoints.map(point => point.id),
    time,
  );
  return systemPoints.flatMap(point => {
    const sensorValue = createSensorValue(readings.get(point.id), point);
    return sensorValue ? { ...sensorValue, pointId: point.id } : [];
  });
}

/** Builds a measurement, without visit values, for each point that is active or in `references`. */
export async function buildMeasurements(
  transaction: TenantTransaction,
  systemId: string,
  references: Map<string, Measurement['reference']>,
): Promise<Measurement[]> {
  const rows = await transaction
    .select({
      pointId: points.id,
      pointName: points.name,
      unit: points.unit,
      decimalPlaces: points.decimalPlaces,
      ...limitColumns,
    })
    .from(points)
    .where(
      and(
        eq(points.systemId, systemId),
        or(isNull(points.archivedAt), equalsAny(points.id, [...references.keys()])),
      ),
    )
    .orderBy(points.sortIndex, points.id);
  return rows.map(row => ({
    ...row,
    asFound: null,
    asLeft: null,
    reference: references.get(row.pointId) ?? null,
  }));
}

/** Pairs a handheld value with the sensor's value at `measuredAt`. */
export async function resolveReference(
  transaction: TenantTransaction,
  pointId: string,
  { value, measuredAt }: ReferenceInput,
): Promise<Measurement['reference']> {
  const time = new Date(measuredAt);
  const readings = await findReadingsAtTime(transaction, [pointId], time);
  return {
    value,
    measuredAt: time.toISOString(),
    sensorValue: readings.get(pointId)?.value ?? null,
  };
}

/** Looks up each sensor value that is null. Statuses use the limits stored in the measurement. */
export async function fillMissingSensorValues(
  transaction: TenantTransaction,
  measurements: Measurement[],
  { arrivedAt, finishedAt }: VisitTimes,
): Promise<Measurement[]> {
  const pointIds = measurements.map(measurement => measurement.pointId);
  const arrivalReadings = await findReadingsAtTime(transaction, pointIds, arrivedAt);
  const finishReadings = await findReadingsAtTime(transaction, pointIds, finishedAt);
  const results: Measurement[] = [];
  for (const measurement of measurements) {
    const { pointId, asFound, asLeft, reference } = measurement;
    results.push({
      ...measurement,
      asFound: asFound ?? createSensorValue(arrivalReadings.get(pointId), measurement),
      asLeft: asLeft ?? createSensorValue(finishReadings.get(pointId), measurement),
      reference:
        reference?.sensorValue === null
          ? await resolveReference(transaction, pointId, reference)
          : reference,
    });
  }
  return results;
}

/**
 * Builds the measurements that are frozen at submission. References are paired again, because a
 * gateway may have delivered a closer reading since they were entered.
 */
export async function captureMeasurements(
  transaction: TenantTransaction,
  report: ReportRow,
  visitTimes: VisitTimes,
): Promise<Measurement[]> {
  const references = new Map(
    report.measurements.map(({ pointId, reference }) => [
      pointId,
      reference && { ...reference, sensorValue: null },
    ]),
  );
  const measurements = await buildMeasurements(transaction, report.systemId, references);
  return fillMissingSensorValues(transaction, measurements, visitTimes);
}
