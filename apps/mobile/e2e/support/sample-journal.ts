import type { Page } from '@playwright/test';

import type { SampleJournalOptions } from '../../dev/sample-journal/generate-sample-journal';
import type { SamplePictureName } from '../../dev/sample-journal/sample-commands';
import { seedCards, type SeedCard } from './app';

/** Stores a journal that ends today: by default 2,000 cards over 400 days, with eight photos. */
export async function loadSampleJournal(
  page: Page,
  options: Partial<SampleJournalOptions> = {},
): Promise<void> {
  await page.evaluate((argument) => devCommands.loadSampleJournal(argument), options);
}

export function storeSamplePhotos(page: Page, pictures: SamplePictureName[]): Promise<string[]> {
  return page.evaluate((argument) => devCommands.storeSamplePhotos(argument), pictures);
}

/** Stores a photo card without the editor, and resolves with its media ids. */
export async function seedPhotoCard(
  page: Page,
  {
    pictures = ['lake'],
    ...card
  }: { pictures?: SamplePictureName[] } & Omit<SeedCard, 'content'> = {},
): Promise<string[]> {
  const mediaIds = await storeSamplePhotos(page, pictures);
  await seedCards(page, [
    { size: 'square', ...card, content: { type: 'photo', payload: { mediaIds } } },
  ]);
  return mediaIds;
}
