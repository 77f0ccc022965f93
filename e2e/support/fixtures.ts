import {
  expect,
  type BrowserContext,
  type ConsoleMessage,
  type FrameLocator,
} from '@playwright/test';
import { getChromiumOptions } from './chromium';
import { createPhoneControls, type PhoneControls } from './phoneControls';
import { test as base } from './serverFixtures';

interface BrowserFixtures {
  /** Console errors and warnings, uncaught exceptions and requests to other hosts. */
  browserProblems: string[];
  phone: PhoneControls;
  /** The app's frame. The OS dialogs are on `page`. */
  app: FrameLocator;
}

/** Chromium itself logs every 4xx response, although the API uses them for expected outcomes. */
function isClientErrorLog(message: ConsoleMessage): boolean {
  const isAsset = /\.\w+$/.test(message.location().url.replace(/\?.*/, ''));
  return !isAsset && /^Failed to load resource: .* status of 4\d\d/.test(message.text());
}

function collectProblems(context: BrowserContext, allowedOrigins: string[]): string[] {
  const problems: string[] = [];
  context.on('weberror', webError => problems.push(`exception: ${webError.error().message}`));
  context.on('console', message => {
    if (['error', 'warning'].includes(message.type()) && !isClientErrorLog(message)) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
  context.on('request', request => {
    const { origin, protocol } = new URL(request.url());
    if (protocol !== 'data:' && !allowedOrigins.includes(origin)) {
      problems.push(`request to another host: ${request.url()}`);
    }
  });
  return problems;
}

/** For tests that drive the preview. Each starts on a fresh install. */
export const test = base.extend<BrowserFixtures>({
  launchOptions: async ({ launchOptions }, use) =>
    use({ ...launchOptions, ...getChromiumOptions() }),
  browserProblems: [
    async ({ context, stack }, use) => {
      const problems = collectProblems(context, [stack.previewUrl, stack.serverUrl]);
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  phone: async ({ page, stack }, use) => {
    const phone = createPhoneControls(page);
    await page.goto(stack.previewUrl);
    await phone.waitForLaunch();
    await use(phone);
  },
  app: async ({ phone }, use) => use(phone.app),
});
