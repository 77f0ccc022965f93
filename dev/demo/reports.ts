import { DAY_MS } from '../../src/utils/durations';
import { DEMO_ORGANIZATIONS } from './logins';
import { createChecklist, type DemoReport } from './reports/definition';
import { listRecentReports } from './reports/recent';
import { listDemoSystems } from './systems';
import type { DemoSystem } from './systems/definition';

const SERVICE_INTERVAL_DAYS = 91;

/** Newest first. */
const PAST_VISITS: [title: string, findings: string][] = [
  ['Routine service', 'No leaks. Pump delivery is within 3 % of its setting. Sensors calibrated.'],
  ['Annual service', 'Replaced the diaphragm, valve balls and seals. All interlocks tested.'],
  ['Routine service', 'The injection valve was partly blocked. Cleaned it and flushed the line.'],
  ['Routine service', 'A union on the dosing line was weeping. Fitted a new O-ring and retested.'],
  ['Routine service', 'Sensors were slow to respond. Cleaned them; replace at the next visit.'],
  ['Annual service', 'Renewed the dosing hoses and the foot valve. Washed out the bund.'],
];

function listPastReports(system: DemoSystem, lastVisitMs: number): DemoReport[] {
  const commissioning: DemoReport = {
    id: `R-${system.id}-0`,
    system,
    type: 'installation',
    status: 'closed',
    title: 'Commissioning',
    createdAtMs: Date.parse(`${system.installDate}T10:00:00Z`),
    findings: 'Installed, leak-tested and calibrated. Handed over in automatic operation.',
    checklist: createChecklist('installation'),
  };
  const visits = PAST_VISITS.map(([title, findings], index): DemoReport => ({
    id: `R-${system.id}-${PAST_VISITS.length - index}`,
    system,
    type: 'service',
    status: 'closed',
    title,
    createdAtMs: lastVisitMs - index * SERVICE_INTERVAL_DAYS * DAY_MS,
    findings,
    checklist: createChecklist('service'),
  }));
  return [...visits, commissioning];
}

/** The reports of the main organization; the others have none. */
export function listDemoReports(seedTimeMs: number): DemoReport[] {
  const morningMs = new Date(seedTimeMs).setUTCHours(9, 0, 0, 0);
  const pastReports = listDemoSystems(DEMO_ORGANIZATIONS.main.id).flatMap((system, index) =>
    listPastReports(system, morningMs - (SERVICE_INTERVAL_DAYS - 10 * index) * DAY_MS),
  );
  return [...listRecentReports(seedTimeMs), ...pastReports];
}
