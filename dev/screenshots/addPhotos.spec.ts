import { getButton } from '../../e2e/support/locators';
import { DEMO_LOGINS } from '../demo/logins';
import { test } from './support/fixtures';
import { openReport, pressButton } from './support/navigation';

test.beforeEach(async ({ app, phone }) => {
  await phone.signIn(DEMO_LOGINS.technician);
  await openReport(app, 'Quarterly service');
  await pressButton(app, 'Add photo');
});

test('consent', async ({ app, page, captureState }) => {
  await captureState('source-menu', 'Photo library');

  await pressButton(app, 'Photo library');
  await captureState('library-consent', 'Use your photo library?');

  await pressButton(app, 'Not now');
  await pressButton(app, 'Add photo');
  await pressButton(app, 'Camera');
  await captureState('asking', 'Allow camera access');

  await pressButton(page, 'Don’t allow');
  await captureState('refused', 'Camera access is off');
});

test('a burst and its review', async ({ app, page, phone, captureState }) => {
  await pressButton(app, 'Camera');
  await pressButton(page, 'Allow');
  for (const flashMode of ['off', 'on', 'auto']) {
    await captureState(`flash-${flashMode}`, `Flash ${flashMode}`);
    await pressButton(app, `Flash ${flashMode}`);
  }

  // The third capture stays pending, which holds the burst at two frames.
  await phone.evaluate(({ imaging, capturedFlashModes }) => {
    const { captureFrame } = imaging;
    const release = new Promise(resolve => (window.completeCapture = resolve));
    imaging.captureFrame = mode =>
      capturedFlashModes.length < 2 ? captureFrame(mode) : release.then(() => captureFrame(mode));
  });
  await getButton(app, 'Take photo').hover();
  await page.mouse.down();
  await captureState('burst', 'Burst · 2 of 10');

  await page.mouse.up();
  await page.evaluate(() => window.completeCapture());
  await pressButton(app, /^Next/);
  await app.getByLabel('Caption (optional)').fill('Old foot valve, seat is scored');
  await captureState('review', getButton(app, /^Attach/));

  await pressButton(app, 'Back');
  await pressButton(app, 'Close');
  await captureState('discard-confirmation', 'Keep for later');

  await pressButton(app, 'Keep for later');
  await captureState('kept-for-later', getButton(app, 'Review'));
});
