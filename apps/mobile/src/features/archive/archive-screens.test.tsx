import { screen } from 'expo-router/testing-library';

import { createBlobDocuments, createReadableFile } from '../../../test/fakes/blob-documents';
import { pressButton, renderApp } from '../../../test/render-app';
import { buildDaylioCsv, listLiveCards } from '../../../test/test-archive';
import { createTestServices } from '../../../test/test-services';
import { addTestCard, openDeviceStore } from '../../../test/test-store';
import { deleteCard } from '../cards/storage/card-repository';

async function createDevice(pickedText = '') {
  const pickFile = async () => createReadableFile(new Blob([pickedText]));
  const services = createTestServices({ documents: createBlobDocuments({ pickFile }) });
  return { services, store: await openDeviceStore(services) };
}

describe('Export', () => {
  it('shares the file, and deletes it when the screen closes', async () => {
    const { services } = await createDevice();
    await renderApp({ services, initialUrl: '/settings/export' });

    await pressButton('Export');
    await pressButton('Done');

    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/\.zip$/),
      'application/zip',
    );
    expect(services.documents.partsByName.size).toBe(0);
  });
});

describe('Import', () => {
  it('stores a custom mood at the level that the user picks', async () => {
    const device = await createDevice(buildDaylioCsv('2024-03-02,09:00,cosy,,,'));
    await renderApp({ services: device.services, initialUrl: '/settings/import' });

    for (const name of ['Choose a file', 'Good', 'Continue', 'Add to my journal']) {
      await pressButton(name);
    }

    expect(await screen.findByText('Nothing was left out.')).toBeOnTheScreen();
    expect(await listLiveCards(device)).toMatchObject([{ payload: { level: 4 } }]);
  });
});

describe('Recently deleted', () => {
  it('opens from its count in Settings, and restores a card', async () => {
    const device = await createDevice();
    const card = await addTestCard(device.store, 'note');
    await device.store.write((writer) => deleteCard(writer, card));
    await renderApp({ services: device.services, initialUrl: '/settings' });

    await pressButton('Recently deleted, 1');
    await pressButton('Restore Coffee on the balcony');

    expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
    expect(await listLiveCards(device)).toMatchObject([{ id: card.id }]);
  });
});
