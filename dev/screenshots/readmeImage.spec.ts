import { join } from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { getButton } from '../../e2e/support/locators';
import { DEMO_LOGINS } from '../demo/logins';
import { ROOT_DIRECTORY } from '../scripts/environment';
import { getContentFrame, REGULAR_VIEWPORT, test } from './support/fixtures';
import { getSkeleton, openReport, openTab, pressButton } from './support/navigation';
import { waitForStableLayout } from './support/pageChecks';

const PIXEL_RATIO = 1.5;
const MARGIN = 44;
const GAP = 32;
const CORNER_RADIUS = 44;
const MAX_SIZE_BYTES = 400_000;

test.use({ deviceScaleFactor: PIXEL_RATIO });

function drawRow(screenshots) {
  const { width, height } = REGULAR_VIEWPORT;
  const rowWidth = screenshots.length * (width + GAP) - GAP + 2 * MARGIN;
  const rowHeight = height + 2 * MARGIN;
  const size = `width="${width}" height="${height}"`;
  const screens = screenshots.map(
    (png, index) => `
      <g transform="translate(${MARGIN + index * (width + GAP)} ${MARGIN})">
        <rect ${size} rx="${CORNER_RADIUS}" stroke="#0F1C22" stroke-width="12" />
        <image ${size} clip-path="url(#screen)" href="data:image/png;base64,${png.toString('base64')}" />
      </g>`,
  );
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${rowWidth} ${rowHeight}"
      width="${rowWidth * PIXEL_RATIO}" height="${rowHeight * PIXEL_RATIO}">
      <clipPath id="screen"><rect ${size} rx="${CORNER_RADIUS}" /></clipPath>
      <rect width="100%" height="100%" rx="${GAP}" fill="#CFE9E5" />
      ${screens.join('')}
    </svg>`;
}

test('the row of screens in the README', async ({ app, page, phone }) => {
  const screenshots = [];
  async function addScreen(marker) {
    await marker.first().waitFor();
    await expect(getSkeleton(app).first()).not.toBeInViewport();
    await getContentFrame(page).evaluate(waitForStableLayout);
    screenshots.push(await page.screenshot());
  }

  await phone.signIn(DEMO_LOGINS.technician);
  await addScreen(app.getByText('Biocide tank'));

  await openTab(app, 'Monitoring');
  await pressButton(app, 'No thanks');
  await addScreen(app.getByText(/^Live/));

  await pressButton(app, /^Outlet pH/);
  await phone.setState({ colorScheme: 'dark' });
  await addScreen(getButton(app, 'Acknowledge'));

  await phone.setState({ colorScheme: 'light' });
  await pressButton(app, 'Back');
  await openReport(app, 'Acid pump loses prime');
  await expect(getButton(app, /^Photo \d/).locator('img')).toHaveCount(3);
  await app.getByRole('heading', { name: 'Findings' }).evaluate(title => {
    // Also scrolls past the shadow of the card above.
    title.style.scrollMarginTop = '-12px';
    title.scrollIntoView();
  });
  await addScreen(getButton(app, /^Photo 3/));

  const { size } = await sharp(Buffer.from(drawRow(screenshots)))
    .png({ palette: true, effort: 10 })
    .toFile(join(ROOT_DIRECTORY, 'docs/images/screens.png'));
  expect(size).toBeLessThan(MAX_SIZE_BYTES);
});
