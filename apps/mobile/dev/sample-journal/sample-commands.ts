import { Asset } from 'expo-asset';

import { storePhoto, type MediaDependencies } from '../../src/features/media/photo-storage';
import { toLocalDate } from '../../src/shared/dates/local-date';
import type { SampleJournalOptions } from './generate-sample-journal';
import city from './pictures/city.jpg';
import coast from './pictures/coast.jpg';
import coffee from './pictures/coffee.jpg';
import forest from './pictures/forest.jpg';
import lake from './pictures/lake.jpg';
import meadow from './pictures/meadow.jpg';
import plant from './pictures/plant.jpg';
import sunrise from './pictures/sunrise.jpg';
import { storeSampleJournal } from './store-sample-journal';

const PICTURES = { city, coast, coffee, forest, lake, meadow, plant, sunrise };

export type SamplePictureName = keyof typeof PICTURES;

export function createSampleCommands(dependencies: MediaDependencies) {
  async function storePicture(assetModule: number): Promise<string> {
    const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
    return storePhoto(dependencies, localUri ?? uri);
  }

  return {
    /** Resolves with a new media id for each of `names`. */
    storeSamplePhotos(names: SamplePictureName[]): Promise<string[]> {
      return Promise.all(names.map((name) => storePicture(PICTURES[name])));
    },
    async loadSampleJournal(options: Partial<SampleJournalOptions> = {}): Promise<void> {
      const mediaIds =
        options.mediaIds ?? (await Promise.all(Object.values(PICTURES).map(storePicture)));
      const endDate = options.endDate ?? toLocalDate(new Date(), undefined);
      await storeSampleJournal(dependencies.store, { ...options, endDate, mediaIds });
    },
  };
}
