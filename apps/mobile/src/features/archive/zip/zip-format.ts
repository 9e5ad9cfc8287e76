// The ZIP container, after PKWARE's APPNOTE. fflate supplies DEFLATE and CRC-32 only: its writer
// has no ZIP64, so it corrupts an archive above 4 GB, and its streaming reader cannot seek.

export const SIGNATURES = {
  localHeader: 0x04034b50,
  directoryHeader: 0x02014b50,
  endRecord: 0x06054b50,
  zip64EndRecord: 0x06064b50,
  zip64Locator: 0x07064b50,
};

export const METHODS = { stored: 0, deflated: 8 };

export const ZIP64_EXTRA_FIELD_ID = 1;

// A field that holds its maximum defers to the 64-bit value in a ZIP64 structure.
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

/** The fields of a record in order, each with its width in bytes. */
type RecordLayout<Field extends string> = Record<Field, number>;

const ENTRY_FIELDS = {
  requiredVersion: 2,
  flags: 2,
  method: 2,
  dosTime: 2,
  dosDate: 2,
  crc: 4,
  compressedSize: 4,
  size: 4,
  nameLength: 2,
  extraLength: 2,
};

export const LOCAL_HEADER = { signature: 4, ...ENTRY_FIELDS };

export const DIRECTORY_HEADER = {
  signature: 4,
  creatorVersion: 2,
  ...ENTRY_FIELDS,
  commentLength: 2,
  diskNumber: 2,
  internalAttributes: 2,
  externalAttributes: 4,
  headerOffset: 4,
};

export const EXTRA_FIELD_HEADER = { id: 2, dataLength: 2 };

export const END_RECORD = {
  signature: 4,
  diskNumber: 2,
  directoryDiskNumber: 2,
  diskEntryCount: 2,
  entryCount: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2,
};

export const ZIP64_END_RECORD = {
  signature: 4,
  remainingSize: 8,
  creatorVersion: 2,
  requiredVersion: 2,
  diskNumber: 4,
  directoryDiskNumber: 4,
  diskEntryCount: 8,
  entryCount: 8,
  directorySize: 8,
  directoryOffset: 8,
};

export const ZIP64_LOCATOR = { signature: 4, diskNumber: 4, recordOffset: 8, diskCount: 4 };

export function getRecordSize(layout: RecordLayout<string>): number {
  return Object.values(layout).reduce((size, width) => size + width, 0);
}

/** Reads an unsigned little-endian integer. Bytes past the end of `bytes` count as 0. */
export function readInteger(bytes: Uint8Array, offset: number, width: number): number {
  let value = 0;
  for (let index = offset + width - 1; index >= offset; index--) {
    value = value * 256 + (bytes[index] ?? 0);
  }
  return value;
}

export function decodeRecord<Field extends string>(
  layout: RecordLayout<Field>,
  bytes: Uint8Array,
  recordOffset = 0,
): Record<Field, number> {
  const values = { ...layout };
  let offset = recordOffset;
  for (const field in layout) {
    values[field] = readInteger(bytes, offset, layout[field]);
    offset += layout[field];
  }
  return values;
}

/** A field that `values` omits is 0. */
export function encodeRecord<Field extends string>(
  layout: RecordLayout<Field>,
  values: Partial<Record<NoInfer<Field>, number>>,
): Uint8Array {
  const bytes: number[] = [];
  for (const field in layout) {
    let remainder: number = values[field] ?? 0;
    for (let index = 0; index < layout[field]; index++) {
      bytes.push(remainder % 256);
      remainder = Math.floor(remainder / 256);
    }
    if (remainder !== 0) throw new RangeError(`${field}=${values[field]} overflows its field`);
  }
  return new Uint8Array(bytes);
}
