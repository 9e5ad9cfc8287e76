import type { Board, Card, Routine } from '@dayleaf/types';

import { MAX_CARDS_PER_BOARD } from '../../src/features/cards/storage/board-capacity';
import { buildDefaultBoard } from '../../src/features/cards/storage/board-repository';
import { addCalendarDays, type LocalDate } from '../../src/shared/dates/local-date';
import { clamp } from '../../src/shared/math/clamp';
import { DEFAULT_LAYOUT, generateBoardCards, LAYOUTS } from './sample-board';
import { DESTINATIONS, HOME, ROUTINES, type SampleLocation } from './sample-texts';
import { createSeededRandom, type SeededRandom } from './seeded-random';

const STREAK_DAY_COUNT = 12;
const EMPTY_DAY_PROBABILITY = 0.09;
const TRIP_INTERVAL_DAYS = 110;
const BACKGROUNDS = ['sage', 'sage', 'blush', 'mist'];

// Streams from 0 upward belong to the days, so a longer journal has the same recent days.
const CARD_COUNT_STREAM = -4;
const ROUTINE_STREAM = -2;

export interface SampleJournalOptions {
  endDate: LocalDate;
  seed?: number;
  dayCount?: number;
  /** The exact number of cards. The default is five for each day. */
  cardCount?: number;
  /** The photos that photo cards refer to. Without any, notes replace the photo cards. */
  mediaIds?: readonly string[];
}

interface SampleJournal {
  boards: Board[];
  cards: Card[];
  routines: Routine[];
}

function getDayWeight(dayOffset: number, random: SeededRandom): number {
  if (dayOffset === 0) return 1.1;
  if (dayOffset === STREAK_DAY_COUNT) return 0;
  const isEmpty = dayOffset > STREAK_DAY_COUNT && random.getBoolean(EMPTY_DAY_PROBABILITY);
  return isEmpty ? 0 : random.getNumber(0.75, 1.25);
}

/** Returns each day's number of cards, newest day first. Their sum is `cardCount`. */
function distributeCards(cardCount: number, dayCount: number, random: SeededRandom): number[] {
  const weights = Array.from({ length: dayCount }, (_, dayOffset) =>
    getDayWeight(dayOffset, random),
  );
  const cardsPerWeight = cardCount / weights.reduce((sum, weight) => sum + weight, 0);
  let cumulativeWeight = 0;
  const counts = weights.map((weight) => {
    const previousTotal = Math.round(cumulativeWeight * cardsPerWeight);
    cumulativeWeight += weight;
    return Math.round(cumulativeWeight * cardsPerWeight) - previousTotal;
  });
  if (counts.some((count) => count > MAX_CARDS_PER_BOARD)) {
    throw new RangeError(`cardCount=${cardCount} exceeds the capacity of dayCount=${dayCount}`);
  }
  return counts;
}

function getLocation(dayOffset: number): SampleLocation {
  const intervalDay = dayOffset % TRIP_INTERVAL_DAYS;
  if (intervalDay < 16 || intervalDay > 20) return HOME;
  return DESTINATIONS[Math.floor(dayOffset / TRIP_INTERVAL_DAYS) % DESTINATIONS.length] ?? HOME;
}

function generateMood(dayOffset: number, random: SeededRandom): number {
  const trend = 3.7 + 0.5 * Math.cos(dayOffset / 2.3) + 0.45 * Math.sin(dayOffset / 19);
  const noise = random.getBoolean(0.06) ? -2 : random.getNumber(-0.8, 0.9);
  return clamp(trend + noise, 1, 5);
}

/** Returns the same rows for the same options. The streak on `endDate` is 12 days. */
export function generateSampleJournal({
  endDate,
  seed = 1,
  dayCount = 400,
  cardCount = dayCount * 5,
  mediaIds = [],
}: SampleJournalOptions): SampleJournal {
  const routineRandom = createSeededRandom(seed, ROUTINE_STREAM);
  const routines = ROUTINES.map((routine) => ({ ...routine, id: routineRandom.createUuid() }));
  const counts = distributeCards(cardCount, dayCount, createSeededRandom(seed, CARD_COUNT_STREAM));
  const boards: Board[] = [];
  const cards: Card[] = [];

  for (const [dayOffset, count] of counts.entries()) {
    if (count === 0) continue;
    const date = addCalendarDays(endDate, -dayOffset);
    const random = createSeededRandom(seed, dayOffset);
    const mood = generateMood(dayOffset, random);
    const day = { date, random, mood, location: getLocation(dayOffset), routines, mediaIds };
    const layout = dayOffset === 0 ? DEFAULT_LAYOUT : random.pickItem(LAYOUTS);
    const background =
      dayOffset > 0 && random.getBoolean(0.15) ? random.pickItem(BACKGROUNDS) : 'paper';
    boards.push({ ...buildDefaultBoard(date), background, updatedAt: `${date}T06:00:00.000Z` });
    cards.push(...generateBoardCards(day, layout, count));
  }

  const startDate = addCalendarDays(endDate, 1 - dayCount);
  const createdAt = `${startDate}T06:00:00.000Z`;
  const routineFields = {
    active: true,
    startDate,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  };
  return {
    boards,
    cards,
    routines: routines.map(({ id, text }) => ({ id, text, ...routineFields })),
  };
}
