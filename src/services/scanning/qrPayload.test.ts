import fc from 'fast-check';
import { parseSystemId } from './qrPayload';

const PROPERTY_OPTIONS = { seed: 100, numRuns: 1000 };
const ID_PATTERN = /^[A-Za-z0-9][A-Za-z0-9._-]{0,63}$/;
const URL_PREFIXES = [
  'https://host/systems/',
  'http://host:8080/app/#/systems/',
  'https://host/open?a=b&systemId=',
];

it.each([
  'sys:S-100',
  'SYS:S-100',
  'sys:S-100\r\n',
  '\uFEFF sys: S-100',
  'https://host/systems/S-100/?a=b#c',
  'https://host/#/systems/S-100',
  'https://host/open?systemId=S-100',
  'https://host/#/open?system_id=S-100&a=b',
  'https://host/systems/S%2D100',
  'https://host/systems/view?systemId=S-100',
  'https://host/de/systems/S-100/reports/R-1',
  'https://host/systems/S-100?systemId=',
  'https://host/systems/S-100?from=/open?systemId=S-200',
  'HTTPS://HOST/SYSTEMS/S-100',
])('reads S-100 from %j', payload => {
  expect(parseSystemId(payload)).toBe('S-100');
});

it.each([
  '',
  'S-100',
  'sys:',
  'sys:..',
  'sys:S-100/documents',
  'sys:S-100\nsys:S-101',
  `sys:${'a'.repeat(65)}`,
  'WIFI:T:WPA;S:Plant room;P:sys:S-100;;',
  'https://host/reports/S-100',
  'https://host/ecosystems/S-100',
  'https://systems/S-100',
  'https://host/systems/',
  'https://host/systems/%E0%A4%A',
  'https://host/systems/S-100%2F..%2Fme',
  'ftp://host/systems/S-100',
])('reads no id from %j', payload => {
  expect(parseSystemId(payload)).toBeNull();
});

it('reads any valid id from any supported format', () => {
  const whitespace = fc.constantFrom('', ' ', '\r\n', '\t');
  const property = fc.property(
    fc.constantFrom('sys:', 'SYS:', ...URL_PREFIXES),
    fc.stringMatching(ID_PATTERN),
    whitespace,
    (prefix, id, padding) => {
      expect(parseSystemId(padding + prefix + id + padding)).toBe(id);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it('returns null or an id that is safe in a request path, for any text', () => {
  const urlSyntax = fc.constantFrom('/', '..', '%', '%2F', '%00', '?', '#', '&', '\n', 'S-1');
  const property = fc.property(
    fc.constantFrom('', 'sys:', ...URL_PREFIXES),
    fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.string({ unit: urlSyntax })),
    (prefix, text) => {
      const systemId = parseSystemId(prefix + text);
      expect(systemId === null || ID_PATTERN.test(systemId)).toBe(true);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
