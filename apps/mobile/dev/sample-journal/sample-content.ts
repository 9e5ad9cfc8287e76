import { MOOD_LEVELS, type CardContent, type CardPayload } from '@dayleaf/types';

import type { CardSize } from '../../src/features/cards/grid/card-size';
import { deriveRoutineItemId } from '../../src/infrastructure/journal/derived-ids';
import type { LocalDate } from '../../src/shared/dates/local-date';
import { hasMinorUnit } from '../../src/shared/money/money-format';
import {
  EXPENSES,
  LINKS,
  LONG_NOTES,
  MOOD_TAGS,
  SHORT_NOTES,
  TASKS,
  type SampleLocation,
} from './sample-texts';
import type { SeededRandom } from './seeded-random';

const WEATHER_CODES = [0, 0, 2, 2, 3, 61];

export type SampleCardType =
  'note' | 'checklist' | 'photo' | 'mood' | 'expense' | 'link' | 'weather';

export interface SampleDay {
  date: LocalDate;
  random: SeededRandom;
  /** From 1 to 5, not rounded. */
  mood: number;
  location: SampleLocation;
  routines: readonly { id: string; text: string; moodWeight: number }[];
  mediaIds: readonly string[];
}

function generateChecklist({ date, random, mood, routines }: SampleDay): CardPayload<'checklist'> {
  const routineItems = routines.map(({ id, text, moodWeight }) => ({
    id: deriveRoutineItemId(id, date),
    text,
    done: random.getBoolean(0.6 + (mood - 3) * moodWeight),
    routineId: id,
  }));
  const taskItems = random.pickItems(TASKS, random.pickItem([1, 2, 2])).map((text) => ({
    id: random.createUuid(),
    text,
    done: random.getBoolean(0.65),
    routineId: null,
  }));
  return {
    items: [...routineItems, ...taskItems],
    appliedRoutineIds: routines.map(({ id }) => id),
  };
}

function generateExpense({ random, location }: SampleDay): CardPayload<'expense'> {
  const { currency, unitsPerEuro } = location;
  const { category, note, euroAmount } = random.pickItem(EXPENSES);
  const amount = Math.round(euroAmount * unitsPerEuro * random.getNumber(7, 13)) / 10;
  return { amount: amount.toFixed(hasMinorUnit(currency) ? 2 : 0), currency, category, note };
}

function generateWeather({ date, random, location }: SampleDay): CardPayload<'weather'> {
  const monthsFromJuly = Math.abs(Number(date.slice(5, 7)) - 7);
  return {
    place: location.place,
    lat: null,
    lon: null,
    tempC: Math.round(random.getNumber(22, 29) - 2.6 * monthsFromJuly),
    code: random.pickItem(WEATHER_CODES),
    fetchedAt: `${date}T07:00:00.000Z`,
  };
}

export function generateContent(type: SampleCardType, size: CardSize, day: SampleDay): CardContent {
  const { random } = day;
  switch (type) {
    case 'note':
      return {
        type,
        payload: { text: random.pickItem(size === 'wide' ? SHORT_NOTES : LONG_NOTES) },
      };
    case 'checklist':
      return { type, payload: generateChecklist(day) };
    case 'photo': {
      const mediaIds = random.pickItems(
        day.mediaIds,
        size === 'square' ? random.pickItem([1, 3]) : 1,
      );
      return mediaIds.length > 0
        ? { type, payload: { mediaIds } }
        : generateContent('note', size, day);
    }
    case 'mood': {
      const level = MOOD_LEVELS.find((candidate) => candidate === Math.round(day.mood)) ?? 3;
      return {
        type,
        payload: { level, tag: random.getBoolean(0.2) ? random.pickItem(MOOD_TAGS) : null },
      };
    }
    case 'expense':
      return { type, payload: generateExpense(day) };
    case 'link':
      return { type, payload: { ...random.pickItem(LINKS), imageUrl: null } };
    case 'weather':
      return { type, payload: generateWeather(day) };
  }
}
