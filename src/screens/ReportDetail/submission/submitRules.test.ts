import { HOUR_MS } from '../../../utils/durations';
import { getDefaultArrivalTime, getSubmitError, listSubmitNotes } from './submitRules';

it.each([
  [{ findings: ' \n' }, 'Add findings or a photo'],
  [{ findings: 'Leak' }, null],
  [{ photos: [{}] }, null],
  [
    { unsentEntries: [{ failureCode: 'findings_conflict' }] },
    'Choose which findings to keep first',
  ],
])('gives a report with %j the error %p', (fields, expectedError) => {
  const report = { status: 'open', findings: '', photos: [], unsentEntries: [], ...fields };

  expect(getSubmitError(report, false)).toBe(expectedError);
});

it.each([
  ['2026-05-04T08:00:00Z', '2026-05-04T08:00:00Z'],
  ['2026-05-04T11:00:00Z', '2026-05-04T10:00:00Z'],
  [null, '2026-05-04T10:00:00Z'],
])('at 10:00 defaults the arrival for a first edit at %p to %s', (firstEditedAt, expectedTime) => {
  const nowMs = Date.parse('2026-05-04T10:00:00Z');

  expect(getDefaultArrivalTime(firstEditedAt, nowMs)).toBe(Date.parse(expectedTime));
});

it.each([
  [12, 'Time on site: 12 h'],
  [13, '13 h on site. Is that right?'],
])('describes a visit of %d hours as "%s"', (hours, text) => {
  expect(listSubmitNotes({ checklist: [] }, hours * HOUR_MS, 0)).toMatchObject([{ text }]);
});

it('warns of unticked items and of photos that are not attached', () => {
  expect(listSubmitNotes({ checklist: [{ done: false }] }, 0, 2).slice(1)).toMatchObject([
    { text: '1 checklist item not ticked' },
    { text: '2 photos are not attached and will not be submitted' },
  ]);
});
