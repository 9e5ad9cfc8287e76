import { colorsByScheme } from '@dayleaf/tokens';
import { expect, test, type Download, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

import { getButton, launchApp, openRoute, seedCards } from '../support/app';
import { buildNote } from '../support/board';
import { calculatePixelShare, createColorMatcher, isBlue } from '../support/postcard';
import { storeSamplePhotos } from '../support/sample-journal';

const isNoteColor = createColorMatcher(colorsByScheme.light.cardNote);

async function inspectPage(download: Download): Promise<{ hasNote: boolean; hasPhoto: boolean }> {
  const image = PNG.sync.read(await readFile(await download.path()));
  return {
    hasNote: calculatePixelShare(image, isNoteColor) > 0.1,
    hasPhoto: calculatePixelShare(image, isBlue) > 0.1,
  };
}

/** Two pages of notes, then a page with a photo. */
async function openThreePagePostcard(page: Page): Promise<void> {
  await launchApp(page);
  const mediaIds = await storeSamplePhotos(page, ['coast']);
  await seedCards(page, [
    ...['One', 'Two', 'Three', 'Four'].map((text) => buildNote(text, { size: 'full' })),
    { size: 'full', content: { type: 'photo', payload: { mediaIds } } },
  ]);
  await openRoute(page, '/postcard');
}

test('Share names the visible page and sends it', async ({ page }) => {
  await openThreePagePostcard(page);
  await getButton(page, 'Next page').click();
  await expect(getButton(page, 'Share page 2')).toBeVisible();
  await getButton(page, 'Next page').click();

  const download = page.waitForEvent('download', { timeout: 60_000 });
  await getButton(page, 'Share page 3').click();

  expect(await inspectPage(await download)).toEqual({ hasNote: false, hasPhoto: true });
});

test('saving all pages includes the photo of a page that was never shown', async ({ page }) => {
  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));
  await openThreePagePostcard(page);

  await getButton(page, 'Save to Photos').click();
  await getButton(page, 'All 3 pages').click();

  await expect.poll(() => downloads.length, { timeout: 60_000 }).toBe(3);
  expect(await Promise.all(downloads.map(inspectPage))).toEqual([
    { hasNote: true, hasPhoto: false },
    { hasNote: true, hasPhoto: false },
    { hasNote: false, hasPhoto: true },
  ]);
});
