import type { Bytes, WritableFile } from '../../../infrastructure/documents/documents';
import { splitIntoChunks } from '../../../shared/collections/chunk';
import { assertWithinLimit } from '../archive-limits';
import { concatenateBytes, encodeText } from '../bytes';
import type { ReportProgress } from '../progress';
import { computeCrc32 } from './zip-codecs';
import {
  DIRECTORY_HEADER,
  encodeRecord,
  END_RECORD,
  EXTRA_FIELD_HEADER,
  getRecordSize,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  METHODS,
  SIGNATURES,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
} from './zip-format';

const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
const DOS_EPOCH_YEAR = 1980;
const HEADERS_PER_WRITE = 1000;

interface ZipWriter {
  /** Stores `bytes` uncompressed. `name` must be ASCII. */
  addEntry(name: string, bytes: Bytes, reportProgress: ReportProgress): Promise<void>;
  /** Completes the archive. */
  writeDirectory(): Promise<void>;
}

type EntryFields = Partial<typeof LOCAL_HEADER>;

function toDosTimestamp(time: Date): EntryFields {
  const year = Math.max(time.getFullYear() - DOS_EPOCH_YEAR, 0);
  return {
    dosDate: (year << 9) | ((time.getMonth() + 1) << 5) | time.getDate(),
    dosTime: (time.getHours() << 11) | (time.getMinutes() << 5),
  };
}

function encodeDirectoryHeader(fields: EntryFields, name: Bytes, headerOffset: number): Bytes {
  const isZip64 = headerOffset >= MAX_UINT32;
  const extraField = isZip64
    ? encodeRecord(
        { ...EXTRA_FIELD_HEADER, headerOffset: 8 },
        { id: ZIP64_EXTRA_FIELD_ID, dataLength: 8, headerOffset },
      )
    : new Uint8Array();
  const header = encodeRecord(DIRECTORY_HEADER, {
    ...fields,
    signature: SIGNATURES.directoryHeader,
    creatorVersion: ZIP64_VERSION,
    requiredVersion: isZip64 ? ZIP64_VERSION : BASE_VERSION,
    extraLength: extraField.length,
    headerOffset: Math.min(headerOffset, MAX_UINT32),
  });
  return concatenateBytes([header, name, extraField]);
}

function encodeEndRecords(
  entryCount: number,
  directoryOffset: number,
  directorySize: number,
): Bytes {
  const endRecord = encodeRecord(END_RECORD, {
    signature: SIGNATURES.endRecord,
    diskEntryCount: Math.min(entryCount, MAX_UINT16),
    entryCount: Math.min(entryCount, MAX_UINT16),
    directorySize,
    directoryOffset: Math.min(directoryOffset, MAX_UINT32),
  });
  if (entryCount < MAX_UINT16 && directoryOffset < MAX_UINT32) return concatenateBytes([endRecord]);

  const { signature, remainingSize, ...remainingFields } = ZIP64_END_RECORD;
  const zip64EndRecord = encodeRecord(ZIP64_END_RECORD, {
    signature: SIGNATURES.zip64EndRecord,
    remainingSize: getRecordSize(remainingFields),
    creatorVersion: ZIP64_VERSION,
    requiredVersion: ZIP64_VERSION,
    diskEntryCount: entryCount,
    entryCount,
    directorySize,
    directoryOffset,
  });
  const locator = encodeRecord(ZIP64_LOCATOR, {
    signature: SIGNATURES.zip64Locator,
    recordOffset: directoryOffset + directorySize,
    diskCount: 1,
  });
  return concatenateBytes([zip64EndRecord, locator, endRecord]);
}

export function createZipWriter(file: WritableFile, modifiedAt: Date): ZipWriter {
  const directoryHeaders: Bytes[] = [];
  let offset = 0;

  async function appendBytes(bytes: Bytes): Promise<void> {
    offset += bytes.length;
    assertWithinLimit('archiveBytes', offset);
    await file.appendBytes(bytes);
  }

  return {
    async addEntry(name, bytes, reportProgress) {
      assertWithinLimit('entryCount', directoryHeaders.length + 1);
      assertWithinLimit('bufferBytes', bytes.length);
      const encodedName = encodeText(name);
      const fields = {
        signature: SIGNATURES.localHeader,
        requiredVersion: BASE_VERSION,
        method: METHODS.stored,
        ...toDosTimestamp(modifiedAt),
        crc: await computeCrc32(bytes, reportProgress),
        compressedSize: bytes.length,
        size: bytes.length,
        nameLength: encodedName.length,
      };
      directoryHeaders.push(encodeDirectoryHeader(fields, encodedName, offset));
      await appendBytes(concatenateBytes([encodeRecord(LOCAL_HEADER, fields), encodedName]));
      await appendBytes(bytes);
    },
    async writeDirectory() {
      const directoryOffset = offset;
      for (const headers of splitIntoChunks(directoryHeaders, HEADERS_PER_WRITE)) {
        await appendBytes(concatenateBytes(headers));
      }
      await appendBytes(
        encodeEndRecords(directoryHeaders.length, directoryOffset, offset - directoryOffset),
      );
    },
  };
}
