/** `unavailable` means that the device has no passcode, and therefore no biometrics either. */
export type AuthenticationResult = 'authenticated' | 'rejected' | 'unavailable';

export interface DeviceSecurity {
  /** Asks for biometrics, with the device's passcode as the fallback. */
  authenticateOwner(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content from the app switcher. */
  setScreenPrivacy(isEnabled: boolean): Promise<void>;
}
