import type { FrameLocator, Locator, Page } from '@playwright/test';

export function getButton(scope: FrameLocator | Page, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}
