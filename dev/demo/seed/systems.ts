import type * as Schema from '../../../src/networking/generated/api';
import { HOUR_MS } from '../../../src/utils/durations';
import { createFileForm, type ApiClient } from '../apiClient';
import { computeReading } from '../curves';
import { listDemoDocuments, renderSystemPdf } from '../documents';
import { listReadingTimes, postReadings } from '../gateway';
import { listDemoReports } from '../reports';
import { VISIT_DURATION_MS } from '../reports/definition';
import type { DemoSystem } from '../systems/definition';

/** Seven days of readings, and one at each end of every visit for its report's measurements. */
function listHistoricalReadings(system: DemoSystem, seedTimeMs: number) {
  const visitTimes = listDemoReports(seedTimeMs)
    .filter(report => report.system === system && report.status !== 'open')
    .flatMap(({ createdAtMs }) => [createdAtMs, createdAtMs + VISIT_DURATION_MS]);
  const times = [...visitTimes, ...listReadingTimes(seedTimeMs)].sort(
    (left, right) => left - right,
  );
  return times.flatMap(timeMs =>
    system.points
      .filter(({ silentHours = 0 }) => timeMs <= seedTimeMs - silentHours * HOUR_MS)
      .map(point => computeReading(point, timeMs, seedTimeMs)),
  );
}

export async function seedSystem(
  platform: ApiClient,
  system: DemoSystem,
  seedTimeMs: number,
): Promise<void> {
  await platform.requestJson(
    'PUT',
    `/platform/systems/${system.id}`,
    system satisfies Schema.SystemInput,
  );
  for (const { id, composePages, ...fields } of listDemoDocuments(system, seedTimeMs)) {
    const pdf = await renderSystemPdf(system, fields.title, composePages());
    await platform.requestJson(
      'PUT',
      `/platform/documents/${id}`,
      createFileForm(fields, pdf, 'application/pdf'),
    );
  }
  // Readings come last, because a system that has any counts as seeded.
  await postReadings(platform, listHistoricalReadings(system, seedTimeMs));
}

export async function acknowledgePastAlarms(
  technician: ApiClient,
  systemId: string,
): Promise<void> {
  const alarms = await technician.requestJson<Schema.AlarmPage>(
    'GET',
    `/systems/${systemId}/alarms`,
  );
  for (const alarm of alarms.items.filter(({ endedAt }) => endedAt !== null)) {
    await technician.requestJson('POST', `/alarms/${alarm.id}/acknowledge`);
  }
}
