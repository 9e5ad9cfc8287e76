import type { Card, CardPayload, CardType } from '@dayleaf/types';
import { randomUUID } from 'node:crypto';

import { deriveBoardId } from '../src/infrastructure/journal/derived-ids';
import type { DeviceLocale } from '../src/shared/locale/device-locale';

export const TEST_DATE = '2027-01-08';

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  timeZone: 'UTC',
  hourCycle: 'h23',
  firstWeekday: 1,
  decimalSeparator: '.',
  currencyCode: 'EUR',
  temperatureUnit: 'celsius',
};

const DEFAULT_PAYLOADS: { [Type in CardType]: CardPayload<Type> } = {
  note: { text: 'Coffee on the balcony' },
  checklist: { items: [], appliedRoutineIds: [] },
  photo: { mediaIds: [] },
  mood: { level: 4, tag: null },
  expense: { amount: '12.50', currency: 'EUR', category: 'food', note: '' },
  link: { url: 'https://example.com/', title: null, imageUrl: null },
  weather: { place: 'Bilbao', lat: null, lon: null, tempC: null, code: null, fetchedAt: null },
  wakeup: { time: '07:00' },
  bedtime: { time: '23:00' },
  spending: { amount: '18.40', currency: 'EUR' },
};

export function buildCard<Type extends CardType>(
  type: Type,
  overrides: Partial<Card<Type>> = {},
): Card<Type> {
  const date = overrides.date ?? TEST_DATE;
  const timestamp = `${date}T09:00:00.000Z`;
  return {
    id: randomUUID(),
    boardId: overrides.boxId ? null : deriveBoardId(date),
    boxId: null,
    authorId: null,
    date,
    type,
    x: 0,
    y: 0,
    w: 1,
    h: 1,
    payload: DEFAULT_PAYLOADS[type],
    conflictTexts: [],
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
    ...overrides,
  };
}
