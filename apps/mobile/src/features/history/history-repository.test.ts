import { randomUUID } from 'node:crypto';

import { buildCard } from '../../../test/factories';
import { createStoreWithCards } from '../../../test/test-store';
import { buildDefaultBoard, updateBoard } from '../cards/storage/board-repository';
import { countActiveDaysByMonth, listHistoryDays } from './history-repository';

function buildNotes(...dates) {
  return dates.map((date) => buildCard('note', { date }));
}

function listDecemberDays(store) {
  return store.read((connection) => listHistoryDays(connection, '2026-12'));
}

describe('listHistoryDays', () => {
  it('returns only the days of the month that have a card', async () => {
    const store = await createStoreWithCards(
      buildNotes('2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'),
    );

    expect((await listDecemberDays(store)).map((day) => day.date)).toEqual([
      '2026-12-01',
      '2026-12-31',
    ]);
  });

  it('omits deleted cards and box cards', async () => {
    const store = await createStoreWithCards([
      buildCard('note', { date: '2026-12-01', deletedAt: '2026-12-02T00:00:00.000Z' }),
      buildCard('note', { date: '2026-12-02', boxId: randomUUID() }),
    ]);

    expect(await listDecemberDays(store)).toEqual([]);
  });

  it('separates cards whose stored positions overlap', async () => {
    const [day] = await listDecemberDays(
      await createStoreWithCards(buildNotes('2026-12-01', '2026-12-01')),
    );

    expect(day.cards.map((card) => card.y)).toEqual([0, 1]);
  });

  it('returns the background of each board', async () => {
    const store = await createStoreWithCards(buildNotes('2026-12-01'));
    await store.write((writer) =>
      updateBoard(writer, buildDefaultBoard('2026-12-01'), { background: 'sage' }),
    );

    expect(await listDecemberDays(store)).toMatchObject([{ background: 'sage' }]);
  });
});

describe('countActiveDaysByMonth', () => {
  it('counts each day of the year once', async () => {
    const store = await createStoreWithCards(
      buildNotes('2025-12-31', '2026-01-01', '2026-01-01', '2026-12-30', '2026-12-31'),
    );

    expect(await store.read((connection) => countActiveDaysByMonth(connection, 2026))).toEqual({
      '2026-01': 1,
      '2026-12': 2,
    });
  });
});
