import {
  countActiveDaysByMonth,
  listHistoryDays,
} from '../src/features/history/history-repository';
import { getJourney } from '../src/features/journey/journey-repository';
import { listMemoryDates } from '../src/features/on-this-day/memory-repository';
import { searchCards } from '../src/features/search/search-repository';
import { getBestStreak } from '../src/features/streak/streak-repository';
import { TEST_DATE } from './factories';
import { listPlanSteps } from './query-plan';

/** Returns each distinct way in which the statements of `read` access the cards table. */
async function listCardAccesses(read) {
  const steps = await listPlanSteps(({ connection }) => read(connection));
  return [...new Set(steps.filter((step) => /^(SCAN|SEARCH) cards\b/.test(step)))];
}

const DATE_RANGE_PLAN = /cards_by_date .*date>\? AND date<\?/;
const INDEX_ONLY_PLAN = /COVERING INDEX cards_by_date/;

it.each([
  ['a History month', (connection) => listHistoryDays(connection, '2026-12'), DATE_RANGE_PLAN],
  ['the month picker', (connection) => countActiveDaysByMonth(connection, 2026), DATE_RANGE_PLAN],
  [
    'Journey',
    (connection) => getJourney(connection, { startDate: '2026-01-09', endDate: TEST_DATE }),
    DATE_RANGE_PLAN,
  ],
  ['the best streak', (connection) => getBestStreak(connection, TEST_DATE), INDEX_ONLY_PLAN],
  ['On this day', (connection) => listMemoryDates(connection, TEST_DATE), INDEX_ONLY_PLAN],
  [
    'a search',
    (connection) => searchCards(connection, { query: 'river', type: null, limit: 40 }),
    /cards_by_search_text/,
  ],
  [
    'a filtered search',
    (connection) => searchCards(connection, { query: 'river', type: 'note', limit: 40 }),
    /cards_by_search_text/,
  ],
])('%s reads cards through its index', async (_name, read, expectedPlan) => {
  const accesses = await listCardAccesses(read);

  expect(accesses).not.toEqual([]);
  expect(accesses.filter((access) => !expectedPlan.test(access))).toEqual([]);
});
