import { getDateTimeFormat } from './date-time-format-cache';

/**
 * Returns undefined, which selects the default zone, if `Intl` would throw on `timeZone`. Android
 * can report an offset such as "GMT+05:30", which Hermes refuses as an option.
 */
export function toSupportedTimeZone(timeZone: string | null): string | undefined {
  if (timeZone === null) return undefined;
  try {
    getDateTimeFormat('en-US', { timeZone });
    return timeZone;
  } catch {
    return undefined;
  }
}
