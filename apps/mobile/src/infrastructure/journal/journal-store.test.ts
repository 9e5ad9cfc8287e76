import { buildCard } from '../../../test/factories';
import { createTestStore } from '../../../test/test-store';
import { cards } from '../database/schema/journal';
import { accountLink, outbox } from '../database/schema/sync';

const change = { entityType: 'card', before: null, after: buildCard('note') };

function listRows(store, table) {
  return store.read((connection) => connection.select().from(table));
}

async function createLinkedStore() {
  const store = await createTestStore();
  await store.write(({ connection }) =>
    connection.insert(accountLink).values({ userId: 'user-1' }),
  );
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
