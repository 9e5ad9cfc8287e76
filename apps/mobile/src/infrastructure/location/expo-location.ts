import * as Location from 'expo-location';

import { rejectAfterTimeout } from '../../shared/async/reject-after-timeout';
import { withSystemUi } from '../system-ui/system-ui-tracker';
import type { LocationService } from './location';

const MAX_POSITION_AGE_MS = 10 * 60_000;
// expo-location has no timeout option, and a position request can stay pending indoors.
const POSITION_TIMEOUT_MS = 15_000;
const GEOCODER_TIMEOUT_MS = 5_000;

/** Two decimals are about 1 km: enough for weather, and too coarse to identify an address. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export const expoLocation: LocationService = {
  async getPermission() {
    return (await Location.getForegroundPermissionsAsync()).status;
  },

  requestPermission: withSystemUi(async () => {
    // On Android a request includes the blocked fine location, so it always pauses the activity.
    const { granted } = await Location.getForegroundPermissionsAsync();
    return granted || (await Location.requestForegroundPermissionsAsync()).granted;
  }),

  // While location services are off, Android opens a dialog that offers to turn them on.
  getCoordinates: withSystemUi(async () => {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await rejectAfterTimeout(
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }),
        POSITION_TIMEOUT_MS,
      ));
    return { latitude: roundDegrees(coords.latitude), longitude: roundDegrees(coords.longitude) };
  }),

  async findPlaceName(coordinates) {
    // The geocoder rejects offline, and on Android devices that have none.
    const [address] = await rejectAfterTimeout(
      Location.reverseGeocodeAsync(coordinates),
      GEOCODER_TIMEOUT_MS,
    ).catch(() => []);
    return address?.city ?? address?.subregion ?? address?.region ?? null;
  },
};
