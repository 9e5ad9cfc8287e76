import { buildCard } from '../../../test/factories';
import { createSyncFixture } from '../../../test/sync-fixture';
import { addTestCard } from '../../../test/test-store';
import { countPendingRows, getCardSyncState } from './sync-state';

let fixture;
beforeEach(async () => {
  fixture = await createSyncFixture();
});
afterEach(() => fixture.stop());

function readSyncState(card) {
  return fixture.device.store.read((connection) => getCardSyncState(connection, card));
}

describe('getCardSyncState', () => {
  it('is local while the journal is linked to no account', async () => {
    const card = buildCard('note');
    await fixture.saveCards(card);

    expect(await readSyncState(card)).toBe('local');
  });

  it('is pending while the card has a change in the outbox', async () => {
    const card = buildCard('note');
    await fixture.signIn();
    fixture.stop();
    await fixture.saveCards(card);

    expect(await readSyncState(card)).toBe('pending');
  });

  it.each([
    ['synced', []],
    ['conflict', ['Other text']],
  ])('is %s after a sync when conflictTexts is %j', async (expected, conflictTexts) => {
    const card = buildCard('note', { conflictTexts });
    await fixture.saveCards(card);
    await fixture.signIn();

    expect(await readSyncState(card)).toBe(expected);
  });
});

describe('countPendingRows', () => {
  it('counts a new and edited card once, without its default board', async () => {
    await fixture.signIn();
    fixture.stop();
    const card = await addTestCard(fixture.device.store, 'note');
    await fixture.saveCards({ ...card, x: 1 });

    expect(await fixture.device.store.read((connection) => countPendingRows(connection, 10))).toBe(
      1,
    );
  });
});
