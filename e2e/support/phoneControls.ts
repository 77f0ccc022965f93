import { expect, type Page } from '@playwright/test';
import type { FaultRule } from '../../dev/fakes/networkFaults';
import type { Phone } from '../../dev/fakes/phone';
import type { PhoneState } from '../../dev/fakes/phoneState';
import type { Credentials } from '../../dev/fakes/scriptedPhone';
import { getButton } from './locators';

export type PhoneControls = ReturnType<typeof createPhoneControls>;

export function createPhoneControls(page: Page) {
  const app = page.frameLocator('iframe[title="Doseline"]');
  const hostedPage = page.frameLocator('iframe[title="Sign-in page"]');
  const getPhoneHandle = () => page.evaluateHandle(() => window.preview.phone);

  /** Runs `callback` in the browser, so it can use only its parameters. */
  async function evaluateOnPhone<Result>(
    callback: (phone: Phone, argument: unknown) => Result,
    argument?: unknown,
  ) {
    return (await getPhoneHandle()).evaluate(callback, argument);
  }

  async function waitForLaunch(): Promise<void> {
    await page.waitForFunction(() => Boolean(window.preview?.store.getState().runBackgroundTask));
  }

  async function relaunchApp(): Promise<void> {
    await page.evaluate(() => window.preview.relaunchApp());
    await waitForLaunch();
  }

  /** Submits the hosted page, which must be open. */
  async function submitCredentials({ email, password }: Credentials): Promise<void> {
    await hostedPage.getByLabel('Email').fill(email);
    await hostedPage.getByLabel('Password', { exact: true }).fill(password);
    await hostedPage.getByRole('button', { name: 'Sign in' }).click();
  }

  /** `dismissOffer` must be false when the fingerprint offer should stay, or will not appear. */
  async function signIn(credentials: Credentials, { dismissOffer = true } = {}): Promise<void> {
    await getButton(app, 'Sign in').click();
    await submitCredentials(credentials);
    if (!dismissOffer) return;
    const dismissButton = app.getByRole('dialog').getByRole('button', { name: 'Not now' });
    await dismissButton.click();
    await expect(dismissButton).toBeHidden();
  }

  return {
    app,
    hostedPage,
    evaluate: evaluateOnPhone,
    waitForLaunch,
    relaunchApp,
    submitCredentials,
    signIn,
    setState: (state: Partial<PhoneState>) =>
      page.evaluate(changes => window.preview.phone.setState(changes), state),
    injectFault: (rule: FaultRule) =>
      page.evaluate(faultRule => void window.preview.phone.network.injectFault(faultRule), rule),
    runBackgroundTask: () =>
      page.evaluate(() => window.preview.store.getState().runBackgroundTask?.()),
  };
}
