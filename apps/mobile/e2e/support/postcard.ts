import type { Page } from '@playwright/test';
import type { PNG } from 'pngjs';

import { downloadSharedFile } from './app';

export const SHARE_BUTTON_NAME = /^Share( page \d+)?$/;

type Rgb = [red: number, green: number, blue: number];

export function createColorMatcher(hexColor: string): (color: Rgb) => boolean {
  const expectedChannels = Buffer.from(hexColor.slice(1), 'hex');
  return (color) => color.every((channel, index) => channel === expectedChannels[index]);
}

/** Matches much of the sample picture `coast`, and no note, expense or default background. */
export function isBlue([red, , blue]: Rgb): boolean {
  return blue > red + 40;
}

/** Presses a button of the open postcard screen, and resolves with the exported file's bytes. */
export function exportPostcard(
  page: Page,
  buttonName: string | RegExp = SHARE_BUTTON_NAME,
): Promise<Buffer> {
  return downloadSharedFile(page, buttonName);
}

/** The share of the pixels of `image`, from 0 to 1, for which `isMatch` is true. */
export function calculatePixelShare(image: PNG, isMatch: (color: Rgb) => boolean): number {
  const { data, width, height } = image;
  let matchCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (isMatch([data.readUInt8(offset), data.readUInt8(offset + 1), data.readUInt8(offset + 2)])) {
      matchCount++;
    }
  }
  return matchCount / (width * height);
}
