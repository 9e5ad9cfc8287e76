import { buildCard } from '../../../test/factories';
import { createNodeSqlDriver } from '../../../test/node-sql-driver';
import { createTestStore, linkTestAccount, saveTestCards } from '../../../test/test-store';
import { cards } from '../database/schema/journal';
import { outbox } from '../database/schema/sync';

const change = { entityType: 'card', before: null, after: buildCard('note') };

function listRows(store, table) {
  return store.read((connection) => connection.select().from(table));
}

async function createLinkedStore(driver) {
  const store = await createTestStore({ driver });
  await linkTestAccount(store, 'user-1');
  return store;
}

async function applyChangeAndThrow(writer) {
  await writer.applyChanges([change]);
  throw new Error('operation failed');
}

describe('JournalStore.write', () => {
  it('keeps no outbox while no account is linked', async () => {
    const store = await createTestStore();

    await store.write((writer) => writer.applyChanges([change]));

    expect(await listRows(store, outbox)).toEqual([]);
  });

  it('queues the change under the linked account', async () => {
    const store = await createLinkedStore();

    await store.write((writer) => writer.applyChanges([change]));

    expect(await listRows(store, outbox)).toMatchObject([{ scopeId: 'user-1', change }]);
  });

  it('rolls back the row and its outbox entry when the operation throws', async () => {
    const store = await createLinkedStore();

    await expect(store.write(applyChangeAndThrow)).rejects.toThrow('operation failed');

    expect(await listRows(store, cards)).toEqual([]);
    expect(await listRows(store, outbox)).toEqual([]);
  });

  it('rejects a write to a full disk, and keeps the earlier row and its outbox entry', async () => {
    const driver = createNodeSqlDriver();
    const store = await createLinkedStore(driver);
    await store.write((writer) => writer.applyChanges([change]));
    const newCards = Array.from({ length: 100 }, () => buildCard('note'));
    await driver.runScript('PRAGMA max_page_count = 1');

    await expect(saveTestCards(store, newCards)).rejects.toMatchObject({
      cause: { message: expect.stringContaining('disk is full') },
    });

    expect(await listRows(store, cards)).toMatchObject([change.after]);
    expect(await listRows(store, outbox)).toMatchObject([{ change }]);
  });

  it('hides an uncommitted row from a concurrent read', async () => {
    const store = await createTestStore();

    const [, read] = await Promise.allSettled([
      store.write(applyChangeAndThrow),
      listRows(store, cards),
    ]);

    expect(read.value).toEqual([]);
  });

  it('rejects a row that the server would refuse', async () => {
    const store = await createTestStore();
    const after = buildCard('note', { payload: { text: 'a'.repeat(501) } });

    await expect(
      store.write((writer) => writer.applyChanges([{ ...change, after }])),
    ).rejects.toThrow('500 code points');
  });

  it('notifies a listener of the committed changes', async () => {
    const store = await createTestStore();
    const listener = jest.fn();
    store.subscribe(listener);

    await store.write((writer) => writer.applyChanges([change]));

    expect(listener.mock.calls).toEqual([[[change]]]);
  });
});
