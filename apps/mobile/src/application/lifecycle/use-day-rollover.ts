import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { refreshToday } from '../../shared/dates/today-store';
import { useOnForeground } from '../../shared/react/use-on-foreground';

/**
 * Keeps `useToday` current. It checks at the start of every minute instead of computing the next
 * midnight, which a change of time zone or clock would invalidate.
 */
export function useDayRollover(): void {
  useOnForeground(refreshToday);
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function refreshAndSchedule(): void {
      refreshToday();
      timeout = setTimeout(
        refreshAndSchedule,
        millisecondsInMinute - (Date.now() % millisecondsInMinute),
      );
    }
    refreshAndSchedule();
    return () => clearTimeout(timeout);
  }, []);
}
