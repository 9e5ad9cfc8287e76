import { randomUUID } from 'node:crypto';

import { buildCard, TEST_DATE } from '../../../test/factories';
import { createStoreWithCards } from '../../../test/test-store';
import { addCalendarDays } from '../../shared/dates/local-date';
import { getJourney, MIN_COMPARISON_DAY_COUNT } from './journey-repository';

const RANGE = { startDate: '2026-12-10', endDate: TEST_DATE };
const TIMESTAMP = '2026-12-01T00:00:00.000Z';
const ROUTINE = {
  id: randomUUID(),
  text: 'Stretch',
  active: true,
  startDate: '2026-12-01',
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  deletedAt: null,
};

async function readJourney(cards, routine = ROUTINE) {
  const store = await createStoreWithCards(cards);
  await store.write((writer) =>
    writer.applyChanges([{ entityType: 'routine', before: null, after: routine }]),
  );
  return store.read((connection) => getJourney(connection, RANGE));
}

function buildMood(level, date = TEST_DATE) {
  return buildCard('mood', { date, payload: { level, tag: null } });
}

function buildChecklist(doneFlags, date = TEST_DATE, routineId = null) {
  const items = doneFlags.map((done) => ({ id: randomUUID(), text: 'Task', done, routineId }));
  return buildCard('checklist', { date, payload: { items, appliedRoutineIds: [] } });
}

function buildExpense(amount, currency) {
  return buildCard('expense', { payload: { amount, currency, category: 'food', note: '' } });
}

/** One day for each level. A null level is a day without a mood. */
function buildRoutineDays(doneLevels, skippedLevels) {
  return [...doneLevels, ...skippedLevels].flatMap((level, index) => {
    const date = addCalendarDays(TEST_DATE, -index);
    const checklist = buildChecklist([index < doneLevels.length], date, ROUTINE.id);
    return level === null ? [checklist] : [checklist, buildMood(level, date)];
  });
}

describe('getJourney', () => {
  it('includes both ends of the range and nothing outside it', async () => {
    const dates = ['2026-12-09', RANGE.startDate, RANGE.endDate, '2027-01-09'];

    const { moods } = await readJourney(dates.map((date) => buildMood(3, date)));

    expect(moods.map((day) => day.date)).toEqual([RANGE.startDate, RANGE.endDate]);
  });

  it('ignores deleted cards and box cards', async () => {
    const journey = await readJourney([
      buildCard('mood', { deletedAt: TIMESTAMP }),
      buildCard('mood', { boxId: randomUUID() }),
    ]);

    expect(journey).toMatchObject({ activeDayCount: 0, moods: [] });
  });

  it('averages the moods of a day', async () => {
    const { moods } = await readJourney([buildMood(2), buildMood(5)]);

    expect(moods).toEqual([{ date: TEST_DATE, meanLevel: 3.5 }]);
  });

  it('counts the items of all checklists of a day together', async () => {
    const { tasks } = await readJourney([
      buildChecklist([true]),
      buildChecklist([false, false, true]),
    ]);

    expect(tasks).toEqual([{ date: TEST_DATE, doneCount: 2, itemCount: 4 }]);
  });

  it('has no task entry for a day whose checklist is empty', async () => {
    expect((await readJourney([buildChecklist([])])).tasks).toEqual([]);
  });

  it('sums each currency separately and exactly', async () => {
    const { spending } = await readJourney([
      buildExpense('0.10', 'EUR'),
      buildExpense('0.2', 'EUR'),
      buildExpense('680', 'JPY'),
      buildExpense('20', 'CNY'),
    ]);

    expect(spending).toEqual([
      { date: TEST_DATE, currency: 'CNY', hundredths: 2000 },
      { date: TEST_DATE, currency: 'EUR', hundredths: 30 },
      { date: TEST_DATE, currency: 'JPY', hundredths: 68_000 },
    ]);
  });

  it.each([
    ['0.29', 29],
    ['4.70', 470],
    ['999999.99', 99_999_999],
  ])('converts the amount %s to %i hundredths', async (amount, hundredths) => {
    expect((await readJourney([buildExpense(amount, 'EUR')])).spending).toMatchObject([
      { hundredths },
    ]);
  });
});

describe('getJourney routineMoods', () => {
  const levels = Array(MIN_COMPARISON_DAY_COUNT).fill(3);

  it('compares the mean mood of done and skipped days', async () => {
    const { routineMoods } = await readJourney(
      buildRoutineDays([5, 5, 4, 4, 4, null], [2, 3, 3, 3, 3]),
    );

    expect(routineMoods).toEqual([
      {
        routineId: ROUTINE.id,
        text: 'Stretch',
        doneDayCount: 6,
        doneMeanLevel: 4.4,
        skippedMeanLevel: 2.8,
      },
    ]);
  });

  it.each([
    ['done', [null, ...levels.slice(1)], levels],
    ['skipped', levels, [null, ...levels.slice(1)]],
  ])(
    'omits a routine with too few %s days that have a mood',
    async (_name, doneLevels, skippedLevels) => {
      expect((await readJourney(buildRoutineDays(doneLevels, skippedLevels))).routineMoods).toEqual(
        [],
      );
    },
  );

  it('omits a deleted routine', async () => {
    const journey = await readJourney(buildRoutineDays(levels, levels), {
      ...ROUTINE,
      deletedAt: TIMESTAMP,
    });

    expect(journey.routineMoods).toEqual([]);
  });
});
