/** Write-only access to the device's photo library. */
export interface PhotoLibrary {
  /** Resolves with whether images may be saved. */
  requestPermission(): Promise<boolean>;
  saveImage(uri: string): Promise<void>;
}
