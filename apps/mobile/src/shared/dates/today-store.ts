import { getCalendars } from 'expo-localization';
import { create } from 'zustand';

import { toLocalDate, type LocalDate } from './local-date';
import { toSupportedTimeZone } from './supported-time-zone';

export function readDeviceDate(): LocalDate {
  return toLocalDate(new Date(), toSupportedTimeZone(getCalendars()[0].timeZone));
}

const useTodayStore = create(() => ({ today: readDeviceDate() }));

/** The device's calendar day. It changes at midnight and on return from the background. */
export function useToday(): LocalDate {
  return useTodayStore((state) => state.today);
}

export function refreshToday(): void {
  useTodayStore.setState({ today: readDeviceDate() });
}
