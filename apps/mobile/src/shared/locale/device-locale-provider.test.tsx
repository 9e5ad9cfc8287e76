import { act, renderHook } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { useDeviceLocale } from './device-locale';
import { DeviceLocaleProvider } from './device-locale-provider';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

function renderDeviceLocale(timeZone: string) {
  getCalendars.mockReturnValue([{ timeZone }]);
  return renderHook(useDeviceLocale, { wrapper: DeviceLocaleProvider });
}

describe('DeviceLocaleProvider', () => {
  it('follows a time zone that changed in the background', async () => {
    const { result } = await renderDeviceLocale('Europe/Madrid');
    const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);

    await act(() => emitAppState('active'));

    expect(result.current.timeZone).toBe('Asia/Tokyo');
  });

  it('omits a time zone that Intl refuses', async () => {
    const { result } = await renderDeviceLocale('GMT+05:30');

    expect(result.current.timeZone).toBeUndefined();
  });
});
