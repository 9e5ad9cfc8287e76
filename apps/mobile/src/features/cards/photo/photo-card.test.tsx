import { screen } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';

import { createBlobFileStorage } from '../../../../test/fakes/blob-file-storage';
import { fakeCamera } from '../../../../test/fakes/fake-photo-services';
import { pressButton, renderApp } from '../../../../test/render-app';
import { createTestServices } from '../../../../test/test-services';
import { addTestCard, openDeviceStore } from '../../../../test/test-store';
import { storePhoto } from '../../media/photo-storage';

const DATE = '2020-05-01';

function openEditor(services, cardId = randomUUID()) {
  return renderApp({
    services,
    initialUrl: `/card-editor?type=photo&date=${DATE}&cardId=${cardId}`,
  });
}

async function pickPhotos(result, overrides = {}) {
  await openEditor(
    createTestServices({ photoPicker: { pickPhotos: async () => result }, ...overrides }),
  );
  await pressButton('Library');
}

describe('photo editor', () => {
  it('adds the other photos when one is unreadable', async () => {
    await pickPhotos(['first.jpg', 'unreadable.jpg', 'third.jpg']);

    expect(await screen.findByText(/1 photo couldn’t be opened/)).toBeOnTheScreen();
    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  });

  it('asks before it closes while photos are being added', async () => {
    await pickPhotos(Promise.withResolvers().promise);

    await pressButton('Close');

    expect(await screen.findByText('Save your changes?')).toBeOnTheScreen();
  });

  it('does not save while photos are being added', async () => {
    await pickPhotos(Promise.withResolvers().promise);

    await pressButton('Save');

    expect(await screen.findByText('Your photos are still being added.')).toBeOnTheScreen();
  });

  it('explains a full disk', async () => {
    const files = createBlobFileStorage({
      persistChange: () => Promise.reject(new Error('ENOSPC')),
    });

    await pickPhotos(['first.jpg'], { files });

    expect(await screen.findByText(/has free space/)).toBeOnTheScreen();
  });

  it('stops at the free limit when the picker returns more photos', async () => {
    await pickPhotos(Array(11).fill('picked.jpg'));

    expect(await screen.findByText('More photos with Pro')).toBeOnTheScreen();
    await pressButton('Not now');
    expect(screen.getByText('10 of 10')).toBeOnTheScreen();
  });

  it('trims a card above the limit but adds nothing to it', async () => {
    const services = createTestServices();
    const store = await openDeviceStore(services);
    const mediaIds = Array.from({ length: 25 }, () => randomUUID());
    const card = await addTestCard(store, 'photo', { date: DATE, payload: { mediaIds } });
    await openEditor(services, card.id);

    await pressButton('Remove');
    expect(screen.getByText('24 photos')).toBeOnTheScreen();

    await pressButton('Camera');
    expect(await screen.findByText('More photos with Pro')).toBeOnTheScreen();
  });

  it('offers Settings when the library is denied', async () => {
    await pickPhotos('denied');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('offers Settings when the camera is denied', async () => {
    await openEditor(
      createTestServices({ camera: { ...fakeCamera, requestPermission: async () => false } }),
    );

    await pressButton('Camera');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('photo card', () => {
  it('displays from the new location after the document directory has moved', async () => {
    let directory = 'old-container';
    const files = createBlobFileStorage({ createUri: (path) => `file:///${directory}/${path}` });
    const services = createTestServices({ files });
    const store = await openDeviceStore(services);
    const mediaId = await storePhoto({ ...services, store }, 'picked.jpg');
    await addTestCard(store, 'photo', { date: DATE, payload: { mediaIds: [mediaId] } });
    directory = 'new-container';

    await renderApp({ services, initialUrl: `/day/${DATE}` });

    expect(
      (await screen.findByTestId('photo', { includeHiddenElements: true })).props.source,
    ).toMatchObject([{ uri: `file:///new-container/photos/${mediaId}-thumbnail.jpg` }]);
  });
});
