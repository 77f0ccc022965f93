import { expect } from '@playwright/test';
import sharp from 'sharp';
import { test as base } from './support/fixtures';
import { getButton } from './support/locators';

const test = base.extend({
  /** An open service report without photos, shown on a technician's phone. */
  report: async ({ app, phone, organization }, use) => {
    const { platform } = organization;
    const { id } = await organization.createReport((await organization.createSystem()).id);
    const path = `/platform/reports/${id}`;
    await phone.signIn(await organization.createUser());
    await app.getByRole('tab', { name: /^Reports/ }).click();
    await getButton(app, /^Quarterly service,/).click();
    await use({
      id,
      listPhotos: async () => (await platform.requestJson('GET', path)).photos,
      readPhotoFile: async (photo, size = 'original') => {
        const response = await platform.sendRequest(
          'GET',
          `${path}/photos/${photo.id}/file?size=${size}`,
        );
        return Buffer.from(await response.arrayBuffer());
      },
    });
  },
});

async function openCamera(app, page) {
  await getButton(app, 'Add photo').click();
  await getButton(app, 'Camera').click();
  await getButton(page, 'Allow').click();
}

async function pickFiles(app, page, buffers) {
  await getButton(app, 'Add photo').click();
  await getButton(app, 'Photo library').click();
  await getButton(app, 'Allow and choose').click();
  const files = buffers.map(buffer => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await page.getByLabel('Browse files').setInputFiles(files);
}

/** 60 × 40 pixels as stored, with a black top left quadrant. */
function createOrientedJpeg(orientation) {
  return sharp(Buffer.from([0, 255, 255, 255]), { raw: { width: 2, height: 2, channels: 1 } })
    .resize(60, 40, { fit: 'fill', kernel: 'nearest' })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** Ignores the EXIF orientation. */
async function describePixels(jpeg) {
  const { width, height } = await sharp(jpeg).metadata();
  const quadrants = await sharp(jpeg).resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
  const blackIndex = quadrants.findIndex(brightness => brightness < 128);
  return `${width}x${height} ${blackIndex < 2 ? 'top' : 'bottom'} ${blackIndex % 2 ? 'right' : 'left'}`;
}

test('acceptance check 6: an offline burst of 3 photos with flash on is pending, then uploaded and visible on the platform', async ({
  app,
  page,
  phone,
  report,
}) => {
  await phone.setState({ networkMode: 'offline' });
  await openCamera(app, page);
  await getButton(app, 'Flash off').click();
  // The third capture completes only after the release, so the frame count is independent of timing.
  await phone.evaluate(({ imaging, capturedFlashModes }) => {
    const { captureFrame } = imaging;
    imaging.captureFrame = async flashMode => {
      if (capturedFlashModes.length === 2) {
        await new Promise(resolve => (window.completeCapture = resolve));
      }
      return captureFrame(flashMode);
    };
  });

  await getButton(app, 'Take photo').hover();
  await page.mouse.down();
  await page.waitForFunction(() => 'completeCapture' in window);
  await expect(app.getByText('Burst · 2 of 10')).toBeVisible();
  await page.mouse.up();
  await expect(app.getByText('Burst · 2 of 10')).toBeHidden();
  await page.evaluate(() => window.completeCapture());
  await getButton(app, 'Next, 3 photos').click();
  await app.getByLabel('Caption (optional)').fill('Fußventil 🧪');
  await getButton(app, 'Attach 3 photos').click();

  await expect(getButton(app, /^Photo \d,.* pending$/)).toHaveCount(3);
  await expect(app.getByText('Waiting for connection', { exact: true })).toBeVisible();
  expect(await phone.evaluate(({ capturedFlashModes }) => capturedFlashModes)).toEqual([
    'on',
    'on',
    'on',
  ]);
  expect(await report.listPhotos()).toEqual([]);

  await phone.setState({ networkMode: 'online' });

  await expect(getButton(app, /^Photo \d,.* uploaded$/)).toHaveCount(3);
  const photos = await report.listPhotos();
  expect(photos.map(photo => photo.caption)).toEqual(['Fußventil 🧪', null, null]);
  const files = await Promise.all(photos.map(photo => report.readPhotoFile(photo)));
  expect(new Set(files.map(file => file.toString('base64'))).size).toBe(3);
  for (const file of files) {
    expect(await sharp(file).metadata()).toMatchObject({ format: 'jpeg', width: 2000 });
  }
});

test('photo 50 is stored once and shown as uploaded although its response is lost', async ({
  app,
  page,
  phone,
  report,
}) => {
  test.slow();
  await pickFiles(app, page, Array(49).fill(await createOrientedJpeg(1)));
  await getButton(app, 'Attach 49 photos').click({ timeout: 0 });
  await getButton(app, 'Photo 49, uploaded').waitFor({ timeout: 0 });
  const path = `/reports/${report.id}/photos`;
  await phone.injectFault({ method: 'POST', path, fault: 'lostResponse', count: 1 });

  await openCamera(app, page);
  await getButton(app, 'Take photo').click();
  await getButton(app, 'Next, 1 photo').click();
  await getButton(app, 'Attach 1 photo').click();

  const listUploadStatuses = ({ network }, uploadPath) =>
    network.requests.filter(request => request.path === uploadPath).map(request => request.status);
  await expect.poll(async () => (await phone.evaluate(listUploadStatuses, path))[50]).toBe(201);
  await expect(getButton(app, 'Photo 50, uploaded')).toBeVisible();
  expect(await report.listPhotos()).toHaveLength(50);
  await getButton(app, 'Add photo').click();
  await expect(app.getByText('Remove one to add another.')).toBeVisible();
});

test('library photos with EXIF orientations 1 to 8 are stored upright', async ({
  app,
  page,
  report,
}) => {
  await pickFiles(app, page, await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(createOrientedJpeg)));
  await getButton(app, 'Attach 8 photos').click();
  await getButton(app, 'Photo 8, uploaded').waitFor();

  const photos = await report.listPhotos();
  for (const size of ['original', 'thumbnail']) {
    const descriptions = photos.map(photo =>
      report.readPhotoFile(photo, size).then(describePixels),
    );
    expect(await Promise.all(descriptions)).toEqual([
      '60x40 top left',
      '60x40 top right',
      '60x40 bottom right',
      '60x40 bottom left',
      '40x60 top left',
      '40x60 top right',
      '40x60 bottom right',
      '40x60 bottom left',
    ]);
  }
});

test('a swipe in the viewer shows the next photo', async ({ app, page, report }) => {
  await pickFiles(app, page, await Promise.all([1, 3].map(createOrientedJpeg)));
  await getButton(app, 'Attach 2 photos').click();
  await expect.poll(report.listPhotos).toHaveLength(2);
  await getButton(app, /^Photo 1,/).click();

  await app.getByRole('img', { name: 'Photo 1 of 2' }).hover({ position: { x: 360, y: 300 } });
  await page.mouse.down();
  await page.mouse.move(30, 420, { steps: 10 });
  await page.mouse.up();

  await expect(app.getByRole('heading', { name: '2 of 2' })).toBeVisible();
});
