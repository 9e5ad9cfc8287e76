import type { CardContent, CardType } from '@dayleaf/types';

import type { DeviceLocale } from '../../shared/locale/device-locale';
import type { CardDefinition } from './card-definition';
import { checklistDefinition } from './checklist/checklist-definition';
import { expenseDefinition } from './expense/expense-definition';
import { linkDefinition } from './link/link-definition';
import { moodDefinition } from './mood/mood-definition';
import { noteDefinition } from './note/note-definition';
import { photoDefinition } from './photo/photo-definition';
import { spendingDefinition } from './spending/spending-definition';
import { createTimeDefinition } from './time-of-day/time-definition';
import { weatherDefinition } from './weather/weather-definition';

const CARD_DEFINITIONS: { [Type in CardType]: CardDefinition<Type> } = {
  photo: photoDefinition,
  note: noteDefinition,
  mood: moodDefinition,
  checklist: checklistDefinition,
  expense: expenseDefinition,
  link: linkDefinition,
  weather: weatherDefinition,
  spending: spendingDefinition,
  wakeup: createTimeDefinition(),
  bedtime: createTimeDefinition(),
};

export function getCardDefinition<Type extends CardType>(type: Type): CardDefinition<Type> {
  return CARD_DEFINITIONS[type];
}

export function describeCard<Type extends CardType>(
  { type, payload }: CardContent<Type>,
  locale: DeviceLocale,
): string {
  return getCardDefinition(type).describePayload(payload, locale);
}
