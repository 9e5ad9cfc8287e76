import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import path from 'node:path';

import { REPOSITORY_ROOT } from './environment';

const ANIMATION_TIMEOUT_MS = 450;
// These rules concern web pages and keyboards, and have no counterpart on a phone.
const WEB_ONLY_RULES = [
  'document-title',
  'meta-viewport',
  'scrollable-region-focusable',
  'aria-hidden-focus',
];

/** Reserves the room of a phone's status bar and home indicator. */
async function emulateSafeArea(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const isSmallPhone = page.viewportSize()?.width === 320;
  const insets = isSmallPhone ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await emulateSafeArea(page);
    await runTest(page);
  },
});

export function getScreenshotPath(page: Page, name: string): string {
  const directoryName = `${test.info().project.name}-${page.viewportSize()?.width}`;
  return path.join(REPOSITORY_ROOT, 'screenshots', directoryName, `${name}.png`);
}

async function expectAccessible(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // Computing a selector for each passing node takes most of the analysis time.
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  const messages = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(messages, `accessibility of ${name}`).toEqual([]);
}

/** Writes `screenshots/<scheme>-<width>/<name>.png`, and checks names, roles and contrast. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path: getScreenshotPath(page, name) });
  await expectAccessible(page, name);
}
