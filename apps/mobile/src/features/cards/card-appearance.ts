import { moodCardColors, type ColorName } from '@dayleaf/tokens';
import type { CardContent, CardType } from '@dayleaf/types';

import type { IconName } from '../../shared/components/icon-symbols';
import type { Theme } from '../../shared/theme/theme';

export const CARD_APPEARANCES: Record<
  CardType,
  { label: string; icon: IconName; color: ColorName }
> = {
  note: { label: 'Note', icon: 'edit', color: 'cardNote' },
  photo: { label: 'Photo', icon: 'camera', color: 'cardPhoto' },
  mood: { label: 'Mood', icon: 'mood', color: 'cardWakeup' },
  checklist: { label: 'Checklist', icon: 'checklist', color: 'surfaceMuted' },
  expense: { label: 'Expense', icon: 'money', color: 'cardExpense' },
  link: { label: 'Link', icon: 'link', color: 'cardLink' },
  weather: { label: 'Weather', icon: 'weatherPartlyCloudy', color: 'cardWeather' },
  spending: { label: 'Spending', icon: 'money', color: 'cardExpense' },
  wakeup: { label: 'Wake-up', icon: 'wakeup', color: 'cardWakeup' },
  bedtime: { label: 'Bedtime', icon: 'bedtime', color: 'cardBedtime' },
};

/** The background of a card on a board. */
export function getCardColor(content: CardContent, { colors, scheme }: Theme): string {
  if (content.type === 'mood') return moodCardColors[scheme][content.payload.level];
  if (content.type === 'checklist') return colors.cardChecklist;
  return colors[CARD_APPEARANCES[content.type].color];
}
