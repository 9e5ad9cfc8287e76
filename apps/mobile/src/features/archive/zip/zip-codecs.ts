import { Inflate, ZipPassThrough } from 'fflate';

import type { Bytes } from '../../../infrastructure/documents/documents';
import type { ReportProgress } from '../progress';

/** Small enough for Hermes, which has no JIT, to process between two frames. */
const CHUNK_SIZE = 64 * 1024;

async function pushInChunks(
  stream: Inflate | ZipPassThrough,
  bytes: Bytes,
  reportProgress: ReportProgress,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    const end = Math.min(offset + CHUNK_SIZE, bytes.length);
    stream.push(bytes.subarray(offset, end), end === bytes.length);
    await reportProgress(end / bytes.length);
  }
}

export async function computeCrc32(bytes: Bytes, reportProgress: ReportProgress): Promise<number> {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  await pushInChunks(stream, bytes, reportProgress);
  return stream.crc >>> 0;
}

function isInvalidDataError(error: unknown): boolean {
  // fflate's errors have a numeric `code`.
  const isFlateError = error instanceof Error && 'code' in error && typeof error.code === 'number';
  return isFlateError || error instanceof RangeError;
}

/** Resolves with null unless `compressedBytes` inflate to exactly `size` bytes. */
export async function inflateBytes(
  compressedBytes: Bytes,
  size: number,
  reportProgress: ReportProgress,
): Promise<Bytes | null> {
  const bytes = new Uint8Array(size);
  let length = 0;
  const stream = new Inflate((chunk) => {
    if (length + chunk.length > size) throw new RangeError(`inflated data exceeds size=${size}`);
    bytes.set(chunk, length);
    length += chunk.length;
  });
  try {
    await pushInChunks(stream, compressedBytes, reportProgress);
  } catch (error) {
    if (isInvalidDataError(error)) return null;
    throw error;
  }
  return length === size ? bytes : null;
}
