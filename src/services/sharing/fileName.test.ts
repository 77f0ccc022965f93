import { createFileName } from './fileName';

it.each([
  ['Prüfbericht 03/2026 #2 NaOCl 12%', 'Prüfbericht 03-2026 #2 NaOCl 12%.pdf'],
  ['../../doseline.sqlite', '-..-doseline.sqlite.pdf'],
  ['Manual.PDF', 'Manual.pdf'],
  ['Log\r\n"March"?', 'Log March.pdf'],
  ['Invoice\u202Eexe', 'Invoice exe.pdf'],
  ['操作手册', '操作手册.pdf'],
  [' ... ', 'Doseline.pdf'],
  ['', 'Doseline.pdf'],
])('names the title %j as %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

it.each(['a', '水', '🧪'])(
  'cuts a long title of %s between characters, within 255 bytes',
  character => {
    const fileName = createFileName(character.repeat(300), 'pdf');

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    expect(fileName).toMatch(new RegExp(`^${character}+\\.pdf$`, 'u'));
  },
);
