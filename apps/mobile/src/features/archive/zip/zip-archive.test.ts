import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { crc32 } from 'node:zlib';

import { createReadableFile } from '../../../../test/fakes/blob-documents';
import { concatenateBytes } from '../bytes';
import { ignoreProgress } from '../../../../test/fakes/ignore-progress';
import * as zipCodecs from './zip-codecs';
import { openZipArchive, readEntry } from './zip-reader';
import { createZipWriter } from './zip-writer';

const TEXT = 'First frost on the rail. '.repeat(100);

async function writeChunks(entries) {
  const chunks = [];
  const writer = createZipWriter({ appendBytes: async (bytes) => chunks.push(bytes) }, new Date());
  for (const [name, bytes] of entries) await writer.addEntry(name, bytes, ignoreProgress);
  await writer.writeDirectory();
  return chunks;
}

/** Reads `chunks` without joining them, so that one buffer can stand for gigabytes. */
function createChunkedFile(chunks) {
  let size = 0;
  const starts = chunks.map((chunk) => (size += chunk.length) - chunk.length);
  const sliceChunks = (start, end) =>
    chunks.map((chunk, index) =>
      chunk.subarray(Math.max(start - starts[index], 0), Math.max(end - starts[index], 0)),
    );
  return {
    size,
    readBytes: async (offset, length) => concatenateBytes(sliceChunks(offset, offset + length)),
  };
}

async function readText(file, name = 'a.txt') {
  const archive = await openZipArchive(file, ignoreProgress);
  const bytes = await readEntry(archive, archive.entriesByName.get(name), ignoreProgress);
  return bytes && strFromU8(bytes);
}

/** An archive whose central directory has the 32-bit `value` at `fieldOffset`. */
function buildPatchedFile(fieldOffset, value) {
  const bytes = Buffer.from(zipSync({ 'a.txt': strToU8(TEXT) }));
  bytes.writeUInt32LE(value, bytes.indexOf('PK\x01\x02') + fieldOffset);
  return createReadableFile(new Blob([bytes]));
}

afterEach(() => jest.restoreAllMocks());

describe('createZipWriter', () => {
  it('writes an archive that another reader opens', async () => {
    const bytes = concatenateBytes(await writeChunks([['a.txt', strToU8(TEXT)]]));

    expect(strFromU8(unzipSync(bytes)['a.txt'])).toBe(TEXT);
    expect(Buffer.from(bytes).readUInt32LE(14)).toBe(crc32(TEXT));
  });

  it('addresses an entry beyond 4 GB', async () => {
    jest.spyOn(zipCodecs, 'computeCrc32').mockResolvedValue(0);
    const filler = new Uint8Array(100_000_000);
    const fillers = Array.from({ length: 44 }, (_, index) => [`${index}.jpg`, filler]);

    const file = createChunkedFile(await writeChunks([...fillers, ['a.txt', strToU8(TEXT)]]));

    expect(file.size).toBeGreaterThan(2 ** 32);
    expect(await readText(file)).toBe(TEXT);
  });
});

describe('readEntry', () => {
  it('reads an entry whose sizes follow it in a data descriptor', async () => {
    const chunks = [];
    const zip = new Zip((_error, chunk) => chunks.push(chunk));
    const entry = new ZipDeflate('a.txt');
    zip.add(entry);
    entry.push(strToU8(TEXT), true);
    zip.end();

    expect(await readText(createChunkedFile(chunks))).toBe(TEXT);
  });

  it.each([
    ['a wrong CRC-32', 16, 1],
    ['more data than it declares', 24, 10],
    ['an offset outside the file', 42, 1_000_000],
  ])('returns null for an entry with %s', async (_description, fieldOffset, value) => {
    expect(await readText(buildPatchedFile(fieldOffset, value))).toBeNull();
  });

  it.each([
    ['an entry above the size limit', 24, 2 ** 31, 'too_large'],
    ['an encrypted entry', 8, 1, 'unsupported_format'],
    ['a directory without its signature', 0, 0, 'damaged'],
  ])('refuses %s', async (_description, fieldOffset, value, reason) => {
    await expect(readText(buildPatchedFile(fieldOffset, value))).rejects.toMatchObject({ reason });
  });
});
