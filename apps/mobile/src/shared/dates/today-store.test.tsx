import { renderHook } from '@testing-library/react-native';

import { toLocalDate } from './local-date';
import { useToday } from './today-store';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'GMT+05:30' }] }));

describe('useToday', () => {
  it('uses the default time zone if Intl refuses the one that the device reports', async () => {
    const { result } = await renderHook(useToday);

    expect(result.current).toBe(toLocalDate(new Date(), undefined));
  });
});
