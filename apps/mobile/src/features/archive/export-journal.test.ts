import { strFromU8, unzipSync } from 'fflate';
import { createHash, randomUUID } from 'node:crypto';

import { buildCard, TEST_DATE } from '../../../test/factories';
import { createArchiveDevice, exportToBytes, interruptHalfway } from '../../../test/test-archive';
import { addLocalPhoto, addRemotePhotos, TEST_USER_ID } from '../../../test/test-media';
import { addTestCard, linkTestAccount, saveTestCards } from '../../../test/test-store';
import { buildDefaultBoard, updateBoard } from '../cards/storage/board-repository';
import { deleteCard } from '../cards/storage/card-repository';
import { exportJournal } from './export-journal';
import { ignoreProgress } from '../../../test/fakes/ignore-progress';

const ZIP_OPTIONS = { fileType: 'zip', today: TEST_DATE };

let device;
beforeEach(async () => {
  device = await createArchiveDevice();
});

async function exportJson() {
  return JSON.parse(strFromU8(await exportToBytes(device, 'json')));
}

describe('exportJournal', () => {
  it('writes an empty journal as versioned JSON', async () => {
    expect(await exportJson()).toMatchObject({ format: 'dayleaf-journal', version: 1, cards: [] });
  });

  it('omits sharing settings', async () => {
    const sharing = { sharedWithCircle: true, sharedWith: [randomUUID()] };
    await device.store.write((writer) =>
      updateBoard(writer, buildDefaultBoard(TEST_DATE), sharing),
    );

    const { boards } = await exportJson();

    expect(Object.keys(boards[0])).toEqual(['date', 'background', 'cardStyle', 'updatedAt']);
  });

  it('omits deleted cards', async () => {
    const card = await addTestCard(device.store, 'note');
    await device.store.write((writer) => deleteCard(writer, card));

    expect((await exportJson()).cards).toEqual([]);
  });

  it('includes the user’s own box cards, and no other member’s', async () => {
    const boxCards = [TEST_USER_ID, randomUUID()].map((authorId) =>
      buildCard('note', { boxId: randomUUID(), authorId }),
    );
    await saveTestCards(device.store, boxCards);
    await linkTestAccount(device.store, TEST_USER_ID);

    expect((await exportJson()).cards).toEqual([boxCards[0]]);
  });

  it('lists the SHA-256 of every entry in the manifest', async () => {
    const photoName = `photos/${await addLocalPhoto(device)}.jpg`;

    const entries = unzipSync(await exportToBytes(device));

    const hashEntry = (name) => createHash('sha256').update(entries[name]).digest('hex');
    expect(JSON.parse(strFromU8(entries['manifest.json'])).sha256).toEqual({
      'journal.json': hashEntry('journal.json'),
      [photoName]: hashEntry(photoName),
    });
  });

  it('counts the photos that exist only on the server', async () => {
    await addLocalPhoto(device);
    await addRemotePhotos(device, 2);

    const result = await exportJournal(device, ZIP_OPTIONS, ignoreProgress);

    expect(result.missingPhotoCount).toBe(2);
  });

  it('deletes the file of an export that does not finish', async () => {
    await addLocalPhoto(device);

    await expect(exportJournal(device, ZIP_OPTIONS, interruptHalfway)).rejects.toThrow(
      'interrupted',
    );

    expect(device.documents.partsByName.size).toBe(0);
  });
});
