import type * as Schema from '../../../src/networking/generated/api';
import type { Block } from './pdf';

type SystemDetails = Pick<
  Schema.System,
  'systemType' | 'customerName' | 'addressText' | 'installDate' | 'components'
>;
type PointDetails = Schema.Limits & { name: string; unit: string };

function formatPointLabel({ name, unit }: PointDetails): string {
  return unit ? `${name}, ${unit}` : name;
}

export function composeDatasheetPage(system: SystemDetails, points: PointDetails[]): Block[] {
  const componentRows = system.components.map(({ name, partNumber, serialNumber }) => [
    name,
    partNumber ?? '–',
    serialNumber ?? '–',
  ]);
  const limitRows = points.map(point => [
    formatPointLabel(point),
    `${point.warnLow ?? '–'} / ${point.warnHigh ?? '–'}`,
    `${point.alarmLow ?? '–'} / ${point.alarmHigh ?? '–'}`,
  ]);
  return [
    { heading: 'This system' },
    {
      table: [
        ['Type', system.systemType],
        ['Customer', system.customerName],
        ['Location', system.addressText],
        ['Installed', system.installDate],
      ],
    },
    { heading: 'Components' },
    { table: [['Component', 'Part number', 'Serial number'], ...componentRows] },
    { heading: 'Measuring points' },
    { table: [['Point', 'Warning, low / high', 'Alarm, low / high'], ...limitRows] },
  ];
}
