import { describeSignOutLoss, formatInitials } from './settingsText';

it.each([
  ['Alex Morgan', 'AM'],
  [' élodie van der Berg ', 'ÉB'],
  ['Priya', 'P'],
  ['Sam Lee (external)', 'SL'],
  ['007', ''],
])('formats the initials of "%s" as "%s"', (displayName, expected) => {
  expect(formatInitials(displayName)).toBe(expected);
});

it.each([
  [0, 0, null],
  [0, 1, '1 change has not been sent and will be lost.'],
  [2, 1, '2 photos and 1 change have not been sent and will be lost.'],
])('describes the loss of %i photos and %i changes', (photoCount, changeCount, expected) => {
  expect(describeSignOutLoss({ photoCount, changeCount })).toBe(expected);
});
