import { createBoxFixture } from '../../../test/box-fixture';
import { TEST_DATE } from '../../../test/factories';
import { listDrafts, saveDraft } from '../cards/editor/draft-repository';
import { deleteBoxesOfOtherAccounts, listBoxes, storeBoxList } from './box-repository';

let fixture;

beforeEach(async () => {
  fixture = await createBoxFixture();
});

function storeList(responses) {
  return fixture.store.write(({ connection }) =>
    storeBoxList(connection, fixture.alex.id, responses),
  );
}

function readBoxes() {
  return fixture.store.read((connection) => listBoxes(connection, fixture.alex.id));
}

function switchAccount(accountId) {
  return fixture.store.write(({ connection }) => deleteBoxesOfOtherAccounts(connection, accountId));
}

describe('storeBoxList', () => {
  it('keeps the name of a box that the list omits', async () => {
    await storeList([]);

    expect(await readBoxes()).toMatchObject([{ name: 'Flat 4B', isMember: false }]);
  });

  it('returns an omitted box only once', async () => {
    expect(await storeList([])).toHaveLength(1);
    expect(await storeList([])).toHaveLength(0);
  });

  it('restores the membership of a box that is listed again', async () => {
    await storeList([]);

    await storeList([{ ...fixture.box, name: 'Home' }]);

    expect(await readBoxes()).toMatchObject([{ name: 'Home', isMember: true }]);
  });
});

describe('deleteBoxesOfOtherAccounts', () => {
  it('keeps the boxes of the current account', async () => {
    await switchAccount(fixture.alex.id);

    expect(await readBoxes()).toHaveLength(1);
  });

  it('deletes the boxes of the previous account', async () => {
    await switchAccount(fixture.mara.id);

    expect(await readBoxes()).toEqual([]);
  });

  it('deletes every box and box draft at sign-out, and no journal draft', async () => {
    const draft = { type: 'note', date: TEST_DATE, card: null, value: { text: 'Soup' } };
    await fixture.store.write(async ({ connection }) => {
      await saveDraft(connection, { ...draft, cardId: 'box-card', boxId: fixture.box.id });
      await saveDraft(connection, { ...draft, cardId: 'journal-card', boxId: null });
    });

    await switchAccount(null);

    expect(await readBoxes()).toEqual([]);
    expect(await fixture.store.read(listDrafts)).toMatchObject([{ cardId: 'journal-card' }]);
  });
});
