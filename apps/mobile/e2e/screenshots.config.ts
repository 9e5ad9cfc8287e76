import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 640, 390: 844, 430: 932 };
const DEFAULT_WIDTH = 390;
const width = Number(process.env.SCREENSHOT_WIDTH ?? DEFAULT_WIDTH);
const height = HEIGHTS_BY_WIDTH[width];
if (height === undefined) throw new Error(`SCREENSHOT_WIDTH=${width} is not 320, 390 or 430`);
// The other widths only check layout, and render faster with a quarter of the pixels.
const deviceScaleFactor = width === DEFAULT_WIDTH ? 2 : 1;

export default defineConfig({
  ...baseConfig,
  testMatch: '**/*.screenshots.ts',
  projects: (['light', 'dark'] as const).map((colorScheme) => ({
    name: colorScheme,
    use: { colorScheme, viewport: { width, height }, deviceScaleFactor },
  })),
});
