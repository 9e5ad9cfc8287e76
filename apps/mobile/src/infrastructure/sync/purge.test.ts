import { buildCard } from '../../../test/factories';
import { createSyncFixture } from '../../../test/sync-fixture';
import { purgeDeletedCards } from './purge';

let fixture;
beforeEach(async () => {
  fixture = await createSyncFixture();
  await fixture.signIn();
});
afterEach(() => fixture.stop());

function purgeAt(time) {
  return fixture.device.store.write(({ connection }) =>
    purgeDeletedCards(connection, new Date(time)),
  );
}

describe('purgeDeletedCards', () => {
  it('removes only the cards that were deleted more than 30 days ago', async () => {
    const liveCard = buildCard('note');
    const recentCard = buildCard('note', { deletedAt: '2027-03-01T12:00:01.000Z' });
    const expiredCard = buildCard('note', { deletedAt: '2027-03-01T11:59:59.000Z' });
    await fixture.saveCards(liveCard, recentCard, expiredCard);
    await fixture.runSync();

    await purgeAt('2027-03-31T12:00:00Z');

    expect(await fixture.listCards()).toEqual([liveCard, recentCard]);
  });

  it('keeps a card whose deletion is still in the outbox', async () => {
    fixture.stop();
    await fixture.saveCards(buildCard('note', { deletedAt: '2027-01-08T12:00:00.000Z' }));

    expect(await purgeAt('2027-03-31T12:00:00Z')).toBe(0);
  });
});
