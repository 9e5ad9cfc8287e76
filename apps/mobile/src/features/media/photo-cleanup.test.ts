import { buildCard, TEST_DATE } from '../../../test/factories';
import { createMediaDependencies, TEST_USER_ID } from '../../../test/test-media';
import { addTestCard, linkTestAccount } from '../../../test/test-store';
import { drafts } from '../../infrastructure/database/schema/drafts';
import { outbox, rejectedRows } from '../../infrastructure/database/schema/sync';
import { deleteCard, updateCard } from '../cards/storage/card-repository';
import { updateMedia } from './media-repository';
import { deleteUnreferencedPhotos } from './photo-cleanup';
import { storePhoto } from './photo-storage';

const TWO_DAYS_MS = 48 * 60 * 60_000;

async function createStoredPhoto() {
  const device = await createMediaDependencies();
  const payload = { mediaIds: [await storePhoto(device, 'picked.jpg')] };
  async function countFilesAfterCleanup(elapsedMs = TWO_DAYS_MS) {
    jest.advanceTimersByTime(elapsedMs);
    await deleteUnreferencedPhotos(device.store, device.files);
    return device.files.listFiles('photos').length;
  }
  return { store: device.store, payload, countFilesAfterCleanup };
}

function buildChange(card) {
  return { entityType: 'card', before: null, after: card };
}

function buildDraft(card, value) {
  return { cardId: 'card', type: 'photo', date: TEST_DATE, card, value };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('deleteUnreferencedPhotos', () => {
  it('deletes both files of an unreferenced photo', async () => {
    const { countFilesAfterCleanup } = await createStoredPhoto();

    expect(await countFilesAfterCleanup()).toBe(0);
  });

  it('keeps a new photo whose card is not written yet', async () => {
    const { countFilesAfterCleanup } = await createStoredPhoto();

    expect(await countFilesAfterCleanup(60_000)).toBe(2);
  });

  it('keeps the photo of a card', async () => {
    const { store, payload, countFilesAfterCleanup } = await createStoredPhoto();
    await addTestCard(store, 'photo', { payload });

    expect(await countFilesAfterCleanup()).toBe(2);
  });

  it('keeps the photo of a deleted card', async () => {
    const { store, payload, countFilesAfterCleanup } = await createStoredPhoto();
    const card = await addTestCard(store, 'photo', { payload });
    await store.write((writer) => deleteCard(writer, card));

    expect(await countFilesAfterCleanup()).toBe(2);
  });

  it.each([
    ['a draft', drafts, (card) => buildDraft(null, card.payload)],
    ['the base card of a draft', drafts, (card) => buildDraft(card, { mediaIds: [] })],
    [
      'an unsent change',
      outbox,
      (card) => ({
        changeId: 'change',
        scopeId: 'box',
        entityId: card.id,
        change: buildChange(card),
      }),
    ],
    [
      'a rejected change',
      rejectedRows,
      (card) => ({ reason: 'changes_forbidden', change: buildChange(card) }),
    ],
  ])('keeps the photo of %s', async (_description, table, buildRow) => {
    const { store, payload, countFilesAfterCleanup } = await createStoredPhoto();
    const row = buildRow(buildCard('photo', { payload }));
    await store.write(({ connection }) => connection.insert(table).values(row));

    expect(await countFilesAfterCleanup()).toBe(2);
  });

  it('deletes a photo that was removed from its card', async () => {
    const { store, payload, countFilesAfterCleanup } = await createStoredPhoto();
    const card = await addTestCard(store, 'photo', { payload });
    await store.write((writer) => updateCard(writer, card, { payload: { mediaIds: [] } }));

    expect(await countFilesAfterCleanup()).toBe(0);
  });

  it.each([
    ['no backup', { uploadState: 'pending' }],
    ['a reduced backup', { uploadState: 'uploaded', isBackupReduced: true }],
  ])('keeps a photo with %s until the server’s cards are pulled', async (_description, state) => {
    const { store, payload, countFilesAfterCleanup } = await createStoredPhoto();
    await linkTestAccount(store, TEST_USER_ID);
    await store.write(({ connection }) => updateMedia(connection, payload.mediaIds[0], state));

    expect(await countFilesAfterCleanup()).toBe(2);
  });
});
