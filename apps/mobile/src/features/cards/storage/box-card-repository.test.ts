import { createBoxFixture } from '../../../../test/box-fixture';
import { TEST_DATE } from '../../../../test/factories';
import { listOutboxEntries } from '../../../../test/test-store';
import { BOARD_FULL_MESSAGE, MAX_CARDS_PER_BOARD } from './board-capacity';
import { getBoxDay, listBoxDates } from './box-card-repository';
import { deleteCard, restoreCard } from './card-repository';

const NOTE = { type: 'note', payload: { text: 'Bins tonight!' } };
const BEDTIME = { type: 'bedtime', payload: { time: '23:20' } };

let fixture;

beforeEach(async () => {
  fixture = await createBoxFixture();
});

function readDay() {
  return fixture.store.read((connection) => getBoxDay(connection, fixture.box.id, TEST_DATE));
}

function removeCard(card) {
  return fixture.store.write((writer) => deleteCard(writer, card));
}

async function fillDayWithNotes() {
  for (let index = 0; index < MAX_CARDS_PER_BOARD; index += 1) await fixture.saveCard(NOTE);
}

describe('saveBoxCard', () => {
  it('queues one change in the box scope, authored by the linked account', async () => {
    await fixture.saveCard(NOTE);

    expect(await listOutboxEntries(fixture.store)).toMatchObject([
      {
        scopeId: fixture.box.id,
        change: { before: null, after: { authorId: fixture.alex.id, boardId: null } },
      },
    ]);
  });

  it('bases a re-created personal card on its deleted row', async () => {
    const card = await fixture.saveCard(BEDTIME);
    await removeCard(card);

    await fixture.saveCard({ type: 'bedtime', payload: { time: '00:30' } }, { id: card.id });

    expect((await listOutboxEntries(fixture.store)).at(-1).change).toMatchObject({
      before: { deletedAt: expect.any(String) },
      after: { deletedAt: null, date: TEST_DATE, payload: { time: '00:30' } },
    });
  });

  it('resizes a shared card when it is edited', async () => {
    const card = await fixture.saveCard(NOTE);

    await fixture.saveCard(NOTE, { id: card.id, before: card, size: 'full' });

    expect((await readDay()).sharedCards).toMatchObject([{ w: 4, h: 2 }]);
  });

  it('refuses the 41st shared card of a day', async () => {
    await fillDayWithNotes();

    await expect(fixture.saveCard(NOTE)).rejects.toMatchObject({ userMessage: BOARD_FULL_MESSAGE });
  });

  it('accepts a personal card on a day with 40 shared cards', async () => {
    await fillDayWithNotes();

    await expect(fixture.saveCard(BEDTIME)).resolves.toMatchObject(BEDTIME);
  });
});

describe('restoreCard', () => {
  it('refuses a shared card whose day has filled up since its deletion', async () => {
    const card = await fixture.saveCard(NOTE);
    await removeCard(card);
    await fillDayWithNotes();

    const restoration = fixture.store.write((writer) => restoreCard(writer, card.id));

    await expect(restoration).rejects.toMatchObject({ userMessage: BOARD_FULL_MESSAGE });
  });
});

describe('getBoxDay', () => {
  it('packs shared cards oldest first, apart from personal cards', async () => {
    const first = await fixture.saveCard(NOTE);
    const bedtime = await fixture.saveCard(BEDTIME);
    const second = await fixture.saveCard(NOTE);

    expect(await readDay()).toMatchObject({
      personalCards: [bedtime],
      sharedCards: [
        { id: first.id, x: 0, y: 0 },
        { id: second.id, x: 2, y: 0 },
      ],
    });
  });

  it('returns a restored card to its former position', async () => {
    const first = await fixture.saveCard(NOTE);
    const second = await fixture.saveCard(NOTE);
    await removeCard(first);

    await fixture.store.write((writer) => restoreCard(writer, first.id));

    expect((await readDay()).sharedCards.map(({ id }) => id)).toEqual([first.id, second.id]);
  });
});

describe('listBoxDates', () => {
  it('lists each date with a live card once, from startDate onward', async () => {
    for (const date of ['2027-01-01', '2027-01-09', '2027-01-05', '2027-01-05']) {
      await fixture.saveCard(NOTE, { date });
    }
    await removeCard(await fixture.saveCard(NOTE, { date: '2027-01-06' }));

    const dates = await fixture.store.read((connection) =>
      listBoxDates(connection, fixture.box.id, '2027-01-05'),
    );

    expect(dates).toEqual(['2027-01-05', '2027-01-09']);
  });
});
