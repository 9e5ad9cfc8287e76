import { expect, test } from '@playwright/test';

import { getButton } from '../support/app';
import { openBoxOnTwoDevices } from '../support/boxes';
import { typeAmount } from '../support/cards';

const DELIVERY_TIMEOUT_MS = 3000;

test('a spending card appears on another member’s open box within 3 seconds', async ({ page }) => {
  const { maraDevice } = await openBoxOnTwoDevices(page);
  await expect(maraDevice.getByText('No spending yet')).toBeVisible();
  await getButton(page, 'Add spending').click();
  await typeAmount(page, '18.40');

  await getButton(page, 'Save').click();

  await expect(getButton(maraDevice, /^Alex, Spending: .*18\.40$/)).toBeVisible({
    timeout: DELIVERY_TIMEOUT_MS,
  });
});
