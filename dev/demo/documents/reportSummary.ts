import type * as Schema from '../../../src/networking/generated/api';
import type { Block } from './pdf';

export function composeReportPage({
  findings,
  checklist,
}: Pick<Schema.Report, 'findings' | 'checklist'>): Block[] {
  const rows = checklist.map(({ label, done }) => [label, done ? 'Done' : 'Not done']);
  return [
    { heading: 'Findings' },
    { paragraph: findings },
    { heading: 'Checklist' },
    { table: [['Task', 'Result'], ...rows] },
  ];
}
