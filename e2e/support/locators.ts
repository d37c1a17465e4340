import type { Locator, Page } from '@playwright/test';

/** A string `name` must match the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getToast(page: Page): Locator {
  return page.getByRole('status');
}
