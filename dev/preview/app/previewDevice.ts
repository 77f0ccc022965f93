import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Device } from '../../../src/device/device';
import { createFakeCameraViews } from '../../fakes/fakeCameraViews';
import { createFakeDevice } from '../../fakes/fakeDevice';
import { createFakeSqlite } from '../../fakes/fakeSqlite';
import type { Launch } from '../../fakes/launch';
import type { Preview } from '../preview';
import { createPdfView } from './pdfView';
import { createTimedSqlite } from './timedSqlite';
import { createViewfinder } from './viewfinder';

/** An `Image` with this URI reports an error without a request. */
const MISSING_FILE_URI = 'data:,';

export function createPreviewDevice(launch: Launch, preview: Preview): Device {
  const { disk } = launch;
  const device = createFakeDevice(launch);
  const objectUrls = new WeakMap<Uint8Array, string>();

  function getFileUri(path: string): string {
    if (!disk.hasFile(path)) return MISSING_FILE_URI;
    const bytes = disk.readFile(path);
    const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
    objectUrls.set(bytes, url);
    return url;
  }

  return {
    ...device,
    ...createFakeCameraViews(launch, createViewfinder(preview)),
    PdfView: createPdfView(disk),
    fileSystem: { ...device.fileSystem, getFileUri },
    sqlite: createTimedSqlite(createFakeSqlite(launch, { locateFile: () => sqliteWasmUrl })),
  };
}
