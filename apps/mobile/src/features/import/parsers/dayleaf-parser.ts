import { cardSchema, type Card } from '@dayleaf/types';
import { z } from 'zod/v3';

import type { Bytes, Documents } from '../../../infrastructure/documents/documents';
import { computeChecksum } from '../../archive/bytes';
import {
  EXPORT_VERSION,
  exportedJournalSchema,
  getPhotoEntryName,
  JOURNAL_ENTRY_NAME,
  manifestSchema,
  type ExportedJournal,
} from '../../archive/export-format';
import { createDamagedFileError, FileRefusalError } from '../../archive/file-refusal';
import { mapWithProgress, scaleProgress, type ReportProgress } from '../../archive/progress';
import { readUnverifiedEntry, type ZipArchive } from '../../archive/zip/zip-reader';
import { COLUMN_COUNT } from '../../cards/grid/grid-layout';
import type { ImportContent } from '../import-content';
import { decodeText, parseJson } from './file-text';

const newerVersionSchema = z.object({ version: z.number().gt(EXPORT_VERSION) });
const positionedCardSchema = cardSchema.refine(({ x, w }) => x + w <= COLUMN_COUNT, {
  path: ['x'],
});

export function hasFormat(value: unknown, format: string): boolean {
  return z.object({ format: z.literal(format) }).safeParse(value).success;
}

/** `subject` names `value` for the user, at the start of a sentence. */
function parseOrRefuse<Output>(schema: z.ZodType<Output>, value: unknown, subject: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join('.');
  throw createDamagedFileError(`${subject} is unreadable${field ? ` at “${field}”` : ''}.`);
}

function parseVersionedDocument<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  subject: string,
): Output {
  if (newerVersionSchema.safeParse(value).success) {
    throw new FileRefusalError(
      'newer_version',
      'A newer version of Dayleaf made this file. Update the app, then try again.',
    );
  }
  return parseOrRefuse(schema, value, subject);
}

async function convertJournal(
  { cards: values, boards, routines, settings }: ExportedJournal,
  reportProgress: ReportProgress,
): Promise<ImportContent> {
  const cards: Card[] = await mapWithProgress(values, reportProgress, (value, index) =>
    parseOrRefuse(positionedCardSchema, value, `Card ${index + 1}`),
  );
  return {
    sourceApp: 'dayleaf',
    cards: cards.filter((card) => card.boxId === null),
    skipped: cards
      .filter((card) => card.boxId !== null)
      .map(({ date }) => ({ reason: 'box_card', date })),
    photosById: new Map(),
    boards,
    routines,
    settings,
  };
}

export async function parseDayleafJournal(
  value: unknown,
  reportProgress: ReportProgress,
): Promise<ImportContent> {
  return convertJournal(
    parseVersionedDocument(exportedJournalSchema, value, 'The journal'),
    reportProgress,
  );
}

interface DayleafArchive {
  archive: ZipArchive;
  manifest: unknown;
  /** What precedes every entry name if the archive was unpacked and zipped again in a directory. */
  namePrefix: string;
}

/** Verifies every checksum, so that a damaged archive is refused before anything is restored. */
export async function parseDayleafArchive(
  documents: Documents,
  { archive, manifest, namePrefix }: DayleafArchive,
  reportProgress: ReportProgress,
): Promise<ImportContent> {
  const { sha256 } = parseVersionedDocument(
    manifestSchema,
    manifest,
    'The archive’s list of contents',
  );

  // The native SHA-256 replaces the CRC-32, which would pass every byte through JavaScript.
  async function readVerifiedEntry(name: string, report: ReportProgress): Promise<Bytes> {
    const subject = name === JOURNAL_ENTRY_NAME ? 'The journal' : 'A photo';
    const entry = archive.entriesByName.get(namePrefix + name);
    if (!entry) throw createDamagedFileError(`${subject} is missing from the archive.`);
    const bytes = await readUnverifiedEntry(archive, entry, report);
    if (bytes && (await computeChecksum(documents, bytes)) === sha256[name]) return bytes;
    throw createDamagedFileError(`${subject} in the archive has changed since it was exported.`);
  }

  const bytes = await readVerifiedEntry(JOURNAL_ENTRY_NAME, scaleProgress(reportProgress, 0, 0.05));
  const value = parseJson(decodeText(bytes), JOURNAL_ENTRY_NAME);
  const journal = parseVersionedDocument(exportedJournalSchema, value, 'The journal');
  const content = await convertJournal(journal, scaleProgress(reportProgress, 0.05, 0.2));

  const photos = journal.photos.filter(({ id }) => getPhotoEntryName(id) in sha256);
  const reportPhotos = scaleProgress(reportProgress, 0.2, 1);
  await mapWithProgress(photos, reportPhotos, async (exportedPhoto, _index, reportPhoto) => {
    const readBytes = (report: ReportProgress) =>
      readVerifiedEntry(getPhotoEntryName(exportedPhoto.id), report);
    await readBytes(reportPhoto);
    content.photosById.set(exportedPhoto.id, { readBytes, exportedPhoto });
  });
  return content;
}
