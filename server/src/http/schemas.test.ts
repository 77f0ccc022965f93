import { expect, it } from 'vitest';
import { timestampSchema } from './schemas.js';

it.each([
  '2026-03-05T08:30:00Z',
  '2026-03-05T08:30Z',
  '2026-03-05T09:30+01:00',
  '2026-03-05T09:30:00+0100',
  '2026-03-05T09:30:00.000+01',
  '2026-03-05T03:30-05',
])('accepts the timestamp %s', text => {
  expect(new Date(timestampSchema.parse(text))).toEqual(new Date('2026-03-05T08:30:00Z'));
});

it.each(['2026-03-05', '2026-03-05T09:30', '2026-03-05T09:30:00+1'])(
  'rejects the timestamp %s and names the expected form',
  text => {
    expect(() => timestampSchema.parse(text)).toThrow('with an offset, such as');
  },
);
