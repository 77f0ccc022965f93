import { and, between, desc, eq } from 'drizzle-orm';
import { readings } from '../../database/schema/readings.js';
import { points } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import type { Reading } from '../systems/schemas.js';
import { getStaleThreshold } from '../systems/status.js';

/** Maps each point id to its last reading in the 15 minutes up to `time`, if it has one. */
export async function findReadingsAtTime(
  transaction: TenantTransaction,
  pointIds: string[],
  time: Date,
): Promise<Map<string, Reading>> {
  const lastReading = transaction
    .select({ ts: readings.ts, value: readings.value })
    .from(readings)
    .where(
      and(eq(readings.pointId, points.id), between(readings.ts, getStaleThreshold(time), time)),
    )
    .orderBy(desc(readings.ts))
    .limit(1)
    .as('last_reading');
  const rows = await transaction
    .select({ pointId: points.id, ts: lastReading.ts, value: lastReading.value })
    .from(points)
    .crossJoinLateral(lastReading)
    .where(equalsAny(points.id, pointIds));
  return new Map(rows.map(row => [row.pointId, { ts: row.ts.toISOString(), value: row.value }]));
}
