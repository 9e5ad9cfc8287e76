import { createRequiredContext } from '../react/required-context';

export interface DeviceLocale {
  languageTag: string;
  /** Undefined when the device does not report it; `Intl` then applies its default. */
  timeZone: string | undefined;
  /** Undefined when the device does not report it; `Intl` then follows `languageTag`. */
  hourCycle: 'h12' | 'h23' | undefined;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number;
  decimalSeparator: string;
  currencyCode: string;
  temperatureUnit: 'celsius' | 'fahrenheit';
}

export const [DeviceLocaleContext, useDeviceLocale] =
  createRequiredContext<DeviceLocale>('DeviceLocaleContext');
