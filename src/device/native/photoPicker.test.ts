import { launchImageLibrary } from 'react-native-image-picker';
import { createPhotoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

it('returns at most maxCount paths when the picker ignores the limit', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///cache/pump%201.jpg' }, { uri: 'file:///cache/valve.jpg' }],
  });

  expect(await createPhotoPicker().pickPhotos(1)).toEqual(['/cache/pump 1.jpg']);
});

it('returns no paths when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await createPhotoPicker().pickPhotos(5)).toEqual([]);
});

it('rejects when the library resolves with an errorCode', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(createPhotoPicker().pickPhotos(5)).rejects.toThrow('"others": Activity error');
});
