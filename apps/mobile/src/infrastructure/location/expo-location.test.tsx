import * as Location from 'expo-location';

import { isSystemUiOpen } from '../system-ui/system-ui-tracker';
import { expoLocation } from './expo-location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));
jest.useFakeTimers();

const COORDINATES = { latitude: 43.26, longitude: -2.93 };

describe('expoLocation', () => {
  it('does not request a permission that is already granted', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await expoLocation.requestPermission()).toBe(true);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('counts a position request as system UI', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: COORDINATES });

    const request = expoLocation.getCoordinates();

    expect(isSystemUiOpen()).toBe(true);
    await request;
  });

  it('rounds coordinates to two decimals', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 43.263012, longitude: -2.934985 },
    });

    expect(await expoLocation.getCoordinates()).toEqual(COORDINATES);
  });

  it('rejects when no position arrives', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

    const assertion = expect(expoLocation.getCoordinates()).rejects.toThrow(/timeoutMs/);
    await jest.runAllTimersAsync();

    await assertion;
  });

  it('names the subregion of a position outside a city', async () => {
    Location.reverseGeocodeAsync.mockResolvedValue([{ city: null, subregion: 'Biscay' }]);

    expect(await expoLocation.findPlaceName(COORDINATES)).toBe('Biscay');
  });

  it('returns no name when the geocoder fails', async () => {
    Location.reverseGeocodeAsync.mockRejectedValue(new Error('no geocoder'));

    expect(await expoLocation.findPlaceName(COORDINATES)).toBeNull();
  });
});
