import { cardSchema } from '@dayleaf/types';
import { expect, test } from '@playwright/test';

import { getButton, saveEditor } from '../support/app';
import { openBoxOnTwoDevices, pullCards, pushBoxCard } from '../support/boxes';

test('a member can change another member’s bedtime neither in the app nor directly', async ({
  page,
}) => {
  const { box, alex, mara, maraDevice } = await openBoxOnTwoDevices(page);
  await getButton(page, 'Add bedtime').click();
  await saveEditor(page);

  await getButton(maraDevice, 'Alex, Bedtime: 23:00').click();

  const sheet = maraDevice.getByRole('dialog', { name: 'Bedtime' });
  await expect(sheet).toContainText('23:00');
  await expect(sheet.getByRole('button')).toHaveAccessibleName('Close');
  await expect(sheet.getByRole('radio')).toHaveCount(0);

  const [card] = await pullCards(mara);
  const editedCard = cardSchema.parse({ ...card, payload: { time: '03:00' } });
  await expect(pushBoxCard(mara, box, editedCard, card)).rejects.toMatchObject({
    status: 403,
    code: 'changes_forbidden',
  });
  expect(await pullCards(alex)).toMatchObject([{ authorId: alex.id, payload: { time: '23:00' } }]);
});
