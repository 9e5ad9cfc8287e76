import type { Card } from '@dayleaf/types';

import type { ArchiveDependencies } from '../archive/export-journal';
import { mapWithProgress, type ReportProgress } from '../archive/progress';
import type { SkippedItem } from './import-content';
import { importPhoto } from './import-photos';
import type { ImportPlan, PlannedDay } from './import-plan';
import { listSettingChanges, storeDays } from './import-repository';

// In units of one card. A batch is one transaction, and one equal step of the progress.
const BATCH_COST = 1000;
const PHOTO_COST = 100;

function splitIntoBatches(days: readonly PlannedDay[]): PlannedDay[][] {
  const batches: PlannedDay[][] = [];
  let cost = Infinity;
  for (const day of days) {
    if (cost >= BATCH_COST) {
      batches.push([]);
      cost = 0;
    }
    batches.at(-1)?.push(day);
    cost += 1 + day.cards.length + day.photosById.size * PHOTO_COST;
  }
  return batches;
}

function removePhoto(cards: readonly Card[], removedId: string): Card[] {
  return cards.flatMap((card): Card[] => {
    if (card.type !== 'photo') return [card];
    const mediaIds = card.payload.mediaIds.filter((mediaId) => mediaId !== removedId);
    return mediaIds.length > 0 ? [{ ...card, payload: { mediaIds } }] : [];
  });
}

/** Stores the photos of `day`, and returns the day without those that are unreadable. */
async function storeDayPhotos(
  dependencies: ArchiveDependencies,
  day: PlannedDay,
  reportProgress: ReportProgress,
): Promise<{ day: PlannedDay; skipped: SkippedItem[] }> {
  const storedDay = { ...day, photosById: new Map(day.photosById) };
  const skipped: SkippedItem[] = [];
  const photos = [...day.photosById];
  await mapWithProgress(photos, reportProgress, async ([mediaId, photo], _index, reportPhoto) => {
    if (await importPhoto(dependencies, mediaId, photo, reportPhoto)) return;
    storedDay.photosById.delete(mediaId);
    storedDay.cards = removePhoto(storedDay.cards, mediaId);
    skipped.push({ reason: 'invalid_photo', date: day.date });
  });
  return { day: storedDay, skipped };
}

/**
 * Executes `plan`, and resolves with the part of it that was stored. A day is committed whole
 * and after its photos, so a repeat of an interrupted import gives the same result as one run.
 */
export async function runImport(
  dependencies: ArchiveDependencies,
  plan: ImportPlan,
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  const { store } = dependencies;
  const { content } = plan;
  const batchResults = await mapWithProgress(
    splitIntoBatches(plan.days),
    reportProgress,
    async (batch, _index, reportBatch) => {
      const dayResults = await mapWithProgress(batch, reportBatch, (day, _dayIndex, reportDay) =>
        storeDayPhotos(dependencies, day, reportDay),
      );
      const days = dayResults.map(({ day }) => day);
      await store.write((writer) => storeDays(writer, content.sourceApp, days));
      return dayResults;
    },
  );
  // Routines come last, or they would generate today's card before the file's own is stored.
  await store.write(async ({ connection, applyChanges }) =>
    applyChanges(await listSettingChanges(connection, content)),
  );

  const results = batchResults.flat();
  return {
    ...plan,
    days: results
      .map(({ day }) => day)
      .filter((day) => day.cards.length > 0 || day.photosById.size > 0 || day.board),
    skipped: [...plan.skipped, ...results.flatMap(({ skipped }) => skipped)],
  };
}
