interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationService {
  /** Reads the permission without a prompt. `denied` means that the user has refused it. */
  getPermission: () => Promise<'granted' | 'denied' | 'undetermined'>;
  /** Prompts if the system still allows it, and resolves with whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** An approximate position. Rejects when location services are off or no fix arrives. */
  getCoordinates: () => Promise<Coordinates>;
  /** Sends `coordinates` to the platform's geocoder. Null when it has no name or fails. */
  findPlaceName: (coordinates: Coordinates) => Promise<string | null>;
}
