import { useCalendars, useLocales, Weekday } from 'expo-localization';
import type { PropsWithChildren } from 'react';

import { DeviceLocaleContext, type DeviceLocale } from './device-locale';

export function DeviceLocaleProvider({ children }: PropsWithChildren) {
  const [locale] = useLocales();
  const [calendar] = useCalendars();
  const hourCycle = calendar.uses24hourClock ? 'h23' : 'h12';
  const deviceLocale: DeviceLocale = {
    languageTag: locale.languageTag,
    timeZone: calendar.timeZone ?? undefined,
    hourCycle: calendar.uses24hourClock === null ? undefined : hourCycle,
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    decimalSeparator: locale.decimalSeparator ?? '.',
    currencyCode: locale.currencyCode ?? 'USD',
    temperatureUnit: locale.temperatureUnit ?? 'celsius',
  };
  return <DeviceLocaleContext value={deviceLocale}>{children}</DeviceLocaleContext>;
}
