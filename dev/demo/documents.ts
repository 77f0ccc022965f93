import dayjs from 'dayjs';
import type * as Schema from '../../src/networking/generated/api';
import { DAY_MS } from '../../src/utils/durations';
import { composeManual } from './documents/manual';
import { composeOperatingLog } from './documents/operatingLog';
import { renderPdf, type Block } from './documents/pdf';
import { CHEMICALS, composeSafetyDataSheet } from './documents/safetyDataSheet';
import { composeWiringDiagram } from './documents/wiringDiagram';
import type { DemoSystem } from './systems/definition';
import { formatTimestamp } from './time';

export interface DemoDocument {
  id: string;
  systemId: string;
  category: Schema.DocumentCategory;
  title: string;
  createdAt: string;
  composePages: () => Block[][];
}

export function renderSystemPdf(
  system: { name: string; serialNumber: string },
  title: string,
  pages: Block[][],
): Promise<Uint8Array> {
  return renderPdf({ title, subtitle: `${system.name} · ${system.serialNumber}`, pages });
}

function defineOperatingLog(
  system: DemoSystem,
  monthsAgo: number,
  seedTimeMs: number,
): DemoDocument {
  const month = dayjs(seedTimeMs).startOf('month').subtract(monthsAgo, 'month');
  return {
    id: `${system.id}-log-${monthsAgo}`,
    systemId: system.id,
    category: 'log',
    title: `Operating log, ${month.format('MMMM')}`,
    createdAt: month.add(1, 'month').toISOString(),
    composePages: () => composeOperatingLog(system, month, seedTimeMs),
  };
}

export function listDemoDocuments(system: DemoSystem, seedTimeMs: number): DemoDocument[] {
  const defaults = {
    systemId: system.id,
    category: 'document',
    createdAt: `${system.installDate}T12:00:00.000Z`,
  } as const;
  return [
    {
      ...defaults,
      id: `${system.id}-manual`,
      title: 'Operating manual',
      composePages: () => composeManual(system),
    },
    {
      ...defaults,
      id: `${system.id}-safety`,
      title: `Safety data sheet, ${CHEMICALS[system.chemical].productName}`,
      createdAt: formatTimestamp(seedTimeMs - 128 * DAY_MS),
      composePages: () => composeSafetyDataSheet(system),
    },
    {
      ...defaults,
      id: `${system.id}-wiring`,
      title: 'Wiring diagram',
      composePages: () => composeWiringDiagram(system),
    },
    defineOperatingLog(system, 1, seedTimeMs),
    defineOperatingLog(system, 2, seedTimeMs),
  ];
}
