export type Bytes = Uint8Array<ArrayBuffer>;

export interface ReadableFile {
  name: string;
  size: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Bytes>;
}

export interface WritableFile {
  appendBytes(bytes: Bytes): Promise<void>;
}

interface TemporaryFile extends WritableFile {
  getUri(): string;
  deleteFile(): void;
}

/** Files that enter or leave the app. They can be larger than the device's memory. */
export interface Documents {
  /** Resolves with null if the user cancels. */
  pickFile(): Promise<ReadableFile | null>;
  /** Replaces any temporary file that has the same `name`. */
  createTemporaryFile(name: string): TemporaryFile;
  /** Also deletes the app's copies of picked files. Never rejects. */
  deleteTemporaryFiles(): Promise<void>;
  computeSha256(bytes: Bytes): Promise<ArrayBuffer>;
}
