import type { Card } from '@dayleaf/types';
import { asc } from 'drizzle-orm';

import {
  exportJournal,
  type ArchiveDependencies,
  type ExportFileType,
} from '../src/features/archive/export-journal';
import { ignoreProgress } from './fakes/ignore-progress';
import type { ImportContent, ParseOptions } from '../src/features/import/import-content';
import { planImport, type ImportPlan } from '../src/features/import/import-plan';
import { parseImportFile } from '../src/features/import/parsers/parse-import-file';
import { runImport } from '../src/features/import/run-import';
import { cards } from '../src/infrastructure/database/schema/journal';
import { isLiveJournalCard, selectCards } from '../src/infrastructure/journal/row-selection';
import { listDates } from '../src/shared/dates/local-date';
import { TEST_DATE } from './factories';
import { createBlobDocuments, createReadableFile } from './fakes/blob-documents';
import { createMediaDependencies } from './test-media';

export async function createArchiveDevice() {
  return { ...(await createMediaDependencies()), documents: createBlobDocuments() };
}

export async function exportToBytes(
  device: Awaited<ReturnType<typeof createArchiveDevice>>,
  fileType: ExportFileType = 'zip',
): Promise<Uint8Array<ArrayBuffer>> {
  const { fileName } = await exportJournal(device, { fileType, today: TEST_DATE }, ignoreProgress);
  return new Uint8Array(await new Blob(device.documents.partsByName.get(fileName)).arrayBuffer());
}

export function parseFile(data: BlobPart, options?: Partial<ParseOptions>): Promise<ImportContent> {
  return parseImportFile(
    createBlobDocuments(),
    createReadableFile(new Blob([data])),
    { today: TEST_DATE, timeZone: 'UTC', ...options },
    ignoreProgress,
  );
}

/** Parses, plans and stores. `reportProgress` receives the progress of storing. */
export async function importFile(
  device: ArchiveDependencies,
  data: BlobPart,
  reportProgress = ignoreProgress,
): Promise<ImportPlan> {
  const plan = await planImport(device, await parseFile(data), ignoreProgress);
  return runImport(device, plan, reportProgress);
}

export async function interruptHalfway(fraction: number): Promise<void> {
  if (fraction > 0.5) throw new Error('interrupted');
}

export function listLiveCards({ store }: ArchiveDependencies): Promise<Card[]> {
  return store.read((connection) =>
    selectCards(connection, { where: isLiveJournalCard, orderBy: [asc(cards.id)] }),
  );
}

/** Each of `rows` has the cells `full_date,time,mood,activities,note_title,note`. */
export function buildDaylioCsv(...rows: string[]): string {
  return ['full_date,time,mood,activities,note_title,note', ...rows].join('\n');
}

/** Has enough days for an import to take several transactions. */
export function buildLongDaylioCsv(): string {
  const dates = listDates({ startDate: '2023-01-01', endDate: '2024-12-31' });
  return buildDaylioCsv(...dates.map((date) => `${date},09:00,good,walk,,`));
}

export function buildDayOneJson(...entries: object[]): string {
  return JSON.stringify({
    metadata: { version: '1.0' },
    entries: entries.map((entry, index) => ({
      uuid: `ENTRY${index}`,
      creationDate: '2024-05-04T10:00:00Z',
      timeZone: 'Europe/Lisbon',
      ...entry,
    })),
  });
}
