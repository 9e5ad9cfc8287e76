import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createArchiveDevice, exportToBytes, parseFile } from '../../../../test/test-archive';
import { addLocalPhoto } from '../../../../test/test-media';
import { FileRefusalError } from '../../archive/file-refusal';

let archive, json, photoName;
beforeAll(async () => {
  const device = await createArchiveDevice();
  photoName = `photos/${await addLocalPhoto(device)}.jpg`;
  archive = await exportToBytes(device);
  json = strFromU8(await exportToBytes(device, 'json'));
});

const replaceEntry = (name, text) => zipSync({ ...unzipSync(archive), [name]: strToU8(text) });
const removeEntry = (name) => zipSync(unzipSync(archive, { filter: (file) => file.name !== name }));

describe('parseImportFile', () => {
  it.each([
    ['an empty file', () => '', 'damaged'],
    ['truncated JSON', () => json.slice(0, -20), 'damaged'],
    ['an invalid card', () => json.replace('"x":0', '"x":9'), 'damaged'],
    ['a truncated archive', () => archive.slice(0, -30), 'damaged'],
    ['a changed photo', () => replaceEntry(photoName, 'other'), 'damaged'],
    ['a missing photo', () => removeEntry(photoName), 'damaged'],
    ['a missing manifest', () => removeEntry('manifest.json'), 'damaged'],
    ['a newer journal', () => json.replace('"version":1', '"version":2'), 'newer_version'],
    [
      'a newer archive',
      () => replaceEntry('manifest.json', '{"format":"dayleaf-archive","version":2}'),
      'newer_version',
    ],
    ['a newer Day One file', () => '{"metadata":{"version":"2.0"},"entries":[]}', 'newer_version'],
    ['foreign JSON', () => '{"notes":[]}', 'unsupported_format'],
    ['a foreign CSV', () => 'date,amount\n2024-01-01,3', 'unsupported_format'],
    ['a foreign archive', () => zipSync({ 'a.txt': strToU8('a') }), 'unsupported_format'],
    ['an image', () => new Uint8Array([0xff, 0xd8, 0xff, 0xe0]), 'unsupported_format'],
  ])('refuses %s', async (_description, buildFile, reason) => {
    await expect(parseFile(buildFile())).rejects.toMatchObject({ reason });
  });

  it('reads an archive that was unpacked and zipped again in a directory', async () => {
    const { photosById } = await parseFile(zipSync({ Dayleaf: unzipSync(archive) }));

    expect(photosById.size).toBe(1);
  });

  it('either refuses an archive with a changed byte or reads the same cards', async () => {
    const expected = (await parseFile(archive)).cards;
    const bytes = zipSync(unzipSync(archive));
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, value) => {
        const result = await parseFile(bytes.with(index, value)).then(
          ({ cards }) => cards,
          (error) => error,
        );

        expect([expected, expect.any(FileRefusalError)]).toContainEqual(result);
      }),
      { seed: 8, numRuns: 300 },
    );
  });
});
