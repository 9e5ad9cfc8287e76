import { getDateTimeFormat } from './date-time-format-cache';
import { toLocalDate, type LocalDate } from './local-date';

function parseAsUtc(date: LocalDate, time: string): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** `timestamp` must be a whole minute. */
function getUtcOffsetMs(timestamp: number, timeZone: string | undefined): number {
  const instant = new Date(timestamp);
  const options = { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  const time = getDateTimeFormat('en-GB', options).format(instant);
  return parseAsUtc(toLocalDate(instant, timeZone), time) - timestamp;
}

/** Returns the instant at which clocks in `timeZone` show the `HH:mm` value `time` on `date`. */
export function toInstant(date: LocalDate, time: string, timeZone: string | undefined): Date {
  const wallClockTime = parseAsUtc(date, time);
  // The offset is read twice because a daylight saving transition can lie between the two values.
  const estimate = wallClockTime - getUtcOffsetMs(wallClockTime, timeZone);
  return new Date(wallClockTime - getUtcOffsetMs(estimate, timeZone));
}
