import type { JournalStore } from '../../src/infrastructure/journal/journal-store';
import type { RowChange } from '../../src/infrastructure/journal/row-change';
import { generateSampleJournal, type SampleJournalOptions } from './generate-sample-journal';

export function buildSampleChanges(options: SampleJournalOptions): RowChange[] {
  const { boards, cards, routines } = generateSampleJournal(options);
  return [
    ...routines.map((after) => ({ entityType: 'routine' as const, before: null, after })),
    ...boards.map((after) => ({ entityType: 'board' as const, before: null, after })),
    ...cards.map((after) => ({ entityType: 'card' as const, before: null, after })),
  ];
}

export function storeSampleJournal(
  store: JournalStore,
  options: SampleJournalOptions,
): Promise<void> {
  return store.write((writer) => writer.applyChanges(buildSampleChanges(options)));
}
