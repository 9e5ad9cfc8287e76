import { FileRefusalError } from './file-refusal';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;
const GIGABYTE = 1000 * MEGABYTE;

export function formatByteCount(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / KILOBYTE)} KB`;
  const [unitSize, unit] = byteCount < GIGABYTE ? [MEGABYTE, 'MB'] : [GIGABYTE, 'GB'];
  return `${(byteCount / unitSize).toLocaleString(undefined, { maximumFractionDigits: 1 })} ${unit}`;
}

const LIMITS = {
  archiveBytes: { maximum: 256 * GIGABYTE, message: 'An archive can hold up to 256 GB.' },
  entryCount: { maximum: 200_000, message: 'An archive can hold up to 200,000 files.' },
  /** Bounds what is in memory at once: one photo, a ZIP's directory, or all of a file's text. */
  bufferBytes: {
    maximum: 128 * MEGABYTE,
    message: 'A journal’s text, and each of its photos, can be up to 128 MB.',
  },
};

/** Export checks the same limits as import, so that it never writes a file that import refuses. */
export function assertWithinLimit(limitName: keyof typeof LIMITS, value: number): void {
  const { maximum, message } = LIMITS[limitName];
  if (value > maximum) throw new FileRefusalError('too_large', message);
}
