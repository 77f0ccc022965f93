import { startSyncedServices } from '../../dev/testing/startSyncedServices';
import { ApiError, ConnectionError } from './errors';

async function startDownloadTest() {
  const app = await startSyncedServices();
  const destinationPath = `${app.session.directories.persistent}/manual.pdf`;
  const downloadManual = () =>
    app.session.api.downloadDocument('S-100-manual', { destinationPath });
  return { ...app, destinationPath, downloadManual };
}

it('refreshes an expired token instead of storing the 401 body', async () => {
  const { phone, server, destinationPath, downloadManual } = await startDownloadTest();
  server.expireAccessTokens();

  await downloadManual();

  expect(new TextDecoder().decode(phone.disk.readFile(destinationPath))).toMatch(/^%PDF/);
});

it.each([
  ['interruptedBody', ConnectionError],
  [500, ApiError],
])('leaves no file after %s', async (fault, errorType) => {
  const { phone, downloadManual } = await startDownloadTest();
  const initialPaths = phone.disk.listFilePaths().sort();
  phone.network.injectFault({ path: /^\/documents/, fault });

  await expect(downloadManual()).rejects.toThrow(errorType);

  expect(phone.disk.listFilePaths().sort()).toEqual(initialPaths);
});
