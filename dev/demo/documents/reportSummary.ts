import type { Schemas } from '../apiTypes';
import type { Block } from './pdf';

export function composeReportPage({
  findings,
  checklist,
}: Pick<Schemas['Report'], 'findings' | 'checklist'>): Block[] {
  const rows = checklist.map(({ label, done }) => [label, done ? 'Done' : 'Not done']);
  return [
    { heading: 'Findings' },
    { paragraph: findings },
    { heading: 'Checklist' },
    { table: [['Task', 'Result'], ...rows] },
  ];
}
