import { canShareIndex, createSystemIndex, selectSystems } from './systemIndex';

const SYSTEMS = [
  { id: '1', name: 'Tower 10', serialNumber: 'DS-2024-0117', status: 'ok' },
  { id: '2', name: 'tower 2', serialNumber: 'DS-2023-0950', status: 'ok' },
  { id: '3', name: 'Überlauf Straße', serialNumber: 'A1', status: 'alarm' },
  { id: '4', name: 'Łódź ClO₂', serialNumber: 'B1', status: 'offline' },
  { id: '5', name: "Wren's pool", serialNumber: 'C1', status: 'warning' },
];

function selectNames(criteria) {
  const defaults = { searchText: '', status: 'all', sortOrder: 'name' };
  return selectSystems(SYSTEMS, createSystemIndex(SYSTEMS), { ...defaults, ...criteria }).map(
    system => system.name,
  );
}

it.each([
  ['  TOWER  2 ', 'tower 2'],
  ['uberlauf strasse', 'Überlauf Straße'],
  ['straße über', 'Überlauf Straße'],
  ['lodz clo2', 'Łódź ClO₂'],
  ['wren’s', "Wren's pool"],
  ['ds-2024', 'Tower 10'],
  ['2024 0117', 'Tower 10'],
])('finds only the matching system for "%s"', (searchText, expectedName) => {
  expect(selectNames({ searchText })).toEqual([expectedName]);
});

it.each(['-', '.*', '('])('treats "%s" as text', searchText => {
  expect(selectNames({ searchText })).toEqual([]);
});

it('filters by status', () => {
  expect(selectNames({ status: 'ok' })).toEqual(['tower 2', 'Tower 10']);
});

it('sorts names in natural order, ignoring case and accents', () => {
  expect(selectNames({ sortOrder: 'name' })).toEqual([
    'Łódź ClO₂',
    'tower 2',
    'Tower 10',
    'Überlauf Straße',
    "Wren's pool",
  ]);
});

it('sorts by worst status, then by name', () => {
  expect(selectNames({ sortOrder: 'status' })).toEqual([
    'Überlauf Straße',
    "Wren's pool",
    'Łódź ClO₂',
    'tower 2',
    'Tower 10',
  ]);
});

it.each([
  [{ status: 'alarm' }, true],
  [{ name: 'Tower 11' }, false],
  [{ serialNumber: 'D1' }, false],
])('after the change %j, reuses the index: %p', (change, expected) => {
  expect(canShareIndex(SYSTEMS, [{ ...SYSTEMS[0], ...change }, ...SYSTEMS.slice(1)])).toBe(
    expected,
  );
});
