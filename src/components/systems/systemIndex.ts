import type { SystemStatus, SystemSummary } from '../../networking/generated/api';
import { getNaturalSortKey, normalizeText } from '../../utils/search';
import { STATUSES_WORST_FIRST } from '../statusAppearance';

export type SystemSortOrder = 'status' | 'name';

export interface SystemCriteria {
  searchText: string;
  status: SystemStatus | 'all';
  sortOrder: SystemSortOrder;
}

export const DEFAULT_CRITERIA: SystemCriteria = {
  searchText: '',
  status: 'all',
  sortOrder: 'status',
};

interface IndexEntry {
  systemIndex: number;
  name: string;
  serialNumber: string;
  sortKey: string;
}

function normalizeSerialNumber(text: string): string {
  return normalizeText(text).replace(/[\s./_-]/g, '');
}

/** Normalizes and sorts by name in advance, so that a keystroke costs only a linear scan. */
export function createSystemIndex(systems: readonly SystemSummary[]): IndexEntry[] {
  return systems
    .map((system, systemIndex) => {
      const name = normalizeText(system.name);
      const serialNumber = normalizeSerialNumber(system.serialNumber);
      // The id keeps systems of the same name in the same order across refreshes.
      return {
        systemIndex,
        name,
        serialNumber,
        sortKey: `${getNaturalSortKey(name)}\n${system.id}`,
      };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

/** Whether one index serves both lists, as it does when a refresh changes only statuses. */
export function canShareIndex(
  first: readonly SystemSummary[],
  second: readonly SystemSummary[],
): boolean {
  return (
    first.length === second.length &&
    first.every(({ id, name, serialNumber }, index) => {
      const other = second[index];
      return id === other?.id && name === other.name && serialNumber === other.serialNumber;
    })
  );
}

/** A name matches the search words in any order; a serial number matches without its separators. */
export function selectSystems(
  systems: readonly SystemSummary[],
  index: readonly IndexEntry[],
  { searchText, status, sortOrder }: SystemCriteria,
): SystemSummary[] {
  const words = normalizeText(searchText).split(/\s+/);
  const serialNumber = normalizeSerialNumber(searchText);
  const matchesSearch = (entry: IndexEntry) =>
    words.every(word => entry.name.includes(word)) ||
    (serialNumber !== '' && entry.serialNumber.includes(serialNumber));

  const matches = index
    .filter(matchesSearch)
    .flatMap(entry => systems[entry.systemIndex] ?? [])
    .filter(system => status === 'all' || system.status === status);
  return sortOrder === 'name'
    ? matches
    : STATUSES_WORST_FIRST.flatMap(group => matches.filter(system => system.status === group));
}

export function countSystemsByStatus(
  systems: readonly SystemSummary[],
): Record<SystemStatus, number> {
  const counts = { alarm: 0, warning: 0, offline: 0, ok: 0 };
  for (const { status } of systems) {
    counts[status]++;
  }
  return counts;
}
