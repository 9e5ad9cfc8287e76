import { expect, test } from '@playwright/test';

import { addCalendarDays } from '../../src/shared/dates/local-date';
import { getRadio, launchApp, openTab, seedCards, TODAY } from '../support/app';

test('Journey shows its empty state instead of charts when the last 30 days have no card', async ({
  page,
}) => {
  const emptyMessage = page.getByText('Add a few days to see your journey');
  const chartTitles = page.getByRole('heading', { name: /^(Mood|Tasks done|Spending)$/ });
  await launchApp(page);
  await seedCards(page, [
    {
      date: addCalendarDays(TODAY, -30),
      content: { type: 'mood', payload: { level: 4, tag: null } },
    },
  ]);

  await openTab(page, 'Journey');

  await expect(emptyMessage).toBeVisible();
  await expect(chartTitles).toHaveCount(0);

  await getRadio(page, '90 days').click();

  await expect(chartTitles).toHaveCount(3);
  await expect(emptyMessage).toBeHidden();
});
