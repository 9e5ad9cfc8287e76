import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { buildDefaultBoard } from '../../src/features/cards/storage/board-repository';
import { createUser, openSecondDevice, signIn, type TestUser } from '../support/account';
import { launchApp, TODAY } from '../support/app';
import { addExifPhoto, inspectImage, listMediaIds, UPRIGHT_EXIF_PHOTO } from '../support/photos';

const PRO_PHOTO_LIMIT = 30;

async function createProUser(): Promise<TestUser> {
  const user = await createUser('Mina');
  await user.api.request((http) =>
    http.POST('/billing/receipts', { body: { store: 'apple', receipt: `dev:active:${user.id}` } }),
  );
  return user;
}

async function shareTodayWithFriend(owner: TestUser, friend: TestUser): Promise<void> {
  const { code } = await owner.api.request((http) => http.POST('/circle/invites'));
  await friend.api.request((http) => http.POST('/circle/invites/accept', { body: { code } }));
  const before = buildDefaultBoard(TODAY);
  const after = {
    ...before,
    sharedWithCircle: true,
    sharedWith: [friend.id],
    sharingChangeId: randomUUID(),
  };
  await owner.api.request((http) =>
    http.POST('/sync/push', {
      body: {
        changes: [
          {
            changeId: randomUUID(),
            scopeId: owner.id,
            entityType: 'board',
            entityId: after.id,
            before,
            after,
          },
        ],
      },
    }),
  );
}

test('a friend sees a Pro user’s photo upright and without its GPS tags', async ({ page }) => {
  await launchApp(page);
  const owner = await signIn(page, await createProUser());
  const upload = page.waitForResponse('**/media', { timeout: 60_000 });
  await addExifPhoto(page, PRO_PHOTO_LIMIT);
  await upload;
  const [mediaId] = await listMediaIds(page);
  const friendPage = await openSecondDevice(page);
  await shareTodayWithFriend(owner, await signIn(friendPage));

  const download = friendPage.waitForResponse(/variant=full/);
  await friendPage.evaluate(
    (path) => devCommands.openRoute(path),
    `/photo-viewer?mediaIds=${mediaId}&ownerId=${owner.id}&initialIndex=0`,
  );

  await expect.poll(() => inspectImage(friendPage.getByRole('dialog'))).toEqual(UPRIGHT_EXIF_PHOTO);
  expect((await (await download).body()).includes('Exif')).toBe(false);
});
