import { expect, test, type Page } from '@playwright/test';

import { signIn } from '../support/account';
import { getButton, launchApp, openNewCardEditor, saveEditor } from '../support/app';

async function addLink(page: Page, url: string): Promise<void> {
  await openNewCardEditor(page, 'Link');
  await page.getByLabel('Web address').fill(url);
  await saveEditor(page);
}

test('links saved before sign-in or offline get their previews later', async ({
  page,
  context,
}) => {
  await launchApp(page);
  await addLink(page, 'example.com/river-walks');
  await signIn(page);
  await expect(getButton(page, 'Link: River walks, example.com')).toBeVisible();

  await context.setOffline(true);
  await addLink(page, 'example.com/winter-soups');
  await expect(getButton(page, 'Link: example.com/winter-soups')).toBeVisible();
  await context.setOffline(false);

  await expect(getButton(page, 'Link: Winter soups, example.com')).toBeVisible();
});

test('signed in, a weather card fills itself in and credits the provider', async ({ page }) => {
  await launchApp(page);
  await signIn(page);

  await openNewCardEditor(page, 'Weather');
  await expect(page.getByText('Simulated weather data')).toBeVisible();
  await saveEditor(page);

  await expect(getButton(page, /^Weather: Bilbao, \d+°/)).toBeVisible();
});
