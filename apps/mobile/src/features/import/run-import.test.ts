import { strToU8, zipSync } from 'fflate';

import { createNodeSqlDriver } from '../../../test/node-sql-driver';
import {
  buildDaylioCsv,
  buildDayOneJson,
  buildLongDaylioCsv,
  createArchiveDevice,
  importFile,
  interruptHalfway,
  listLiveCards,
} from '../../../test/test-archive';
import { TEST_USER_ID } from '../../../test/test-media';
import {
  addTestCard,
  createTestStore,
  linkTestAccount,
  listOutboxEntries,
} from '../../../test/test-store';
import { UnreadableImageError } from '../../infrastructure/photos/image-processor';
import { deleteCard, listBoardCards } from '../cards/storage/card-repository';

const DATE = '2024-05-04';
const ONE_ROW_CSV = buildDaylioCsv(`${DATE},09:00,good,walk,,`);
const LONG_CSV = buildLongDaylioCsv();
const PHOTO_JSON = buildDayOneJson({ text: 'Figs', photos: [{ md5: 'aa' }] });

function buildPhotoArchive(photoName = 'photos/aa.jpeg') {
  return zipSync({ 'Journal.json': strToU8(PHOTO_JSON), [photoName]: strToU8('photo') });
}

let device;
beforeEach(async () => {
  device = await createArchiveDevice();
});

const listDayCards = () => device.store.read((connection) => listBoardCards(connection, DATE));

describe('runImport', () => {
  it('lays new cards out around the existing ones', async () => {
    const card = await addTestCard(device.store, 'link', { date: DATE, size: 'square' });

    await importFile(device, ONE_ROW_CSV);

    expect(await listDayCards()).toMatchObject([
      card,
      { type: 'note', x: 2, y: 0, boardId: card.boardId },
      { type: 'mood', x: 2, y: 1, boardId: card.boardId },
    ]);
  });

  it('keeps a text of more than 40 notes whole and in reading order', async () => {
    await addTestCard(device.store, 'mood', { date: DATE });
    const paragraphs = Array.from({ length: 45 }, (_, index) => `${index}`.padEnd(499, '.'));
    const text = [...paragraphs, 'The end'].join('\n\n');

    await importFile(device, buildDayOneJson({ text }));

    const notes = (await listDayCards()).slice(1);
    expect(notes.map((card) => card.payload.text).join('\n\n')).toBe(text);
  });

  it.each([
    ['Daylio', ONE_ROW_CSV],
    ['Day One', buildPhotoArchive()],
  ])('adds nothing from a %s file the second time', async (_appName, file) => {
    await importFile(device, file);
    const expected = await listLiveCards(device);

    const result = await importFile(device, file);

    expect(result).toMatchObject({ days: [], existingCardCount: 2 });
    expect(await listLiveCards(device)).toEqual(expected);
  });

  it('leaves a card that the user deleted in Recently deleted', async () => {
    await importFile(device, ONE_ROW_CSV);
    const [card] = await listDayCards();
    await device.store.write((writer) => deleteCard(writer, card));

    const result = await importFile(device, ONE_ROW_CSV);

    expect(result).toMatchObject({ days: [], skipped: [{ reason: 'deleted_card' }] });
  });

  it('adds the photos of a ZIP after its JSON was imported alone', async () => {
    await importFile(device, PHOTO_JSON);

    await importFile(device, buildPhotoArchive());

    expect(await listDayCards()).toMatchObject([{ type: 'note' }, { type: 'photo' }]);
  });

  it('names stored files by media id, whatever path the archive gives', async () => {
    await importFile(device, buildPhotoArchive('../../photos/aa.jpeg'));

    const [mediaId] = (await listDayCards())[0].payload.mediaIds;
    expect(device.files.listFiles('photos')).toEqual([
      `photos/${mediaId}-full.jpg`,
      `photos/${mediaId}-thumbnail.jpg`,
    ]);
    expect(device.documents.partsByName.size).toBe(0);
  });

  it('lists an undecodable photo and imports the rest of its entry', async () => {
    const encodeJpeg = () => Promise.reject(new UnreadableImageError());

    const result = await importFile(
      { ...device, imageProcessor: { encodeJpeg } },
      buildPhotoArchive(),
    );

    expect(result.skipped).toEqual([{ reason: 'invalid_photo', date: DATE }]);
    expect(await listDayCards()).toMatchObject([{ type: 'note' }]);
  });

  it('queues the board and its cards for a linked account', async () => {
    await linkTestAccount(device.store, TEST_USER_ID);

    await importFile(device, ONE_ROW_CSV);

    const rows = await listOutboxEntries(device.store);
    expect(rows.map(({ change }) => change.entityType)).toEqual(['board', 'card', 'card']);
  });
});

describe('an import that stops partway', () => {
  let driver, expected;
  beforeEach(async () => {
    await importFile(device, LONG_CSV);
    expected = await listLiveCards(device);
    driver = createNodeSqlDriver();
    device.store = await createTestStore({ driver });
  });

  it('keeps whole days when it is canceled', async () => {
    await expect(importFile(device, LONG_CSV, interruptHalfway)).rejects.toThrow('interrupted');

    const cards = await listLiveCards(device);
    const dates = new Set(cards.map((card) => card.date));
    expect(dates.size).toBeGreaterThan(0);
    expect(cards).toEqual(expected.filter((card) => dates.has(card.date)));
  });

  it('completes once a full disk has space again', async () => {
    await driver.runScript('PRAGMA max_page_count = 80');
    await expect(importFile(device, LONG_CSV)).rejects.toMatchObject({
      cause: { message: expect.stringContaining('disk is full') },
    });
    await driver.runScript('PRAGMA max_page_count = 100000');

    await importFile(device, LONG_CSV);

    expect(await listLiveCards(device)).toEqual(expected);
  });
});
