import * as library from '@dr.pogodin/react-native-fs';
import { createFileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(),
  exists: jest.fn(),
  readdir: jest.fn(),
  stat: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe.each([
  ['listDirectory', 'readdir', []],
  ['getFileSize', 'stat', null],
  ['deletePath', 'unlink', undefined],
])('%s', (method, libraryMethod, expected) => {
  beforeEach(() => library[libraryMethod].mockRejectedValue(new Error('native failure')));

  it('resolves for a missing path', async () => {
    library.exists.mockResolvedValue(false);

    expect(await createFileSystem()[method]('/a')).toEqual(expected);
  });

  it('rejects when it fails on an existing path', async () => {
    library.exists.mockResolvedValue(true);

    await expect(createFileSystem()[method]('/a')).rejects.toThrow('native failure');
  });
});

it('reports the size of an empty file as 0', async () => {
  library.stat.mockResolvedValue({ size: 0 });

  expect(await createFileSystem().getFileSize('/a')).toBe(0);
});

it('creates an upload part with a file URI', () => {
  expect(createFileSystem().createUploadPart('/photos/1.jpg', 'a.jpg', 'image/jpeg')).toEqual({
    uri: 'file:///photos/1.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

describe('downloadFile', () => {
  function startDownload({ statusCode, controller = new AbortController() } = {}) {
    const promise = statusCode ? Promise.resolve({ statusCode }) : new Promise(() => {});
    library.downloadFile.mockReturnValue({ jobId: 7, promise });
    const onProgress = jest.fn();
    const result = createFileSystem().downloadFile({
      url: 'https://doseline.test/file',
      headers: { Authorization: 'Bearer token' },
      destinationPath: '/documents/a.pdf',
      signal: controller.signal,
      onProgress,
    });
    return { result, controller, onProgress, options: library.downloadFile.mock.lastCall?.[0] };
  }

  it('sends the headers and bypasses the HTTP cache', () => {
    expect(startDownload().options).toMatchObject({
      headers: { Authorization: 'Bearer token' },
      cacheable: false,
    });
  });

  it.each([200, 401])('resolves with status %d', async statusCode => {
    expect(await startDownload({ statusCode }).result).toBe(statusCode);
  });

  it.each([
    [900, 900],
    [-1, 0],
  ])('reports contentLength %d as totalBytes %d', (contentLength, totalBytes) => {
    const { options, onProgress } = startDownload();

    options.progress({ bytesWritten: 300, contentLength });

    expect(onProgress).toHaveBeenCalledWith(300, totalBytes);
  });

  it('rejects when iOS offers to resume', async () => {
    const { result, options } = startDownload();

    options.resumable();

    await expect(result).rejects.toThrow('interrupted');
  });

  it('rejects on abort although the native transfer has stalled', async () => {
    const { result, controller } = startDownload();

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
    expect(library.stopDownload).toHaveBeenCalledWith(7);
  });

  it('starts no transfer for an aborted signal', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(startDownload({ controller }).result).rejects.toThrow('aborted');
    expect(library.downloadFile).not.toHaveBeenCalled();
  });
});
