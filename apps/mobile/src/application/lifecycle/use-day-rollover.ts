import { useEffect } from 'react';

import { refreshToday } from '../../shared/dates/today-store';
import { useOnForeground } from '../../shared/react/use-on-foreground';

const MINUTE_MS = 60_000;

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
      timeout = setTimeout(refreshAndSchedule, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    refreshAndSchedule();
    return () => clearTimeout(timeout);
  }, []);
}
