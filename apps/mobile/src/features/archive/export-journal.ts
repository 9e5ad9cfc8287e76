import type { Bytes, Documents, WritableFile } from '../../infrastructure/documents/documents';
import type { JournalStore } from '../../infrastructure/journal/journal-store';
import type { LocalDate } from '../../shared/dates/local-date';
import { getPhotoPath } from '../media/media-paths';
import type { MediaDependencies } from '../media/photo-storage';
import { getProfileSettings } from '../profile-settings/profile-settings-repository';
import { listRoutines } from '../routines/routine-repository';
import { assertWithinLimit } from './archive-limits';
import { computeChecksum, concatenateBytes, encodeText } from './bytes';
import {
  EXPORT_VERSION,
  getPhotoEntryName,
  JOURNAL_ENTRY_NAME,
  JOURNAL_FORMAT,
  MANIFEST_ENTRY_NAME,
  MANIFEST_FORMAT,
  type ExportedJournal,
  type Manifest,
} from './export-format';
import {
  countExportedCards,
  listCardPage,
  listExportedBoards,
  listReferencedPhotos,
  type ReferencedPhoto,
} from './export-repository';
import { mapWithProgress, scaleProgress, type ReportProgress } from './progress';
import { createZipWriter } from './zip/zip-writer';

export type ExportFileType = 'zip' | 'json';

export interface ArchiveDependencies extends MediaDependencies {
  documents: Documents;
}

export interface ExportResult {
  uri: string;
  fileName: string;
  mimeType: string;
  size: number;
  /** The photos that a ZIP lacks because they are not on this device. */
  missingPhotoCount: number;
}

function readJournalHeader(
  store: JournalStore,
  photos: readonly ReferencedPhoto[],
): Promise<Omit<ExportedJournal, 'cards'>> {
  return store.read(async (connection) => {
    const { id, ...settings } = await getProfileSettings(connection);
    return {
      format: JOURNAL_FORMAT,
      version: EXPORT_VERSION,
      exportedAt: new Date().toISOString(),
      settings,
      routines: await listRoutines(connection),
      boards: await listExportedBoards(connection),
      photos: photos.map(({ isStored, ...photo }) => photo),
    };
  });
}

/** Emits the journal one page of cards at a time, with one card on each line. */
async function writeJournalJson(
  store: JournalStore,
  photos: readonly ReferencedPhoto[],
  appendBytes: (bytes: Bytes) => unknown,
  reportProgress: ReportProgress,
): Promise<void> {
  const header = await readJournalHeader(store, photos);
  const cardCount = await store.read(countExportedCards);
  await appendBytes(encodeText(`${JSON.stringify(header).slice(0, -1)},"cards":[`));
  let writtenCount = 0;
  let lastId = '';
  for (;;) {
    const page = await store.read((connection) => listCardPage(connection, lastId));
    const lastCard = page.at(-1);
    if (!lastCard) break;
    const lines = page.map((card) => `\n${JSON.stringify(card)}`).join(',');
    await appendBytes(encodeText(writtenCount === 0 ? lines : `,${lines}`));
    lastId = lastCard.id;
    writtenCount += page.length;
    await reportProgress(Math.min(writtenCount / cardCount, 1));
  }
  await appendBytes(encodeText('\n]}\n'));
}

/** Resolves with the number of `photos` that the archive lacks. */
async function writeArchive(
  { store, files, documents }: ArchiveDependencies,
  photos: readonly ReferencedPhoto[],
  file: WritableFile,
  reportProgress: ReportProgress,
): Promise<number> {
  const zipWriter = createZipWriter(file, new Date());
  const manifest: Manifest = { format: MANIFEST_FORMAT, version: EXPORT_VERSION, sha256: {} };
  async function addEntry(name: string, bytes: Bytes, report: ReportProgress): Promise<void> {
    manifest.sha256[name] = await computeChecksum(documents, bytes);
    await zipWriter.addEntry(name, bytes, report);
  }

  // The journal's text takes about as long as five photos.
  const textShare = 5 / (5 + photos.length);
  const parts: Bytes[] = [];
  const reportReading = scaleProgress(reportProgress, 0, textShare / 2);
  await writeJournalJson(store, photos, (bytes) => parts.push(bytes), reportReading);
  const reportWriting = scaleProgress(reportProgress, textShare / 2, textShare);
  await addEntry(JOURNAL_ENTRY_NAME, concatenateBytes(parts.splice(0)), reportWriting);

  let missingPhotoCount = 0;
  const reportPhotos = scaleProgress(reportProgress, textShare, 1);
  await mapWithProgress(photos, reportPhotos, async ({ id, isStored }, _index, reportPhoto) => {
    const path = getPhotoPath(id, 'full');
    if (!isStored || !files.hasFile(path)) missingPhotoCount++;
    else await addEntry(getPhotoEntryName(id), await files.readFile(path), reportPhoto);
  });

  const manifestBytes = encodeText(JSON.stringify(manifest, null, 2));
  await zipWriter.addEntry(MANIFEST_ENTRY_NAME, manifestBytes, () => reportProgress(1));
  await zipWriter.writeDirectory();
  return missingPhotoCount;
}

/** Writes the journal to a temporary file. A failed or canceled export leaves no file. */
export async function exportJournal(
  dependencies: ArchiveDependencies,
  { fileType, today }: { fileType: ExportFileType; today: LocalDate },
  reportProgress: ReportProgress,
): Promise<ExportResult> {
  const { store, documents } = dependencies;
  await documents.deleteTemporaryFiles();
  const fileName = `Dayleaf-${today}.${fileType}`;
  const file = documents.createTemporaryFile(fileName);
  let size = 0;
  let missingPhotoCount = 0;
  function appendBytes(bytes: Bytes): Promise<void> {
    size += bytes.length;
    return file.appendBytes(bytes);
  }

  try {
    const photos = await store.read(listReferencedPhotos);
    if (fileType === 'zip') {
      missingPhotoCount = await writeArchive(dependencies, photos, { appendBytes }, reportProgress);
    } else {
      await writeJournalJson(store, photos, appendBytes, reportProgress);
      assertWithinLimit('bufferBytes', size);
    }
  } catch (error) {
    await documents.deleteTemporaryFiles();
    throw error;
  }
  const mimeType = `application/${fileType}`;
  return { uri: file.getUri(), fileName, mimeType, size, missingPhotoCount };
}
