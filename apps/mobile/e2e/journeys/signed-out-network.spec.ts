import { expect, test } from '@playwright/test';

import {
  addNote,
  getButton,
  launchApp,
  openNewCardEditor,
  relaunchApp,
  saveEditor,
  seedCards,
} from '../support/app';
import { PREVIEW_URL } from '../support/environment';

test('the signed-out app makes no request', async ({ page, context }) => {
  const requestedUrls: string[] = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));
  const isExternal = (url: URL) => url.protocol !== 'data:' && url.origin !== PREVIEW_URL;
  await context.route(isExternal, (route) => route.abort());

  await launchApp(page);
  const payload = {
    url: 'https://example.com/',
    title: 'Walks',
    imageUrl: 'https://images.test/walks.jpg',
  };
  await seedCards(page, [{ content: { type: 'link', payload } }]);
  await addNote(page, 'Coffee on the balcony');

  await openNewCardEditor(page, 'Link');
  await page.getByLabel('Web address').fill('example.com/walks');
  await page.clock.fastForward('00:05');
  await saveEditor(page);

  await openNewCardEditor(page, 'Weather');
  await getButton(page, 'Use my location').click();
  await expect(page.getByText('Location noted')).toBeVisible();
  await saveEditor(page);

  for (const tab of await page.getByRole('tab').all()) await tab.click();
  await relaunchApp(page);
  await page.clock.fastForward('01:00:00');
  await expect(getButton(page, 'Link: example.com/walks')).toBeVisible();

  expect(requestedUrls).toContain(`${PREVIEW_URL}/`);
  expect(requestedUrls.filter((url) => isExternal(new URL(url)))).toEqual([]);
});
