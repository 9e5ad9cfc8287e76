import type { Bytes, ReadableFile } from '../../../infrastructure/documents/documents';
import { assertWithinLimit } from '../archive-limits';
import { createDamagedFileError, FileRefusalError } from '../file-refusal';
import { scaleProgress, type ReportProgress } from '../progress';
import { computeCrc32, inflateBytes } from './zip-codecs';
import {
  decodeRecord,
  DIRECTORY_HEADER,
  END_RECORD,
  EXTRA_FIELD_HEADER,
  getRecordSize,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  METHODS,
  readInteger,
  SIGNATURES,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
} from './zip-format';

const ENCRYPTED_FLAG = 1;
const INVALID_DIRECTORY_FINDING = 'The archive’s list of files is unreadable.';

export interface ZipEntry {
  /** Untrusted. It is a lookup key, and never becomes part of a path on the device. */
  name: string;
  method: number;
  crc: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

export interface ZipArchive {
  file: ReadableFile;
  entriesByName: Map<string, ZipEntry>;
}

type DirectoryLocation = Record<'entryCount' | 'directorySize' | 'directoryOffset', number>;

export async function isZipFile(file: ReadableFile): Promise<boolean> {
  const signature = readInteger(await file.readBytes(0, 4), 0, 4);
  return signature === SIGNATURES.localHeader || signature === SIGNATURES.endRecord;
}

/** Every field is 0 if `offset` is outside the file. */
async function readRecord<Field extends string>(
  file: ReadableFile,
  layout: Record<Field, number>,
  offset: number,
): Promise<Record<Field, number>> {
  const isInFile = offset >= 0 && offset < file.size;
  const bytes = isInFile ? await file.readBytes(offset, getRecordSize(layout)) : new Uint8Array();
  return decodeRecord(layout, bytes);
}

async function findEndRecordOffset(file: ReadableFile): Promise<number> {
  // A comment of up to 65,535 bytes can follow the record.
  const tailOffset = Math.max(file.size - getRecordSize(END_RECORD) - MAX_UINT16, 0);
  const tail = await file.readBytes(tailOffset, file.size - tailOffset);
  for (let index = tail.length - getRecordSize(END_RECORD); index >= 0; index--) {
    if (readInteger(tail, index, 4) === SIGNATURES.endRecord) return tailOffset + index;
  }
  throw createDamagedFileError('The end of the archive is missing.');
}

async function locateDirectory(file: ReadableFile): Promise<DirectoryLocation> {
  const endOffset = await findEndRecordOffset(file);
  const locator = await readRecord(file, ZIP64_LOCATOR, endOffset - getRecordSize(ZIP64_LOCATOR));
  if (locator.signature !== SIGNATURES.zip64Locator) return readRecord(file, END_RECORD, endOffset);
  const record = await readRecord(file, ZIP64_END_RECORD, locator.recordOffset);
  if (record.signature === SIGNATURES.zip64EndRecord) return record;
  throw createDamagedFileError(INVALID_DIRECTORY_FINDING);
}

function applyZip64Values(entry: ZipEntry, extraFields: Uint8Array): ZipEntry {
  const resolvedEntry = { ...entry };
  for (let offset = 0; offset < extraFields.length;) {
    const { id, dataLength } = decodeRecord(EXTRA_FIELD_HEADER, extraFields, offset);
    const dataOffset = offset + getRecordSize(EXTRA_FIELD_HEADER);
    if (id === ZIP64_EXTRA_FIELD_ID) {
      const fields = (['size', 'compressedSize', 'headerOffset'] as const).filter(
        (field) => entry[field] === MAX_UINT32,
      );
      for (const [index, field] of fields.entries()) {
        resolvedEntry[field] = readInteger(extraFields, dataOffset + index * 8, 8);
      }
    }
    offset = dataOffset + dataLength;
  }
  return resolvedEntry;
}

function assertSupportedHeader({ signature, flags, method }: typeof DIRECTORY_HEADER): void {
  if (signature !== SIGNATURES.directoryHeader) {
    throw createDamagedFileError(INVALID_DIRECTORY_FINDING);
  }
  if (flags & ENCRYPTED_FLAG) {
    throw new FileRefusalError(
      'unsupported_format',
      'The archive has a password. Choose the export as the app made it.',
    );
  }
  if (method !== METHODS.stored && method !== METHODS.deflated) {
    throw new FileRefusalError(
      'unsupported_format',
      'The archive is compressed in a way that Dayleaf can’t open. Choose the export as the app made it.',
    );
  }
}

/** Reads the central directory, which has the sizes even of entries with data descriptors. */
export async function openZipArchive(
  file: ReadableFile,
  reportProgress: ReportProgress,
): Promise<ZipArchive> {
  const { entryCount, directoryOffset, directorySize } = await locateDirectory(file);
  if (directoryOffset + directorySize > file.size) {
    throw createDamagedFileError(INVALID_DIRECTORY_FINDING);
  }
  assertWithinLimit('entryCount', entryCount);
  assertWithinLimit('bufferBytes', directorySize);

  const directory = await file.readBytes(directoryOffset, directorySize);
  const decoder = new TextDecoder();
  const entriesByName = new Map<string, ZipEntry>();
  let offset = 0;
  let totalSize = 0;
  for (let index = 0; index < entryCount; index++) {
    const header = decodeRecord(DIRECTORY_HEADER, directory, offset);
    assertSupportedHeader(header);
    const { method, crc, compressedSize, size, headerOffset } = header;
    const nameOffset = offset + getRecordSize(DIRECTORY_HEADER);
    const extraOffset = nameOffset + header.nameLength;
    const name = decoder.decode(directory.subarray(nameOffset, extraOffset));
    const entry = applyZip64Values(
      { name, method, crc, compressedSize, size, headerOffset },
      directory.subarray(extraOffset, extraOffset + header.extraLength),
    );
    entriesByName.set(name, entry);
    totalSize += entry.size;
    offset = extraOffset + header.extraLength + header.commentLength;
    await reportProgress(index / entryCount);
  }
  assertWithinLimit('archiveBytes', totalSize);
  return { file, entriesByName };
}

/** Resolves with null if the entry is malformed. The caller verifies the content. */
export async function readUnverifiedEntry(
  { file }: ZipArchive,
  { method, size, compressedSize, headerOffset }: ZipEntry,
  reportProgress: ReportProgress,
): Promise<Bytes | null> {
  assertWithinLimit('bufferBytes', Math.max(size, compressedSize));
  const header = await readRecord(file, LOCAL_HEADER, headerOffset);
  if (header.signature !== SIGNATURES.localHeader) return null;
  const headerSize = getRecordSize(LOCAL_HEADER) + header.nameLength + header.extraLength;
  const bytes = await file.readBytes(headerOffset + headerSize, compressedSize);
  if (method === METHODS.deflated) return inflateBytes(bytes, size, reportProgress);
  return bytes.length === size ? bytes : null;
}

/** Resolves with null if the entry is malformed or fails its CRC-32. */
export async function readEntry(
  archive: ZipArchive,
  entry: ZipEntry,
  reportProgress: ReportProgress,
): Promise<Bytes | null> {
  const bytes = await readUnverifiedEntry(archive, entry, scaleProgress(reportProgress, 0, 0.7));
  const crc = bytes && (await computeCrc32(bytes, scaleProgress(reportProgress, 0.7, 1)));
  return crc === entry.crc ? bytes : null;
}
