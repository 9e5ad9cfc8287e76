import { randomUUID } from 'node:crypto';

import type { Services } from '../src/infrastructure/services';
import { createBlobFileStorage } from './fakes/blob-file-storage';
import { fakeCamera, fakeImageProcessor } from './fakes/fake-photo-services';
import { createNodeSqlDriver } from './node-sql-driver';

/** One device. Rendering the app again with the same object is a relaunch. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const driver = createNodeSqlDriver();
  return {
    openSqlDriver: async () => driver,
    createUuid: randomUUID,
    files: createBlobFileStorage(),
    imageProcessor: fakeImageProcessor,
    photoPicker: { pickPhotos: async () => [] },
    camera: fakeCamera,
    sharing: {
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    ...overrides,
  };
}
