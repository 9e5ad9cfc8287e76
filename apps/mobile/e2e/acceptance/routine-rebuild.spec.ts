import { expect, test } from '@playwright/test';

import { launchApp, openNewCardEditor, relaunchApp, saveEditor } from '../support/app';
import { getCheckbox, getItemInput } from '../support/cards';

test('a routine from yesterday is on today’s checklist, unchecked and once', async ({ page }) => {
  await launchApp(page, { time: '2027-01-07T22:00:00+01:00' });
  await openNewCardEditor(page, 'Checklist');
  await getItemInput(page, 1).fill('Stretch');
  await page.getByRole('switch', { name: 'Repeat Stretch daily' }).click();
  await getCheckbox(page, 'Stretch').click();
  await saveEditor(page);

  await page.clock.setSystemTime('2027-01-08T07:00:00+01:00');
  await relaunchApp(page);
  await expect(getCheckbox(page, 'Stretch')).not.toBeChecked();

  await relaunchApp(page);

  await expect(getCheckbox(page, 'Stretch')).toHaveCount(1);
});
