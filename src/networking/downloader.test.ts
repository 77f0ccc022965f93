import { startSyncedServices } from '../../dev/testing/startSyncedServices';
import { ApiError, ConnectionError } from './errors';

async function startDownloadTest() {
  const app = await startSyncedServices();
  const destinationPath = `${app.session.directories.persistent}/document.pdf`;
  const downloadDocument = () =>
    app.session.api.downloadDocument(app.server.data.documents[0], { destinationPath });
  return { ...app, destinationPath, downloadDocument };
}

it('refreshes an expired token instead of storing the 401 body', async () => {
  const { phone, server, destinationPath, downloadDocument } = await startDownloadTest();
  server.expireAccessTokens();

  await downloadDocument();

  expect(new TextDecoder().decode(phone.disk.readFile(destinationPath))).toMatch(/^%PDF/);
});

it.each([
  ['interruptedBody', ConnectionError],
  [500, ApiError],
])('leaves no file after %s', async (fault, errorType) => {
  const { phone, downloadDocument } = await startDownloadTest();
  const initialPaths = phone.disk.listFilePaths().sort();
  phone.network.injectFault({ path: /^\/documents/, fault });

  await expect(downloadDocument()).rejects.toThrow(errorType);

  expect(phone.disk.listFilePaths().sort()).toEqual(initialPaths);
});
