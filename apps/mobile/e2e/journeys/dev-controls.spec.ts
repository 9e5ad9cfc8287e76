import { expect, test } from '@playwright/test';

import { signIn } from '../support/account';
import { getButton, launchApp } from '../support/app';
import { API_PORT } from '../support/environment';
import { getRealTimeOptions } from '../support/pro';

test('loading the sample twice gives one journal, three friends and one box', async ({ page }) => {
  await launchApp(page, getRealTimeOptions());
  const { api } = await signIn(page);

  await page.evaluate(() => devCommands.loadSampleAccount(2));
  await page.evaluate(() => devCommands.loadSampleAccount(2));

  expect(await page.evaluate(() => devCommands.listCards())).toHaveLength(10);
  expect((await api.request((http) => http.GET('/circle'))).friends).toHaveLength(3);
  expect((await api.request((http) => http.GET('/circle/feed'))).days).toHaveLength(6);
  expect(await api.request((http) => http.GET('/boxes'))).toMatchObject([{ name: 'Flat 4B' }]);
  await expect(page.getByRole('complementary')).toHaveCount(0);
});

test('a wide window has controls that set the Pro status of the framed app', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.addInitScript(
    (apiPort) => localStorage.setItem('dev-settings', JSON.stringify({ state: { apiPort } })),
    API_PORT,
  );
  await page.goto('/pro');
  const app = page.frameLocator('iframe');
  await expect(app.getByText('More room for your days')).toBeVisible();

  await getButton(page, 'Active').click();

  await expect(app.getByText('You have Pro')).toBeVisible();
});
