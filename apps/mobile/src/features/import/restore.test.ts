import { sanitizeText } from '@dayleaf/types';
import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { storeSampleJournal } from '../../../dev/sample-journal/store-sample-journal';
import { TEST_DATE } from '../../../test/factories';
import { createReadableFile } from '../../../test/fakes/blob-documents';
import {
  createArchiveDevice,
  exportToBytes,
  importFile,
  interruptHalfway,
  listLiveCards,
} from '../../../test/test-archive';
import { addLocalPhoto } from '../../../test/test-media';
import { addTestCard } from '../../../test/test-store';
import { boards, routines } from '../../infrastructure/database/schema/journal';
import { eraseJournal } from '../../infrastructure/journal/erase-journal';
import { addCalendarDays } from '../../shared/dates/local-date';
import { ignoreProgress } from '../../../test/fakes/ignore-progress';
import { buildItem } from '../cards/checklist/checklist-draft';
import { buildDefaultBoard, getBoard, updateBoard } from '../cards/storage/board-repository';
import { findCard, updateCard } from '../cards/storage/card-repository';
import { getPhotoPath } from '../media/media-paths';
import { storePhoto } from '../media/photo-storage';
import {
  getProfileSettings,
  updateProfileSettings,
} from '../profile-settings/profile-settings-repository';
import { buildDefaultRoutineCard } from '../routines/routine-card';
import { planImport } from './import-plan';
import { parseImportFile } from './parsers/parse-import-file';
import { runImport } from './run-import';

async function readJournal(device) {
  const cards = await listLiveCards(device);
  const mediaIds = cards.flatMap((card) => card.payload.mediaIds ?? []);
  return device.store.read(async (connection) => ({
    cards,
    boards: await connection.select().from(boards).orderBy(boards.date),
    routines: await connection.select().from(routines).orderBy(routines.id),
    settings: await getProfileSettings(connection),
    photos: await Promise.all(
      mediaIds.map((id) => device.files.getBlob(getPhotoPath(id, 'full')).text()),
    ),
    hasThumbnails: mediaIds.every((id) => device.files.hasFile(getPhotoPath(id, 'thumbnail'))),
  }));
}

let source, target;
beforeEach(async () => {
  source = await createArchiveDevice();
  target = await createArchiveDevice();
});

describe('restoring an export', () => {
  it('gives back the same journal after it was erased', async () => {
    const journalArbitrary = fc.record({
      seed: fc.nat(),
      dayCount: fc.integer({ min: 1, max: 130 }),
      text: fc.string({ unit: 'binary', maxLength: 500, size: 'max' }).map(sanitizeText),
      photoUris: fc.array(fc.uuid(), { maxLength: 4 }),
      reminderTime: fc.constantFrom(null, '21:30'),
    });
    await fc.assert(
      fc.asyncProperty(journalArbitrary, async ({ text, photoUris, reminderTime, ...options }) => {
        const device = await createArchiveDevice();
        const mediaIds = await Promise.all(photoUris.map((uri) => storePhoto(device, uri)));
        await storeSampleJournal(device.store, { ...options, endDate: TEST_DATE, mediaIds });
        await addTestCard(device.store, 'note', { payload: { text } });
        await device.store.write((writer) =>
          updateProfileSettings(writer, { defaultCurrency: 'JPY', reminderTime }),
        );
        const expected = await readJournal(device);

        const archive = await exportToBytes(device);
        await eraseJournal({ ...device, updatePreferences: jest.fn() });
        await importFile(device, archive);

        expect(await readJournal(device)).toEqual(expected);
      }),
      { seed: 8, numRuns: 12 },
    );
  });

  it('restores the version 1 fixture, which must never be regenerated', async () => {
    const archive = readFileSync(path.join(__dirname, '../../../test/fixtures/export-v1.zip'));
    const entries = unzipSync(archive);
    const { cards, boards, routines, settings, photos } = JSON.parse(
      strFromU8(entries['journal.json']),
    );

    await importFile(target, archive);

    expect(new Set(cards.map((card) => card.type)).size).toBe(7);
    expect(await readJournal(target)).toMatchObject({
      cards,
      boards,
      settings,
      routines: expect.arrayContaining(routines.map((routine) => expect.objectContaining(routine))),
    });
    const photoBytes = await target.files.readFile(getPhotoPath(photos[0].id, 'full'));
    expect(Buffer.compare(photoBytes, entries[`photos/${photos[0].id}.jpg`])).toBe(0);
  });

  it('keeps an edit that was made after the export', async () => {
    const card = await addTestCard(source.store, 'note');
    const archive = await exportToBytes(source);
    await source.store.write((writer) => updateCard(writer, card, { payload: { text: 'Edited' } }));

    await importFile(source, archive);

    expect(await listLiveCards(source)).toMatchObject([{ payload: { text: 'Edited' } }]);
  });

  it('moves a card whose position is taken', async () => {
    const { id } = await addTestCard(source.store, 'note');
    await addTestCard(target.store, 'mood');

    await importFile(target, await exportToBytes(source));

    expect(await target.store.read((connection) => findCard(connection, id))).toMatchObject({
      x: 1,
      y: 0,
    });
  });

  it('keeps the decoration that the device already has', async () => {
    const board = buildDefaultBoard(TEST_DATE);
    await source.store.write((writer) => updateBoard(writer, board, { background: 'sage' }));
    await target.store.write((writer) => updateBoard(writer, board, { background: 'mist' }));

    await importFile(target, await exportToBytes(source));

    const { background } = await target.store.read((connection) => getBoard(connection, TEST_DATE));
    expect(background).toBe('mist');
  });

  it('merges the items of a routine card that both journals have', async () => {
    for (const [device, text] of [
      [source, 'Stretch'],
      [target, 'Read'],
    ]) {
      const before = buildDefaultRoutineCard(TEST_DATE);
      const after = {
        ...before,
        payload: { ...before.payload, items: [buildItem(randomUUID(), text)] },
      };
      await device.store.write((writer) =>
        writer.applyChanges([{ entityType: 'card', before, after }]),
      );
    }

    await importFile(target, await exportToBytes(source));

    const [card] = await listLiveCards(target);
    expect(card.payload.items.map((item) => item.text)).toEqual(['Read', 'Stretch']);
  });

  it('supplies the photos of cards that came from a JSON export', async () => {
    await addLocalPhoto(source);
    const { skipped } = await importFile(target, await exportToBytes(source, 'json'));

    await importFile(target, await exportToBytes(source));

    expect(skipped).toMatchObject([{ reason: 'missing_photo' }]);
    expect(await readJournal(target)).toEqual(await readJournal(source));
  });

  it('replaces a photo that a full disk cut short', async () => {
    await addLocalPhoto(source);
    const archive = await exportToBytes(source);
    async function writeFile(filePath, bytes) {
      await target.files.writeFile(filePath, bytes.slice(0, 3));
      throw new Error('ENOSPC');
    }
    const fullDevice = { ...target, files: { ...target.files, writeFile } };
    await expect(importFile(fullDevice, archive)).rejects.toThrow('ENOSPC');

    await importFile(target, archive);

    expect(await readJournal(target)).toEqual(await readJournal(source));
  });
});

describe('restoring an archive of 400 photos', () => {
  const PHOTO_COUNT = 400;
  let archive;
  beforeEach(async () => {
    for (let index = 0; index < PHOTO_COUNT / 10; index++) {
      const uris = Array.from({ length: 10 }, () => randomUUID().repeat(80));
      const mediaIds = await Promise.all(uris.map((uri) => storePhoto(source, uri)));
      const date = addCalendarDays(TEST_DATE, -index);
      await addTestCard(source.store, 'photo', { date, payload: { mediaIds } });
    }
    archive = await exportToBytes(source);
  });

  it('creates no duplicates when it is interrupted halfway and repeated', async () => {
    await expect(importFile(target, archive, interruptHalfway)).rejects.toThrow('interrupted');

    await importFile(target, archive);

    expect(await readJournal(target)).toEqual(await readJournal(source));
    expect(target.files.listFiles('photos')).toHaveLength(2 * PHOTO_COUNT);
  });

  it('reads one photo at a time, just before it writes that photo', async () => {
    const file = createReadableFile(new Blob([archive]));
    const content = await parseImportFile(target.documents, file, {}, ignoreProgress);
    const plan = await planImport(target, content, ignoreProgress);
    const readBytes = jest.spyOn(file, 'readBytes');
    const surplusByteCounts = [];
    async function writeFile(_filePath, bytes) {
      const readCount = readBytes.mock.calls.reduce((sum, [, length]) => sum + length, 0);
      surplusByteCounts.push(readCount - bytes.length);
      readBytes.mockClear();
    }

    await runImport({ ...target, files: { ...target.files, writeFile } }, plan, ignoreProgress);

    const localHeaderSize = 30;
    expect(surplusByteCounts).toEqual(Array(PHOTO_COUNT).fill(localHeaderSize));
  });
});
