import { randomUUID } from 'node:crypto';

import { buildCard, TEST_DATE } from '../../../test/factories';
import { createStoreWithCards } from '../../../test/test-store';
import { upsertRows } from '../../infrastructure/journal/row-storage';
import { searchCards } from './search-repository';

const RIVER_CARDS = [
  buildNote('By the river'),
  buildCard('checklist', {
    payload: {
      items: [{ id: randomUUID(), text: 'River run', done: false, routineId: null }],
      appliedRoutineIds: [],
    },
  }),
  buildCard('link', { payload: { url: 'https://example.com/', title: 'Rivers', imageUrl: null } }),
  buildCard('link', { payload: { url: 'https://example.com/river', title: null, imageUrl: null } }),
  buildCard('weather', { payload: { ...buildCard('weather').payload, place: 'Riverside' } }),
  buildCard('expense', { payload: { ...buildCard('expense').payload, note: 'River taxi' } }),
];

function buildNote(text, date = TEST_DATE) {
  return buildCard('note', { date, payload: { text } });
}

function runSearch(store, query, options) {
  return store.read((connection) =>
    searchCards(connection, { query, type: null, limit: 40, ...options }),
  );
}

async function countMatches(cards, query) {
  return (await runSearch(await createStoreWithCards(cards), query)).cards.length;
}

describe('searchCards', () => {
  it('searches notes, tasks, links, places and expense notes', async () => {
    expect(await countMatches(RIVER_CARDS, 'river')).toBe(RIVER_CARDS.length);
  });

  it('filters by card type', async () => {
    const store = await createStoreWithCards(RIVER_CARDS);

    const { cards } = await runSearch(store, 'river', { type: 'link' });

    expect(cards.map((card) => card.type)).toEqual(['link', 'link']);
  });

  it.each([
    ['CREME', 'Crème'],
    ['cafe\u0301', 'Café'],
    ['istanbul', 'İSTANBUL'],
    ['ILIK', 'ılık'],
    ['strasse', 'Straße'],
    ['STRAẞE', 'strasse'],
    ['tromso', 'TROMSØ'],
    ['lodz', 'Łódź'],
    ['da nang', 'Đà Nẵng'],
    ['ΚΟΣ', 'κόσμος'],
    ['οδοσ', 'οδός'],
    ['елка', 'Ёлка'],
    ['ガス', 'ｶﾞｽ'],
    ['京都', '今日は京都へ'],
    ['한국', '한국어'.normalize('NFD')],
    ['किताब', 'मेरी किताब'],
    ['שלום', 'שָׁלוֹם'],
    ['احمد', 'أَحْمَد'],
    ["mum's", 'Mum’s'],
    ['❤', '❤️'],
    ['100%', 'A 100% day'],
    ['a_b', 'a_b'],
    ['  walk   river ', 'River\nwalk'],
  ])('finds %j in %j', async (query, text) => {
    expect(await countMatches([buildNote(text)], query)).toBe(1);
  });

  it.each([
    ['%', 'Anything'],
    ['a_c', 'abc'],
    ['\\', 'Anything'],
    ['かき', 'かぎ'],
    ['は', 'ぱん'],
    ['하', '한국'],
    ['कल', 'काल'],
    ['दिन', 'दान'],
    ['ปา', 'ป่า'],
    ['river sea', 'River walk'],
    ['text', 'A JSON key is no match'],
    ['  ', 'Two words'],
    ['\u0301', 'Café'],
  ])('does not find %j in %j', async (query, text) => {
    expect(await countMatches([buildNote(text)], query)).toBe(0);
  });

  it('accepts a query of 2,000 words', async () => {
    const query = Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ');

    expect(await countMatches(RIVER_CARDS, query)).toBe(0);
  });

  it('omits deleted cards and box cards', async () => {
    const cards = [
      buildCard('note', { deletedAt: `${TEST_DATE}T10:00:00.000Z` }),
      buildCard('note', { boxId: randomUUID() }),
    ];

    expect(await countMatches(cards, 'coffee')).toBe(0);
  });

  it('follows the text of a replaced row', async () => {
    const note = buildNote('River');
    const store = await createStoreWithCards([note]);

    await store.write(({ connection }) =>
      upsertRows(connection, [{ entityType: 'card', row: { ...note, payload: { text: 'Lake' } } }]),
    );

    expect((await runSearch(store, 'river')).cards).toHaveLength(0);
    expect((await runSearch(store, 'lake')).cards).toHaveLength(1);
  });

  it('returns the newest days up to the limit', async () => {
    const dates = ['2025-03-01', '2027-01-02', '2026-06-15'];
    const store = await createStoreWithCards(dates.map((date) => buildNote('River', date)));

    const { cards } = await runSearch(store, 'river', { limit: 2 });

    expect(cards.map((card) => card.date)).toEqual(['2027-01-02', '2026-06-15']);
  });

  it.each([
    [1, true],
    [2, false],
  ])('with two matches and limit=%i, reports hasMore=%s', async (limit, hasMore) => {
    const store = await createStoreWithCards([buildNote('River'), buildNote('River')]);

    expect(await runSearch(store, 'river', { limit })).toMatchObject({ hasMore });
  });
});
