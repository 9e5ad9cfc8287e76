import { randomUUID } from 'node:crypto';

import { TEST_DATE } from '../../../../test/factories';
import { addTestCard, createTestStore } from '../../../../test/test-store';
import { linkJournal } from '../../account/journal-linking';
import { getBoard } from '../../cards/storage/board-repository';
import { hasPendingSharingChange, saveRecipients } from './sharing-repository';

async function createLinkedStore() {
  const store = await createTestStore();
  await store.write((writer) => linkJournal(writer, randomUUID()));
  return store;
}

async function shareDay(store, recipientIds) {
  await store.write((writer) => saveRecipients(writer, TEST_DATE, recipientIds));
  return store.read((connection) => getBoard(connection, TEST_DATE));
}

function isPending(store) {
  return store.read((connection) => hasPendingSharingChange(connection, TEST_DATE));
}

describe('saveRecipients', () => {
  it('makes the day private when the list is empty', async () => {
    const store = await createLinkedStore();
    await shareDay(store, [randomUUID()]);

    expect(await shareDay(store, [])).toMatchObject({ sharedWithCircle: false, sharedWith: [] });
  });

  it('gives every edit a new sharingChangeId', async () => {
    const store = await createLinkedStore();
    const sharedBoard = await shareDay(store, [randomUUID()]);
    const privateBoard = await shareDay(store, []);

    expect(privateBoard.sharingChangeId).not.toBe(sharedBoard.sharingChangeId);
  });
});

describe('hasPendingSharingChange', () => {
  it('is true while a sharing edit is in the outbox', async () => {
    const store = await createLinkedStore();
    await shareDay(store, [randomUUID()]);

    expect(await isPending(store)).toBe(true);
  });

  it('ignores other changes to the board', async () => {
    const store = await createLinkedStore();
    await addTestCard(store, 'note');

    expect(await isPending(store)).toBe(false);
  });
});
