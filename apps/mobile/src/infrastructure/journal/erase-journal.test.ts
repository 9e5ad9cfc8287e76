import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createBlobFileStorage } from '../../../test/fakes/blob-file-storage';
import { createNodeSqlDriver } from '../../../test/node-sql-driver';
import { addTestCard, createTestStore } from '../../../test/test-store';
import { eraseJournal } from './erase-journal';

async function eraseStorage({
  store,
  files = createBlobFileStorage(),
  updatePreferences = jest.fn(),
}) {
  await eraseJournal({ store: store ?? (await createTestStore()), files, updatePreferences });
}

describe('eraseJournal', () => {
  it.each(['cards', 'boards', 'added_table'])('empties the table %s', async (tableName) => {
    const driver = createNodeSqlDriver();
    const store = await createTestStore({ driver });
    await addTestCard(store, 'note');
    await driver.runScript('CREATE TABLE added_table (id); INSERT INTO added_table VALUES (1)');

    await eraseStorage({ store });

    expect(await driver.runStatement(`SELECT * FROM ${tableName}`, [])).toHaveLength(0);
  });

  it('deletes files at any depth', async () => {
    const blobsByPath = new Map(
      ['export.json', 'media/thumbnails/1.jpg'].map((filePath) => [filePath, new Blob()]),
    );

    await eraseStorage({ files: createBlobFileStorage({ blobsByPath }) });

    expect(blobsByPath.size).toBe(0);
  });

  it('clears the dates that are hidden from On this day', async () => {
    const updatePreferences = jest.fn();

    await eraseStorage({ updatePreferences });

    expect(updatePreferences).toHaveBeenCalledWith({ hiddenMemoryDates: [] });
  });

  it('leaves no note text in the database files', async () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'dayleaf-'));
    const store = await createTestStore({
      driver: createNodeSqlDriver(path.join(directory, 'journal.db')),
    });
    await addTestCard(store, 'note', { payload: { text: 'A private thought' } });

    await eraseStorage({ store });

    const contents = readdirSync(directory).map((name) => readFileSync(path.join(directory, name)));
    rmSync(directory, { recursive: true });
    expect(Buffer.concat(contents).includes('A private thought')).toBe(false);
  });
});
