import { Directory, File, Paths } from 'expo-file-system';

import { expoFileStorage } from './expo-file-storage';
import { prepareTemporaryFile } from './expo-temporary-files';

const BYTES = new Uint8Array([1, 2, 3]);

afterEach(async () => {
  jest.restoreAllMocks();
  await expoFileStorage.deleteDirectory('photos');
});

describe('expoFileStorage', () => {
  it('replaces a file and leaves no partial one', async () => {
    await expoFileStorage.writeFile('photos/a.jpg', new Uint8Array([9]));

    await expoFileStorage.writeFile('photos/a.jpg', BYTES);

    expect(await expoFileStorage.readFile('photos/a.jpg')).toEqual(BYTES);
    expect(new Directory(Paths.document, 'photos').list()).toHaveLength(1);
  });

  it('copies a cached file into a directory that does not exist yet', async () => {
    const cachedFile = new File(Paths.cache, 'picked.jpg');
    await cachedFile.write(BYTES);

    await expoFileStorage.copyFromUri(cachedFile.uri, 'photos/a.jpg');

    expect(await expoFileStorage.readFile('photos/a.jpg')).toEqual(BYTES);
  });

  it('keeps the previous content when a write fails', async () => {
    await expoFileStorage.writeFile('photos/a.jpg', BYTES);
    jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('ENOSPC'));

    await expect(expoFileStorage.writeFile('photos/a.jpg', new Uint8Array(1))).rejects.toThrow(
      'ENOSPC',
    );

    expect(await expoFileStorage.readFile('photos/a.jpg')).toEqual(BYTES);
  });

  it('deletes every file except the open database', async () => {
    await expoFileStorage.writeFile('photos/a.jpg', BYTES);
    await expoFileStorage.writeFile('SQLite/dayleaf.db', BYTES);

    await expoFileStorage.deleteAllFiles();

    expect(expoFileStorage.hasFile('photos/a.jpg')).toBe(false);
    expect(expoFileStorage.hasFile('SQLite/dayleaf.db')).toBe(true);
  });

  it('deletes temporary files with the others', async () => {
    const temporaryFile = prepareTemporaryFile('postcard.png');
    await temporaryFile.write(BYTES);

    await expoFileStorage.deleteAllFiles();

    expect(temporaryFile.exists).toBe(false);
  });
});
