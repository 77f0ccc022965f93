import type { FrameLocator, Locator, Page } from '@playwright/test';
import { getButton } from '../../../e2e/support/locators';

export function pressButton(scope: FrameLocator | Page, name: string | RegExp): Promise<void> {
  return getButton(scope, name).first().click();
}

export function getSkeleton(app: FrameLocator): Locator {
  return app.getByRole('progressbar', { name: 'Loading' });
}

export function openTab(app: FrameLocator, name: string): Promise<void> {
  return app.getByRole('tab', { name }).click();
}

/** Searches first, because the list mounts only the rows near the viewport. */
export async function openSystem(app: FrameLocator, name: string): Promise<void> {
  await app.getByRole('searchbox').fill(name);
  await app.getByRole('button', { name: `${name},` }).click();
}

export async function openReport(app: FrameLocator, title: string): Promise<void> {
  await openTab(app, 'Reports');
  await app.getByRole('button', { name: `${title},` }).click();
}
