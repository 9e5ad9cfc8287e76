import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, type SeedCard } from './app';
import { getCenter, startTouch, swipeFrom, type Touch } from './touch';

/** The distance in points between adjacent grid cells in a window of 390 points. */
export const CELL_PITCH = 92;

export function buildNote(text: string, options: Omit<SeedCard, 'content'> = {}): SeedCard {
  return { content: { type: 'note', payload: { text } }, ...options };
}

export function getNote(page: Page, text: string): Locator {
  return getButton(page, `Note: ${text}`);
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true }).last();
}

export async function findStoredNote(page: Page, text: string) {
  const cards = await page.evaluate(() => devCommands.listCards());
  return cards.find((card) => card.type === 'note' && card.payload.text === text);
}

export async function waitUntilStationary(locator: Locator): Promise<void> {
  await (await locator.elementHandle())?.waitForElementState('stable');
}

/** Presses `card` until arrange mode starts, and returns the touch without releasing it. */
export async function longPressCard(page: Page, card: Locator): Promise<Touch> {
  await waitUntilStationary(card);
  const touch = await startTouch(page, await getCenter(card));
  await expect(getHeading(page, 'Arrange')).toBeVisible();
  return touch;
}

export function swipeToPreviousDay(page: Page): Promise<void> {
  return swipeFrom(page, { x: 40, y: 240 }, { x: 260 });
}

export function swipeToNextDay(page: Page): Promise<void> {
  return swipeFrom(page, { x: 300, y: 240 }, { x: -260 });
}
