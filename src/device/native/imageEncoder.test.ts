import { ImageManipulator } from 'expo-image-manipulator';
import { createImageEncoder } from './imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockContext() {
  const release = jest.fn();
  const createImage = width => ({
    width,
    release,
    saveAsync: async ({ format, compress }) => ({ uri: `file:///${width}-${compress}.${format}` }),
  });
  const context = {
    release,
    renderAsync: jest.fn(async () => createImage(4000)),
    resize: ({ width }) => ({ renderAsync: async () => createImage(width) }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

const encodeJpeg = scale => createImageEncoder().encodeJpeg('/a.heic', { quality: 0.8, scale });

it.each([
  [1, '/4000-0.8.jpeg'],
  [1 / 3, '/1333-0.8.jpeg'],
])('saves scale %d as %s', async (scale, expectedPath) => {
  mockContext();

  expect(await encodeJpeg(scale)).toBe(expectedPath);
});

it('releases the context and both images', async () => {
  const { release } = mockContext();

  await encodeJpeg(0.5);

  expect(release).toHaveBeenCalledTimes(3);
});

it('releases the context when the source is not decodable', async () => {
  const { release, renderAsync } = mockContext();
  renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

  await expect(encodeJpeg(1)).rejects.toThrow('Loading bitmap failed');

  expect(release).toHaveBeenCalledTimes(1);
});
