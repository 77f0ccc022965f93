import { mergeFindings } from './findingsText';

it.each([
  ['Theirs', 'Mine', 'Theirs\n\nMine'],
  ['Shared\nTheirs', 'Shared\nMine', 'Shared\nTheirs\n\nMine'],
  ['Shared\nTheirs', 'Shared', 'Shared\nTheirs'],
  ['Pump not ok', 'ok', 'Pump not ok\n\nok'],
  ['', 'Mine', 'Mine'],
  ['Theirs', '', 'Theirs'],
])('merges %j and %j into %j', (serverFindings, localFindings, expected) => {
  expect(mergeFindings(serverFindings, localFindings)).toBe(expected);
});
