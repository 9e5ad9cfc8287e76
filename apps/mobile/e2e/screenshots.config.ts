import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 640, 390: 844, 430: 932 };
const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const height = HEIGHTS_BY_WIDTH[width];
if (height === undefined) throw new Error(`SCREENSHOT_WIDTH=${width} is not 320, 390 or 430`);

export default defineConfig({
  ...baseConfig,
  testMatch: '**/*.screenshots.ts',
  projects: (['light', 'dark'] as const).map((colorScheme) => ({
    name: colorScheme,
    use: { colorScheme, viewport: { width, height }, deviceScaleFactor: 2 },
  })),
});
