import type * as Schema from '../../src/networking/generated/api';
import type { InMemoryData } from './data';
import type { EventLog } from './eventLog';
import { findById } from './http';
import { classifyValue, summarizePoints } from './status';

/** Replaces the point's latest reading and updates the statuses. It opens no alarm. */
export function storeReading(
  data: InMemoryData,
  eventLog: EventLog,
  pointId: string,
  reading: Schema.Reading,
): void {
  const point = findById(data.points, 'point', pointId);
  point.latestReading = reading;
  point.status = classifyValue(point, reading.value);
  point.isStale = false;
  const system = findById(data.systems, 'system', point.systemId);
  const previousStatus = system.status;
  Object.assign(system, summarizePoints(system.id, data.points));
  if (system.status !== previousStatus)
    eventLog.appendEvent({ type: 'system_changed', systemId: system.id });
}
