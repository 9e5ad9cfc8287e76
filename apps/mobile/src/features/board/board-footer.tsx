import type { Card } from '@dayleaf/types';

import type { LocalDate } from '../../shared/dates/local-date';
import { useToday } from '../../shared/dates/today-store';
import { SharingPanel } from '../circle/sharing/sharing-panel';
import { OnThisDay } from '../on-this-day/on-this-day';
import { QuickMoodRow } from './quick-mood-row';

/** The rows under a day's cards. */
export function BoardFooter({ date, cards }: { date: LocalDate; cards: readonly Card[] }) {
  const isToday = useToday() === date;
  const hasMood = cards.some((card) => card.type === 'mood');
  return (
    <>
      {!hasMood && <QuickMoodRow date={date} />}
      <SharingPanel date={date} />
      {isToday && <OnThisDay />}
    </>
  );
}
