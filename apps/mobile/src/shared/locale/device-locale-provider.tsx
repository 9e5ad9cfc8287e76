import { getCalendars, useLocales, Weekday } from 'expo-localization';
import { useState, type PropsWithChildren } from 'react';

import { toSupportedTimeZone } from '../dates/supported-time-zone';
import { useOnForeground } from '../react/use-on-foreground';
import { DeviceLocaleContext, type DeviceLocale } from './device-locale';

export function DeviceLocaleProvider({ children }: PropsWithChildren) {
  const [locale] = useLocales();
  // On Android, `useCalendars` reports no change of the time zone or of the 24-hour setting.
  const [[calendar], setCalendars] = useState(getCalendars);
  useOnForeground(() => setCalendars(getCalendars()));
  const hourCycle = calendar.uses24hourClock ? 'h23' : 'h12';
  const deviceLocale: DeviceLocale = {
    languageTag: locale.languageTag,
    timeZone: toSupportedTimeZone(calendar.timeZone),
    hourCycle: calendar.uses24hourClock === null ? undefined : hourCycle,
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    decimalSeparator: locale.decimalSeparator ?? '.',
    currencyCode: locale.currencyCode ?? 'USD',
    temperatureUnit: locale.temperatureUnit ?? 'celsius',
  };
  return <DeviceLocaleContext value={deviceLocale}>{children}</DeviceLocaleContext>;
}
