import type { Documents, ReadableFile } from '../../../infrastructure/documents/documents';
import { assertWithinLimit } from '../../archive/archive-limits';
import { JOURNAL_FORMAT, MANIFEST_ENTRY_NAME, MANIFEST_FORMAT } from '../../archive/export-format';
import { createDamagedFileError, FileRefusalError } from '../../archive/file-refusal';
import { mapWithProgress, scaleProgress, type ReportProgress } from '../../archive/progress';
import {
  isZipFile,
  openZipArchive,
  readEntry,
  type ZipArchive,
  type ZipEntry,
} from '../../archive/zip/zip-reader';
import type { ImportContent, ImportPhoto, ParseOptions } from '../import-content';
import { hasFormat, parseDayleafArchive, parseDayleafJournal } from './dayleaf-parser';
import { parseDaylioRows } from './daylio-parser';
import { parseDaylioTable } from './daylio-table';
import { dayOneJournalSchema, parseDayOneJournals } from './dayone-parser';
import { decodeText, parseJson, SUPPORTED_FILES_HINT } from './file-text';

const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
const DAY_ONE_PHOTO_PATTERN = /(?:^|\/)photos\/(\w+)(?:\.\w*)?$/;

function createForeignFileError(): FileRefusalError {
  return new FileRefusalError(
    'unsupported_format',
    `There’s no journal in it that Dayleaf knows. ${SUPPORTED_FILES_HINT}`,
  );
}

async function readJsonEntry(
  archive: ZipArchive,
  entry: ZipEntry,
  reportProgress: ReportProgress,
): Promise<unknown> {
  const bytes = await readEntry(archive, entry, reportProgress);
  if (!bytes) throw createDamagedFileError(`“${entry.name}” in the archive is unreadable.`);
  return parseJson(decodeText(bytes), entry.name);
}

/** Ignores extensions, because the `type` from which Day One forms them can be absent. */
function indexPhotosByMd5(archive: ZipArchive): Map<string, ImportPhoto> {
  const photosByMd5 = new Map<string, ImportPhoto>();
  for (const entry of archive.entriesByName.values()) {
    const md5 = DAY_ONE_PHOTO_PATTERN.exec(entry.name)?.[1]?.toLowerCase();
    if (!md5) continue;
    assertWithinLimit('bufferBytes', entry.size);
    photosByMd5.set(md5, { readBytes: (report) => readEntry(archive, entry, report) });
  }
  return photosByMd5;
}

async function parseDayOneArchive(
  archive: ZipArchive,
  jsonEntries: readonly ZipEntry[],
  options: ParseOptions,
  reportProgress: ReportProgress,
): Promise<ImportContent> {
  const textSize = jsonEntries.reduce((size, entry) => size + entry.size, 0);
  assertWithinLimit('bufferBytes', textSize);
  const values = await mapWithProgress(
    jsonEntries,
    scaleProgress(reportProgress, 0, 0.3),
    (entry, _index, reportEntry) => readJsonEntry(archive, entry, reportEntry),
  );
  if (values.some((value) => hasFormat(value, JOURNAL_FORMAT))) {
    throw createDamagedFileError(`“${MANIFEST_ENTRY_NAME}” is missing from the archive.`);
  }
  const journals = values.flatMap((value) => dayOneJournalSchema.safeParse(value).data ?? []);
  if (journals.length === 0) throw createForeignFileError();
  const reportEntries = scaleProgress(reportProgress, 0.3, 1);
  return parseDayOneJournals(journals, indexPhotosByMd5(archive), options, reportEntries);
}

async function parseZipFile(
  documents: Documents,
  file: ReadableFile,
  options: ParseOptions,
  reportProgress: ReportProgress,
): Promise<ImportContent> {
  const reportOpening = () => reportProgress(0);
  const archive = await openZipArchive(file, reportOpening);
  const jsonEntries = [...archive.entriesByName.values()].filter(
    ({ name }) => name.endsWith('.json') && !MACOS_METADATA_PATTERN.test(name),
  );
  const manifestEntry = jsonEntries.find(({ name }) => name.endsWith(MANIFEST_ENTRY_NAME));
  const manifest = manifestEntry && (await readJsonEntry(archive, manifestEntry, reportOpening));
  if (!manifestEntry || !hasFormat(manifest, MANIFEST_FORMAT)) {
    return parseDayOneArchive(archive, jsonEntries, options, reportProgress);
  }
  const namePrefix = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  return parseDayleafArchive(documents, { archive, manifest, namePrefix }, reportProgress);
}

async function parseTextFile(
  file: ReadableFile,
  options: ParseOptions,
  reportProgress: ReportProgress,
): Promise<ImportContent> {
  assertWithinLimit('bufferBytes', file.size);
  const text = decodeText(await file.readBytes(0, file.size));
  if (!/^\s*\{/.test(text)) {
    const rows = parseDaylioTable(text);
    if (!rows) throw createForeignFileError();
    return parseDaylioRows(rows, options, reportProgress);
  }
  const value = parseJson(text, file.name);
  if (hasFormat(value, JOURNAL_FORMAT)) return parseDayleafJournal(value, reportProgress);
  const { data: journal } = dayOneJournalSchema.safeParse(value);
  if (!journal) throw createForeignFileError();
  return parseDayOneJournals([journal], new Map(), options, reportProgress);
}

/**
 * Recognizes `file` by its content and validates it, without touching the journal. Rejects with
 * `FileRefusalError` if it cannot be imported.
 */
export async function parseImportFile(
  documents: Documents,
  file: ReadableFile,
  options: ParseOptions,
  reportProgress: ReportProgress,
): Promise<ImportContent> {
  if (file.size === 0) throw createDamagedFileError('The file is empty.');
  const content = (await isZipFile(file))
    ? await parseZipFile(documents, file, options, reportProgress)
    : await parseTextFile(file, options, reportProgress);
  // An entry that was copied to a second Day One journal has the same id in both.
  const cardsById = new Map(content.cards.map((card) => [card.id, card]));
  return { ...content, cards: [...cardsById.values()] };
}
