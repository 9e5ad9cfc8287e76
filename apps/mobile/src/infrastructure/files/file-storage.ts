/**
 * The app's document directory. Every `path` is relative to it, because its absolute location
 * changes when the app is updated on iOS. Writes are atomic, create parent directories and
 * overwrite.
 */
export interface FileStorage {
  getUri(path: string): string;
  hasFile(path: string): boolean;
  /** The file as a body part that `FormData` accepts. */
  getBlob(path: string): Blob;
  readFile(path: string): Promise<Uint8Array<ArrayBuffer>>;
  writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing if the directory does not exist. */
  deleteDirectory(directoryPath: string): Promise<void>;
  /** Deletes every file except the database, including temporary files outside this directory. */
  deleteAllFiles(): Promise<void>;
}
