import type { Card } from '@dayleaf/types';

import type { LocalDate } from '../../shared/dates/local-date';
import { QuickMoodRow } from './quick-mood-row';

/** The rows under a day's cards. */
export function BoardFooter({ date, cards }: { date: LocalDate; cards: readonly Card[] }) {
  const hasMood = cards.some((card) => card.type === 'mood');
  return <>{!hasMood && <QuickMoodRow date={date} />}</>;
}
