import type { LocationService } from '../../src/infrastructure/location/location';

/** A device in Bilbao. */
export function createFakeLocation(isGranted: () => boolean = () => true): LocationService {
  return {
    getPermission: async () => (isGranted() ? 'granted' : 'denied'),
    requestPermission: async () => isGranted(),
    getCoordinates: async () => ({ latitude: 43.26, longitude: -2.93 }),
    findPlaceName: async () => 'Bilbao',
  };
}
