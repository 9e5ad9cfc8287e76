import { randomUUID } from 'node:crypto';

import { createBoxFixture } from '../../../../test/box-fixture';
import { buildCard, TEST_DATE } from '../../../../test/factories';
import { derivePersonalCardId } from '../../../infrastructure/journal/derived-ids';
import { upsertRows } from '../../../infrastructure/journal/row-storage';
import { loadEditorSession } from './editor-session';

let fixture;

beforeEach(async () => {
  fixture = await createBoxFixture();
});

function loadSession(overrides) {
  const target = { cardId: randomUUID(), date: TEST_DATE, boxId: fixture.box.id, ...overrides };
  return fixture.store.read((connection) => loadEditorSession(connection, target, TEST_DATE));
}

describe('loadEditorSession', () => {
  it('opens a new personal card under its derived id', async () => {
    const cardId = derivePersonalCardId({
      boxId: fixture.box.id,
      authorId: fixture.alex.id,
      date: TEST_DATE,
      type: 'wakeup',
    });

    expect(await loadSession({ cardId, type: 'wakeup' })).toMatchObject({ card: null });
  });

  it('opens a box card for its author', async () => {
    const card = await fixture.saveCard({ type: 'note', payload: { text: 'Soup' } });

    expect(await loadSession({ cardId: card.id, type: 'note' })).toMatchObject({ card });
  });

  it('refuses the card of another member', async () => {
    const row = buildCard('note', { boxId: fixture.box.id, authorId: fixture.mara.id });
    await fixture.store.write(({ connection }) =>
      upsertRows(connection, [{ entityType: 'card', row }]),
    );

    expect(await loadSession({ cardId: row.id, type: 'note' })).toBeNull();
  });

  it.each([
    ['a personal card with a random id', { type: 'mood' }],
    ['a box card on a future date', { type: 'note', date: '2999-01-01' }],
    ['an expense in a box', { type: 'expense' }],
    ['spending in the journal', { type: 'spending', boxId: null }],
    ['a card in an unknown box', { type: 'note', boxId: randomUUID() }],
  ])('refuses %s', async (_description, target) => {
    expect(await loadSession(target)).toBeNull();
  });
});
