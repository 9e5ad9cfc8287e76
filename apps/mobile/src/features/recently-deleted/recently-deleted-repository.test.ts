import { addHours } from 'date-fns/addHours';
import { randomUUID } from 'node:crypto';

import { TEST_DATE } from '../../../test/factories';
import { listLiveCards } from '../../../test/test-archive';
import { addLocalPhoto, createMediaDependencies, TEST_USER_ID } from '../../../test/test-media';
import { addTestCard, linkTestAccount, listOutboxEntries } from '../../../test/test-store';
import { deleteCard, findCard, restoreCard } from '../cards/storage/card-repository';
import { generateRoutineItems } from '../routines/routine-generation';
import { startRoutines } from '../routines/routine-repository';
import { ERASURE_TIMESTAMP } from './card-erasure';
import { countDeletedCards, eraseCards, listDeletedCards } from './recently-deleted-repository';

let device, store;
beforeEach(async () => {
  device = await createMediaDependencies();
  store = device.store;
});

async function deleteFirstCard() {
  const [card] = await listLiveCards(device);
  await store.write((writer) => deleteCard(writer, card));
  return card.id;
}

function eraseCard(cardId) {
  return store.write((writer) =>
    eraseCards(writer, device.files, { cardIds: [cardId], today: TEST_DATE }),
  );
}

describe('listDeletedCards', () => {
  it.each([
    [0, [30]],
    [29 * 24 + 23, [1]],
    [30 * 24, []],
  ])('after %i hours gives the remaining days %j', async (hourCount, expected) => {
    await addTestCard(store, 'note');
    await deleteFirstCard();

    const items = await store.read((connection) =>
      listDeletedCards(connection, addHours(new Date(), hourCount)),
    );

    expect(items.map((item) => item.remainingDayCount)).toEqual(expected);
  });
});

describe('eraseCards', () => {
  it('removes the row and queues the erasure for the server', async () => {
    await addTestCard(store, 'note');
    const cardId = await deleteFirstCard();
    await linkTestAccount(store, TEST_USER_ID);

    await eraseCard(cardId);

    expect(await store.read((connection) => findCard(connection, cardId))).toBeNull();
    expect(await listOutboxEntries(store)).toMatchObject([
      { change: { after: { id: cardId, deletedAt: ERASURE_TIMESTAMP } } },
    ]);
  });

  it('does not erase a card that was restored in the meantime', async () => {
    await addTestCard(store, 'note');
    const cardId = await deleteFirstCard();
    await store.write((writer) => restoreCard(writer, cardId));

    await eraseCard(cardId);

    expect(await listLiveCards(device)).toHaveLength(1);
  });

  it('deletes the card’s photo files', async () => {
    await addLocalPhoto(device);

    await eraseCard(await deleteFirstCard());

    expect(device.files.listFiles('photos')).toEqual([]);
  });

  it('keeps a photo that another card shows', async () => {
    await addTestCard(store, 'photo', { payload: { mediaIds: [await addLocalPhoto(device)] } });

    await eraseCard(await deleteFirstCard());

    expect(device.files.listFiles('photos')).toHaveLength(2);
  });

  it('does not let today’s routine card be generated again', async () => {
    await store.write(async (writer) => {
      await startRoutines(writer, [{ id: randomUUID(), text: 'Stretch', startDate: TEST_DATE }]);
      await generateRoutineItems(writer, TEST_DATE);
    });

    await eraseCard(await deleteFirstCard());
    await store.write((writer) => generateRoutineItems(writer, TEST_DATE));

    expect(await listLiveCards(device)).toEqual([]);
    expect(await store.read((connection) => countDeletedCards(connection, new Date()))).toBe(0);
  });
});
