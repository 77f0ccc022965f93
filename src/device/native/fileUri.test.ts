import { convertPathToUri, convertUriToPath } from './fileUri';

describe.each([
  ['/cache/manual.pdf', 'file:///cache/manual.pdf'],
  ['/cache/Pump #2?.pdf', 'file:///cache/Pump%20%232%3F.pdf'],
  ['/cache/Säure 12%.pdf', 'file:///cache/S%C3%A4ure%2012%25.pdf'],
])('%s', (path, uri) => {
  it('converts to a URI', () => expect(convertPathToUri(path)).toBe(uri));
  it('converts from a URI', () => expect(convertUriToPath(uri)).toBe(path));
});
