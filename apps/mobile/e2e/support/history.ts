import type { Locator, Page } from '@playwright/test';

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true });
}
