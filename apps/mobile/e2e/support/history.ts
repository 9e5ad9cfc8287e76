import type { Locator, Page } from '@playwright/test';

import type { SeedCard } from './app';

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export function buildSeedNote(date: string, text: string): SeedCard {
  return { date, content: { type: 'note', payload: { text } } };
}
