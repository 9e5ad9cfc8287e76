import type { CardContent, CardPayload } from '@dayleaf/types';
import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getButton } from './app';

export function buildChecklist(texts: string[], doneCount = 0): CardContent {
  const items = texts.map((text, index) => ({
    id: randomUUID(),
    text,
    done: index < doneCount,
    routineId: null,
  }));
  return { type: 'checklist', payload: { items, appliedRoutineIds: [] } };
}

export function buildWeather(payload: Partial<CardPayload<'weather'>>): CardContent {
  const emptyPayload = {
    place: 'Bilbao',
    lat: null,
    lon: null,
    tempC: null,
    code: null,
    fetchedAt: null,
  };
  return { type: 'weather', payload: { ...emptyPayload, ...payload } };
}

export function getCheckbox(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('checkbox', { name, exact: true });
}

export function getItemInput(page: Page, itemNumber: number): Locator {
  return page.getByRole('textbox', { name: `Item ${itemNumber}`, exact: true });
}

/** Presses the keypad's keys. A "." in `amount` presses the region's separator. */
export async function typeAmount(page: Page, amount: string): Promise<void> {
  for (const character of amount) {
    await getButton(
      page.getByRole('dialog'),
      character === '.' ? 'Decimal point' : character,
    ).click();
  }
}
