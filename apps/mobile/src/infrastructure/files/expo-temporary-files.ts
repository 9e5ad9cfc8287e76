import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'documents';
/** The subdirectory of the cache into which expo-document-picker copies. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Creates the file's directory, but not the file. */
export function prepareTemporaryFile(name: string): File {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Deletes exported archives, postcards and the copies of imported files. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [TEMPORARY_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    try {
      new Directory(Paths.cache, name).delete();
    } catch {
      // The directory does not exist, or remains until the system evicts it from the cache.
    }
  }
}
