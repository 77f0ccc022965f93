import { basename, join } from 'node:path';
import { expect, type Frame, type Locator, type Page } from '@playwright/test';
import { test as base } from '../../../e2e/support/fixtures';
import type { ColorScheme } from '../../../src/device/appearance';
import { MIN_TOUCH_SIZE } from '../../../src/theme/scales';
import { ROOT_DIRECTORY } from '../../scripts/environment';
import { listControlViolations, listOverflowViolations, waitForStableLayout } from './pageChecks';

export const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

/**
 * Saves and checks the current state in both themes and both viewports. `marker` is the text or
 * element that identifies the state. `prepareViewport` repeats a gesture that a resize undoes.
 */
export type CaptureState = (
  stateName: string,
  marker: string | RegExp | Locator,
  prepareViewport?: () => Promise<void>,
) => Promise<void>;

/** The app's frame, or the page itself when it is a hosted page. */
export function getContentFrame(page: Page): Frame {
  return page.frame({ url: /\/app\.html/ }) ?? page.mainFrame();
}

async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(state => window.preview?.phone.setState(state), { colorScheme });
  await getContentFrame(page).evaluate(waitForStableLayout);
}

async function listViolations(frame: Frame): Promise<string[]> {
  return [
    ...(await frame.evaluate(listControlViolations, MIN_TOUCH_SIZE)),
    ...(await frame.evaluate(listOverflowViolations)),
  ];
}

export const test = base.extend<{ captureState: CaptureState }>({
  captureState: async ({ page }, provideFixture, { file }) => {
    const outputDirectory = join(ROOT_DIRECTORY, 'screenshots', basename(file, '.spec.ts'));

    await provideFixture(async (stateName, marker, prepareViewport) => {
      const frame = getContentFrame(page);
      const isText = typeof marker === 'string' || marker instanceof RegExp;
      const element = (isText ? frame.getByText(marker) : marker).filter({ visible: true }).first();
      await element.waitFor();

      for (const viewport of [REGULAR_VIEWPORT, SMALL_VIEWPORT]) {
        const name = `${stateName}-${viewport.width}`;
        await page.setViewportSize(viewport);
        await frame.evaluate(waitForStableLayout);
        await element.scrollIntoViewIfNeeded();
        await prepareViewport?.();
        for (const colorScheme of ['dark', 'light'] as const) {
          await setColorScheme(page, colorScheme);
          await page.screenshot({ path: join(outputDirectory, `${name}-${colorScheme}.png`) });
        }
        expect.soft(await element.isVisible(), `${name} lasts until it is captured`).toBe(true);
        expect.soft(await listViolations(frame), name).toEqual([]);
      }
      await page.setViewportSize(REGULAR_VIEWPORT);
    });
  },
});
