import { randomUUID } from 'node:crypto';

import { buildCard, TEST_DATE } from '../../../test/factories';
import { createSyncFixture } from '../../../test/sync-fixture';
import { findAccountLink } from '../../infrastructure/sync/account-link';
import { listRejectedRows } from '../../infrastructure/sync/rejected-rows';
import { buildDefaultBoard, getBoard, updateBoard } from '../cards/storage/board-repository';
import { findMedia, upsertMedia } from '../media/media-repository';
import { appendRoutineItems, buildDefaultRoutineCard } from '../routines/routine-card';
import { deleteAccount, signOut } from './account-actions';

let fixture;
beforeEach(async () => {
  fixture = await createSyncFixture();
});
afterEach(() => fixture.stop());

async function listLinkChanges() {
  fixture.stop();
  await fixture.signIn();
  return (await fixture.listOutbox()).map(({ change }) => change);
}

function editBoard(edits) {
  return fixture.device.store.write((writer) =>
    updateBoard(writer, buildDefaultBoard(TEST_DATE), edits),
  );
}

describe('before the first sign-in', () => {
  it('a sync makes no request', async () => {
    await fixture.saveCards(buildCard('note'));

    await fixture.runSync();

    expect(fixture.server.requestLog).toEqual([]);
  });
});

describe('first sign-in', () => {
  it('uploads every card', async () => {
    await fixture.saveCards(...Array.from({ length: 1001 }, () => buildCard('mood')));

    await fixture.signIn();

    expect(fixture.server.records).toHaveLength(1001);
  });

  it('sends a board as an edit of the default board', async () => {
    await editBoard({ background: 'dots' });

    expect(await listLinkChanges()).toMatchObject([
      { before: buildDefaultBoard(TEST_DATE), after: { background: 'dots' } },
    ]);
  });

  it('sends a routine card as generated and then as edited', async () => {
    const defaultCard = buildDefaultRoutineCard(TEST_DATE);
    const generatedCard = appendRoutineItems(defaultCard, [{ id: randomUUID(), text: 'Stretch' }]);
    const items = generatedCard.payload.items.map((item) => ({ ...item, done: true }));
    const checkedCard = { ...generatedCard, payload: { ...generatedCard.payload, items } };
    await fixture.saveCards(checkedCard);

    expect(await listLinkChanges()).toMatchObject([
      { before: defaultCard, after: generatedCard },
      { before: generatedCard, after: checkedCard },
    ]);
  });
});

describe('sign-out', () => {
  beforeEach(() => fixture.signIn());

  it('revokes the session on the server', async () => {
    await signOut(fixture.device, 'keep');

    expect(fixture.server.requestLog.at(-1)).toBe('POST /auth/signout');
  });

  it('works offline', async () => {
    fixture.interceptRequest('/auth/signout', () => Promise.reject(new TypeError('offline')));

    await signOut(fixture.device, 'keep');
    await fixture.relaunch();

    expect(fixture.device.session.state.getState().status).toBe('signedOut');
  });

  it('with keep removes box cards and the cursor, and leaves the journal', async () => {
    const boxId = randomUUID();
    fixture.server.boxIds.push(boxId);
    fixture.storeServerCard(buildCard('note', { boxId, authorId: randomUUID() }));
    const { row: journalCard } = fixture.storeServerCard(buildCard('note'));
    await fixture.runSync();

    await signOut(fixture.device, 'keep');

    expect(await fixture.listCards()).toEqual([journalCard]);
    expect(await fixture.device.store.read(findAccountLink)).toMatchObject({ cursor: null });
  });

  it('with keep lets the same account resume the outbox', async () => {
    await signOut(fixture.device, 'keep');
    await fixture.saveCards(buildCard('note'));
    const entries = await fixture.listOutbox();
    fixture.stop();

    await fixture.signIn();

    expect(entries).toHaveLength(1);
    expect(await fixture.listOutbox()).toEqual(entries);
  });

  it('with clear empties the device and leaves the backup', async () => {
    await fixture.saveCards(buildCard('note'));
    await fixture.runSync();

    await signOut(fixture.device, 'clear');

    expect(await fixture.listCards()).toEqual([]);
    expect(fixture.server.records).toHaveLength(1);
  });
});

describe('account switch', () => {
  beforeEach(() => fixture.signIn());

  async function switchAccount() {
    await signOut(fixture.device, 'keep');
    await fixture.signIn('Mara');
  }

  it('accepts revisions that are lower than those of the former account', async () => {
    const { row } = fixture.storeServerCard(fixture.storeServerCard(buildCard('note')).row);
    await fixture.runSync();
    const mergedRow = { ...row, conflictTexts: ['From the new account'] };
    const records = [{ entityType: 'card', revision: 1, row: mergedRow }];
    fixture.interceptRequest('/sync/push', async () => Response.json({ records }));

    await switchAccount();

    expect(await fixture.listCards()).toEqual([mergedRow]);
  });

  it('makes shared days private', async () => {
    await editBoard({ sharedWithCircle: true, sharedWith: [randomUUID()] });

    await switchAccount();

    const board = await fixture.device.store.read((connection) => getBoard(connection, TEST_DATE));
    expect(board).toMatchObject({ sharedWithCircle: false, sharedWith: [] });
  });

  it('queues the photos for upload again', async () => {
    const { store } = fixture.device;
    const id = randomUUID();
    await store.write(({ connection, timestamp }) =>
      upsertMedia(connection, { id, createdAt: timestamp, uploadState: 'uploaded' }),
    );

    await switchAccount();

    expect(await store.read((connection) => findMedia(connection, id))).toMatchObject({
      uploadState: 'pending',
    });
  });

  it('keeps an unsent box card as a rejected row', async () => {
    const boxCard = buildCard('note', { boxId: randomUUID(), authorId: fixture.userId });
    fixture.stop();
    await fixture.saveCards(boxCard);

    await switchAccount();

    expect(await fixture.device.store.read(listRejectedRows)).toMatchObject([
      { change: { after: boxCard } },
    ]);
    expect(await fixture.listOutbox()).toEqual([]);
  });
});

describe('account deletion', () => {
  beforeEach(async () => {
    await fixture.saveCards(buildCard('note'));
    await fixture.signIn();
  });

  it('erases the backup and the device', async () => {
    await deleteAccount(fixture.device);

    expect(fixture.server.records).toEqual([]);
    expect(await fixture.listCards()).toEqual([]);
  });

  it('erases nothing if the server cannot be reached', async () => {
    fixture.interceptRequest('/account', () => Promise.reject(new TypeError('offline')));

    await expect(deleteAccount(fixture.device)).rejects.toMatchObject({ kind: 'unreachable' });

    expect(await fixture.listCards()).toHaveLength(1);
  });
});
