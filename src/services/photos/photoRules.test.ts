import { getPhotoCapacity, limitCaption } from './photoRules';

it.each([
  ['an empty report', 50, {}, 'technician'],
  ['49 photos', 1, { photos: Array(49) }, 'technician'],
  ['51 photos', 0, { photos: Array(51) }, 'technician'],
  ['a submitted report', 0, { status: 'submitted' }, 'technician'],
  ['a queued Submit', 0, { isSubmitQueued: true }, 'technician'],
  ['a viewer', 0, {}, 'viewer'],
])('gives %s a capacity of %i', (_name, expected, overrides, role) => {
  expect(getPhotoCapacity({ status: 'open', photos: [], ...overrides }, { role })).toBe(expected);
});

it.each([
  ['keeps 200 characters', 'a'.repeat(200), 'a'.repeat(200)],
  ['cuts character 201', 'a'.repeat(201), 'a'.repeat(200)],
  ['keeps a surrogate pair that fits', `${'a'.repeat(198)}🧪`, `${'a'.repeat(198)}🧪`],
  ['drops a surrogate pair across the limit', `${'a'.repeat(199)}🧪`, 'a'.repeat(199)],
  ['joins pasted lines', 'Foot\r\nvalve', 'Foot valve'],
])('limitCaption %s', (_name, text, expected) => {
  expect(limitCaption(text)).toBe(expected);
});
