import type { PropsWithChildren } from 'react';

import { useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import type { LocalDate } from '../../shared/dates/local-date';
import { useToday } from '../../shared/dates/today-store';
import { TodayRedirect } from '../../shared/navigation/today-redirect';
import { isDateAvailable } from './date-availability';

interface FutureDateGuardProps extends PropsWithChildren {
  date: LocalDate;
  boxId?: string | null;
}

/** Opens Today if a link supplies an unavailable `date`. `children` do not wait for the check. */
export function FutureDateGuard({ date, boxId = null, children }: FutureDateGuardProps) {
  const today = useToday();
  const { data: isAvailable = true } = useJournalQuery({
    queryKey: ['date-availability', date, boxId, today],
    read: (connection) => isDateAvailable(connection, { date, boxId }, today),
    // A cached refusal would redirect before the day is read again.
    gcTime: 0,
  });
  return isAvailable ? children : <TodayRedirect />;
}
