import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import path from 'node:path';

import type { SamplePictureName } from '../../dev/sample-journal/sample-commands';
import { getButton, openNewCardEditor, saveEditor } from './app';

/** 400×300 with EXIF orientation 6 and GPS tags. Upright, it is 300×400, red above blue. */
export const EXIF_PHOTO_PATH = path.join(__dirname, '../fixtures/orientation-6-with-gps.jpg');
export const UPRIGHT_EXIF_PHOTO = { width: 300, height: 400, topColor: 'red', bottomColor: 'blue' };

export const UNREADABLE_FILE = {
  name: 'broken.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

export function getPicturePaths(...names: SamplePictureName[]): string[] {
  return names.map((name) => path.join(__dirname, `../../dev/sample-journal/pictures/${name}.jpg`));
}

/** Picks `files` in the open photo editor, and waits until its counter reads `expectedCounter`. */
export async function pickPhotos(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
  expectedCounter: string,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await (await fileChooser).setFiles(files);
  await expect(page.getByText(expectedCounter, { exact: true })).toBeVisible({ timeout: 60_000 });
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

export async function addExifPhoto(page: Page, expectedLimit = 10): Promise<void> {
  await openNewCardEditor(page, 'Photo');
  await pickPhotos(page, EXIF_PHOTO_PATH, `1 of ${expectedLimit}`);
  await saveEditor(page);
}

export function getPhotoCard(page: Page): Locator {
  return page
    .getByLabel(/^Photo: /)
    .last()
    .locator('..');
}

/** Reads the pixel size and the edge colors of the first image in `scope`, or null while it loads. */
export function inspectImage(scope: Locator): Promise<typeof UPRIGHT_EXIF_PHOTO | null> {
  return scope
    .locator('img')
    .first()
    .evaluate((image: HTMLImageElement) => {
      const { naturalWidth: width, naturalHeight: height } = image;
      const context = width > 0 ? new OffscreenCanvas(width, height).getContext('2d') : null;
      if (!context) return null;
      context.drawImage(image, 0, 0);
      const getColor = (y: number) => {
        const [red = 0, , blue = 0] = context.getImageData(width / 2, y, 1, 1).data;
        return red > blue ? 'red' : 'blue';
      };
      return { width, height, topColor: getColor(2), bottomColor: getColor(height - 3) };
    });
}

export async function listMediaIds(page: Page): Promise<string[]> {
  const cards = await page.evaluate(() => devCommands.listCards());
  return cards.flatMap((card) => (card.type === 'photo' ? card.payload.mediaIds : []));
}
