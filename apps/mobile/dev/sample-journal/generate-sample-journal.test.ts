import { randomUUID } from 'node:crypto';

import { getStreak } from '../../src/features/streak/streak-repository';
import { TEST_DATE } from '../../test/factories';
import { createTestStore } from '../../test/test-store';
import { generateSampleJournal } from './generate-sample-journal';
import { storeSampleJournal } from './store-sample-journal';

const OPTIONS = { endDate: TEST_DATE, dayCount: 150, mediaIds: [randomUUID(), randomUUID()] };

describe('generateSampleJournal', () => {
  it('returns the same rows for the same seed', () => {
    expect(generateSampleJournal(OPTIONS)).toEqual(generateSampleJournal(OPTIONS));
  });

  it('returns other rows for another seed', () => {
    expect(generateSampleJournal({ ...OPTIONS, seed: 2 })).not.toEqual(
      generateSampleJournal(OPTIONS),
    );
  });

  it('returns exactly cardCount distinct cards', () => {
    const { cards } = generateSampleJournal({ ...OPTIONS, cardCount: 1234 });

    expect(new Set(cards.map((card) => card.id)).size).toBe(1234);
  });

  it('refuses more cards than the boards can hold', () => {
    expect(() => generateSampleJournal({ ...OPTIONS, dayCount: 1, cardCount: 41 })).toThrow(
      'cardCount=41',
    );
  });
});

describe('storeSampleJournal', () => {
  it('stores a valid journal with a streak of 12 days', async () => {
    const store = await createTestStore();

    await storeSampleJournal(store, OPTIONS);

    expect(await store.read((connection) => getStreak(connection, TEST_DATE))).toBe(12);
  });
});
