/** The system's photo picker. */
export interface PhotoPicker {
  /** Resolves with the URIs of temporary files, in selection order, or none if cancelled. */
  pickPhotos(selectionLimit: number): Promise<string[] | 'denied'>;
}
