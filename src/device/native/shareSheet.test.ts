import Share from 'react-native-share';
import { createShareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it.each([
  [['/cache/Pump #2.pdf'], { url: 'file:///cache/Pump%20%232.pdf' }],
  [['/cache/a.pdf', '/cache/b.pdf'], { urls: ['file:///cache/a.pdf', 'file:///cache/b.pdf'] }],
])('shares %j as %j', async (paths, expected) => {
  const type = 'application/pdf';

  await createShareSheet().shareFiles(paths, type);

  expect(Share.open).toHaveBeenLastCalledWith({ ...expected, type, failOnCancel: false });
});

it('shares text without failing on cancel', async () => {
  await createShareSheet().shareText('pH 7.2');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'pH 7.2', failOnCancel: false });
});
