import type { Card } from '@dayleaf/types';

import { ROWS_PER_STATEMENT } from '../../infrastructure/journal/row-storage';
import { splitIntoChunks } from '../../shared/collections/chunk';
import type { LocalDate } from '../../shared/dates/local-date';
import type { JournalTotals } from '../archive/export-repository';
import { mapWithProgress, type ReportProgress } from '../archive/progress';
import { getPhotoPath } from '../media/media-paths';
import type { MediaDependencies } from '../media/photo-storage';
import { getImportAction } from './card-merge';
import type { ImportContent, ImportPhoto, SkippedItem } from './import-content';
import {
  findStoredCards,
  listNewBoards,
  listSettingChanges,
  listStoredMediaIds,
  type ImportDay,
} from './import-repository';

export interface PlannedDay extends ImportDay {
  /** The photos to store, by media id. Some can belong to cards that the device already has. */
  photosById: Map<string, ImportPhoto>;
}

/** The difference between a file and the journal. */
export interface ImportPlan {
  content: ImportContent;
  /** The days that gain something, oldest first. */
  days: PlannedDay[];
  hasNewSettings: boolean;
  existingCardCount: number;
  skipped: SkippedItem[];
}

export function sumTotals(days: readonly PlannedDay[]): JournalTotals {
  return {
    dayCount: days.length,
    cardCount: days.reduce((count, day) => count + day.cards.length, 0),
    photoCount: days.reduce((count, day) => count + day.photosById.size, 0),
  };
}

/** Computes what importing `content` would add. It writes nothing. */
export async function planImport(
  { store, files }: MediaDependencies,
  content: ImportContent,
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  const storedMediaIds = new Set(await store.read(listStoredMediaIds));
  const visitedMediaIds = new Set<string>();
  const daysByDate = new Map<LocalDate, PlannedDay>();
  const skipped = [...content.skipped];
  let existingCardCount = 0;

  function getDay(date: LocalDate): PlannedDay {
    const day = daysByDate.get(date) ?? { date, cards: [], photosById: new Map() };
    daysByDate.set(date, day);
    return day;
  }

  function planPhoto(mediaId: string, date: LocalDate): void {
    if (visitedMediaIds.has(mediaId)) return;
    visitedMediaIds.add(mediaId);
    if (storedMediaIds.has(mediaId) && files.hasFile(getPhotoPath(mediaId, 'full'))) return;
    const photo = content.photosById.get(mediaId);
    if (photo) getDay(date).photosById.set(mediaId, photo);
    else skipped.push({ reason: 'missing_photo', date });
  }

  function planCard(card: Card, storedCard: Card | undefined): void {
    const action = getImportAction(card, storedCard);
    if (action === 'skip_deleted') {
      skipped.push({ reason: 'deleted_card', date: card.date });
      return;
    }
    if (action === 'skip_existing') existingCardCount++;
    else getDay(card.date).cards.push(card);
    // A photo that the user has since removed from the stored card stays removed.
    const retainedIds = listMediaIds(action === 'add' ? card : storedCard);
    for (const mediaId of listMediaIds(card)) {
      if (retainedIds.includes(mediaId)) planPhoto(mediaId, card.date);
    }
  }

  const chunks = splitIntoChunks(content.cards, ROWS_PER_STATEMENT);
  await mapWithProgress(chunks, reportProgress, async (chunk) => {
    const storedCardsById = await store.read((connection) => findStoredCards(connection, chunk));
    for (const card of chunk) planCard(card, storedCardsById.get(card.id));
  });
  for (const board of await store.read((connection) => listNewBoards(connection, content))) {
    getDay(board.date).board = board;
  }
  const settingChanges = await store.read((connection) => listSettingChanges(connection, content));

  const days = [...daysByDate.values()].sort((first, second) =>
    first.date < second.date ? -1 : 1,
  );
  return { content, days, hasNewSettings: settingChanges.length > 0, existingCardCount, skipped };
}

function listMediaIds(card: Card | undefined): string[] {
  return card?.type === 'photo' ? card.payload.mediaIds : [];
}
