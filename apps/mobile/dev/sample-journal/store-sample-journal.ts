import type { JournalStore } from '../../src/infrastructure/journal/journal-store';
import { generateSampleJournal, type SampleJournalOptions } from './generate-sample-journal';

export function storeSampleJournal(
  store: JournalStore,
  options: SampleJournalOptions,
): Promise<void> {
  const { boards, cards, routines } = generateSampleJournal(options);
  return store.write((writer) =>
    writer.applyChanges([
      ...routines.map((after) => ({ entityType: 'routine' as const, before: null, after })),
      ...boards.map((after) => ({ entityType: 'board' as const, before: null, after })),
      ...cards.map((after) => ({ entityType: 'card' as const, before: null, after })),
    ]),
  );
}
