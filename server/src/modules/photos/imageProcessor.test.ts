import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createJpeg, listStoredFiles, padFile } from '../../testing/fileFactory.js';
import { createReportFixture, uploadPhoto } from '../../testing/recordFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();
const { technicianClient, reportPath } = await createReportFixture(server);

async function createThumbnail(file) {
  const { body } = await uploadPhoto(technicianClient, reportPath, { file });
  return sharp(
    (await technicianClient.get(`${reportPath}/photos/${body.id}/file?size=thumbnail`)).bytes,
  );
}

/** Overwrites the dimensions in the frame header of a small JPEG. */
async function createJpegDeclaring(sidePixels, progressive = false) {
  const file = await createJpeg({ progressive });
  const frameOffset = file.indexOf(progressive ? 'ffc2' : 'ffc0', 0, 'hex');
  file.writeUInt16BE(sidePixels, frameOffset + 5);
  file.writeUInt16BE(sidePixels, frameOffset + 7);
  return file;
}

it.each([
  [1, 60, 'top left'],
  [2, 60, 'top right'],
  [3, 60, 'bottom right'],
  [4, 60, 'bottom left'],
  [5, 40, 'top left'],
  [6, 40, 'top right'],
  [7, 40, 'bottom right'],
  [8, 40, 'bottom left'],
])(
  'applies EXIF orientation %i to the thumbnail',
  async (orientation, expectedWidth, expectedCorner) => {
    const thumbnail = await createThumbnail(
      await sharp(await createJpeg())
        .withMetadata({ orientation })
        .toBuffer(),
    );

    const corners = await thumbnail
      .clone()
      .resize(2, 2, { fit: 'fill' })
      .greyscale()
      .raw()
      .toBuffer();
    const blackCornerIndex = corners.indexOf(Math.min(...corners));
    expect(['top left', 'top right', 'bottom left', 'bottom right'][blackCornerIndex]).toBe(
      expectedCorner,
    );
    expect((await thumbnail.metadata()).autoOrient.width).toBe(expectedWidth);
  },
);

it('makes a 640-pixel thumbnail of a 200 MP photo', async () => {
  const file = await sharp({
    create: { width: 16_384, height: 12_288, channels: 3, background: 'grey' },
  })
    .jpeg({ optimizeCoding: false })
    .toBuffer();

  expect(await (await createThumbnail(file)).metadata()).toMatchObject({ width: 640, height: 480 });
});

it('accepts a progressive JPEG', async () => {
  const file = await createJpeg({ progressive: true });

  expect((await uploadPhoto(technicianClient, reportPath, { file })).status).toBe(201);
});

it('accepts the invalid scan parameters that some phone cameras write', async () => {
  const file = await createJpeg();
  file[file.indexOf('ffda', 0, 'hex') + 12] = 0;

  expect((await uploadPhoto(technicianClient, reportPath, { file })).status).toBe(201);
});

it.each([
  ['HEIC bytes named .jpg', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  [
    'a PNG',
    async () =>
      sharp(await createJpeg())
        .png()
        .toBuffer(),
  ],
  ['a JPEG signature before other data', () => padFile(Buffer.from('ffd8ff', 'hex'), 100)],
  ['a JPEG that is truncated in its header', async () => (await createJpeg()).subarray(0, 100)],
  [
    'a JPEG that is truncated in its pixels',
    async () => (await createJpeg({ width: 3000, height: 2000 })).subarray(0, -2000),
  ],
  [
    'a truncated progressive JPEG',
    async () =>
      (await createJpeg({ width: 3000, height: 2000, progressive: true })).subarray(0, -2000),
  ],
  ['a small JPEG that declares 196 MP', () => createJpegDeclaring(14_000)],
])('returns 415 and stores no file for %s', async (_, createFile) => {
  const initialFiles = await listStoredFiles(server);

  const response = await uploadPhoto(technicianClient, reportPath, { file: await createFile() });

  expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_file_type' } });
  expect(await listStoredFiles(server)).toEqual(initialFiles);
});

it.each([
  [65_000, false],
  [5002, true],
])(
  'returns 413 for a JPEG that declares %i pixels a side (progressive: %s)',
  async (sidePixels, progressive) => {
    const file = await createJpegDeclaring(sidePixels, progressive);

    expect(await uploadPhoto(technicianClient, reportPath, { file })).toMatchObject({
      status: 413,
      body: { code: 'file_too_large' },
    });
  },
);
